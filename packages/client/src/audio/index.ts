import { createSound } from './createSound';
import { device } from './device';

export type * from './contract';
export { DamagedSampleError } from './DamagedSampleError';

/** Touches no audio hardware until it is first used. */
export const sound = createSound(device);
