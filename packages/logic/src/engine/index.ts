export * from './actions';
export * from './catchUp';
export * from './chunks';
export { clockMsAt, playheadAt } from './clock';
export type { ControlCommand, Controls } from './controls';
export * from './ControlGlides';
export * from './curves';
export * from './decide';
export * from './frames';
export type { Course, Glide } from './Glide';
export * from './lights';
export * from './plan';
export * from './replay';
export { MAX_VOICES } from './StageEdit';
export {
  createDeckState,
  isAtRest,
  slotsToArm,
  type DeckState,
  type KitPad
} from './state';
export * from './waves';
