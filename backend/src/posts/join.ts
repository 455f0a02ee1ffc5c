/**
 * Makes a post's MP4 in a process of its own, at low priority. Encoding then
 * never delays a request, and a file that hangs or crashes the parser takes
 * only that process with it.
 */
import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';

import { Refusal } from '../http/refusal';

const TIME_LIMIT_MS = 10 * 60_000;

export interface JoinJob {
  audioPath: string;
  videoPath?: string;
  videoOffsetMs: number;
  outputPath: string;
}

export interface Joined {
  hasVideo: boolean;
  durationMs: number;
}

export type JoinAnswer = Joined | Pick<Refusal, 'code' | 'message'>;

/** At least two, so that one long set doesn't hold up every short take. */
const inTurn = pLimit(Math.max(2, Math.floor(availableParallelism() / 2)));

function runWorker(job: JoinJob): Promise<Joined> {
  const worker = fork(join(__dirname, 'joinWorker.ts'), [JSON.stringify(job)], {
    // So that tsx is found wherever the server was started.
    cwd: __dirname,
    // Left to itself, V8 lets a long take's spent buffers pile up.
    execArgv: ['--require', 'tsx/cjs', '--optimize-for-size'],
    timeout: TIME_LIMIT_MS,
    killSignal: 'SIGKILL'
  });
  return new Promise((resolve, reject) => {
    let answer: JoinAnswer | undefined;
    worker.on('message', (message: JoinAnswer) => (answer = message));
    worker.on('error', reject).on('close', (status, signal) => {
      if (!answer) reject(new Error(`Joining ended with ${signal ?? status}.`));
      else if ('code' in answer)
        reject(new Refusal(answer.code, answer.message));
      else resolve(answer);
    });
  });
}

export const joinMedia = (job: JoinJob): Promise<Joined> =>
  inTurn(runWorker, job);
