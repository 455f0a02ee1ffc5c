/** Runs programs that each keep one core busy, as many at a time as there are cores. */
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';

import { run } from '../lib/child';
import { messageOf } from '../lib/output';

interface Job {
  command: string[];
  env?: Record<string, string>;
}

/** All of them run, and the error holds what each one that failed printed. */
export async function sideBySide(jobs: Job[]): Promise<void> {
  const limit = pLimit(availableParallelism());
  const faults: string[] = [];
  const runJob = ({ command, env }: Job): Promise<unknown> =>
    run(command, { env: { ...process.env, ...env }, stdio: 'pipe' }).catch(
      (error: unknown) => faults.push(messageOf(error))
    );
  await Promise.all(jobs.map((job) => limit(runJob, job)));
  if (faults.length > 0) throw new Error(faults.join('\n\n'));
}
