/** The twelve pads of the scene in view. A hit goes straight to the instrument. */
import { slotOf } from 'logic';
import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { useSize } from '../useSize';
import type { Finger } from './fingers';
import { type Columns, padsIn } from './geometry';
import { PadCell } from './PadCell';
import type { Targets } from './TargetOutline';
import type { Board } from './useBoard';
import type { PadActions } from './usePadTouches';

export interface PadGridProps {
  board: Board;
  columns: Columns;
  /** Shows only this many rows, from the bottom, over the whole height. */
  rows?: number;
  /** After the sound has started. `atMs` is `Date.now()` as the finger arrived. */
  onHit?: (slot: number, atMs: number) => void;
  /** Opens a pad's settings, and says whether it did. */
  onLongPress?: (slot: number) => boolean;
  /** The player cannot switch loops on or off. */
  areLoopsLocked?: boolean;
  targets?: Targets;
  style?: StyleProp<ViewStyle>;
}

function usePadActions(props: PadGridProps): PadActions {
  const { board, onHit, onLongPress, areLoopsLocked = false } = props;
  const { instrument } = board;
  const isLoop = (pad: number): boolean =>
    instrument.preset.scenes[board.scene()].pads[pad]?.mode === 'loop';

  const land = useLatestCallback((pad: number, atMs: number) => {
    const slot = slotOf(board.scene(), pad);
    if (!areLoopsLocked || !isLoop(pad)) instrument.hit(slot);
    onHit?.(slot, atMs);
  });
  const slide = useLatestCallback((pad: number, atMs: number) => {
    const slot = slotOf(board.scene(), pad);
    instrument.slideOnto(slot);
    if (!isLoop(pad)) onHit?.(slot, atMs);
  });
  const hold = useLatestCallback((pad: number) => {
    const slot = slotOf(board.scene(), pad);
    // The touch that began the long-press may have stopped this loop.
    if (onLongPress?.(slot) && isLoop(pad)) instrument.rejoin(slot);
  });
  return { land, slide, hold };
}

export function PadGrid(props: PadGridProps): ReactElement {
  const { board, columns, rows, onLongPress, targets } = props;
  const actions = usePadActions(props);
  const fingers = useSharedValue<Finger[]>([]);
  const [size, handleLayout] = useSize();
  const grid = useMemo(
    () => size && { ...size, columns, rows },
    [size, columns, rows]
  );

  return (
    <View onLayout={handleLayout} style={[styles.grid, props.style]}>
      {grid &&
        padsIn(grid).map((index) => (
          <PadCell
            key={index}
            board={board}
            index={index}
            grid={grid}
            fingers={fingers}
            actions={actions}
            onSettings={onLongPress}
            targets={targets}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
