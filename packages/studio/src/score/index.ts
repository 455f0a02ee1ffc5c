/** The vocabulary in which recipes are written. */
export * from './effects';
export { hit, pad, padAs, play, withFill } from './parts';
export type { Recipe, Track } from './recipe';
export * from './rhythmEffects';
