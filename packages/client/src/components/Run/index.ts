export { RunResult } from './RunResult';
export { RUN_COLUMNS, RunStage } from './RunStage';
export { Stars } from './Stars';
export { type Run, useRun } from './useRun';
