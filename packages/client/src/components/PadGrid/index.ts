export { type Columns, gridColumns, padRect } from './geometry';
export { PAD_INSET } from './PadButton';
export { padColors } from './padColors';
export { PadGrid } from './PadGrid';
export { SceneButtons } from './SceneButtons';
export { type Board, useBoard, useScene } from './useBoard';
