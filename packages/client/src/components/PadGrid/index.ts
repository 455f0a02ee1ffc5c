export { type Columns, gridColumns } from './geometry';
export { PAD_INSET } from './PadButton';
export { padColors } from './padColors';
export { PadGrid } from './PadGrid';
export { SceneButtons } from './SceneButtons';
export { type Board, useBoard } from './useBoard';
