import type { Sound } from './contract';

export type * from './contract';
export { DamagedSampleError } from './DamagedSampleError';

export let sound: Sound;
