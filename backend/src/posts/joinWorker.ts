/** The process that `join.ts` starts for one upload. */
import { constants, getPriority, setPriority } from 'node:os';

import { Refusal } from '../http/refusal';
import type { JoinAnswer, JoinJob } from './join';
import { writeMp4 } from './mp4/writeMp4';

const answer = (message: JoinAnswer): unknown =>
  process.send?.(message, () => process.exit());

// Only root may raise a priority, so one that is lower already stays.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
// Nobody is waiting once the server has gone.
process.on('disconnect', () => process.exit(1));

void writeMp4(JSON.parse(process.argv[2] ?? '') as JoinJob).then(
  answer,
  (error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    answer({ code: error.code, message: error.message });
  }
);
