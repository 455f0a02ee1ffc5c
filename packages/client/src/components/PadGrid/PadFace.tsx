/** What a pad looks like. Its parts follow the size of its cell. */
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useReducedMotion
} from 'react-native-reanimated';
import type { Pad } from 'shared';

import { SPACE, TYPE, useTheme } from '../../theme';
import { KeyCap } from '../controls/KeyCap';
import type { Shortcut } from '../controls/shortcuts';
import { STAGE_TEXT_SCALE } from '../controls/StageText';
import type { Size } from '../useSize';
import { LoopRing } from './LoopRing';
import { padColors } from './padColors';
import { PadGround } from './PadGround';
import { PadSymbol } from './PadSymbol';
import { TargetOutline, type Targets } from './TargetOutline';
import type { Board } from './useBoard';
import { usePadGlow } from './usePadGlow';

/** Below this, a pad's shorter side has room for only a small label. */
const ROOMY_PT = 96;
const LARGE_PT = 180;

export interface PadFaceProps {
  board: Board;
  pad: Pad;
  slot: number;
  cell: Size;
  isHeld: DerivedValue<boolean>;
  shortcut: Shortcut;
  targets?: Targets;
}

export function PadFace(props: PadFaceProps): ReactElement {
  const { board, pad, slot, cell, isHeld, shortcut, targets } = props;
  const { canvas, text } = useTheme().colors;
  const shades = useMemo(() => padColors(pad.color), [pad.color]);
  const glow = usePadGlow(board, slot);
  const { isBright } = glow;
  const heldScale = useReducedMotion() ? 1 : 0.955;

  const press = useAnimatedStyle(() => ({
    transform: [{ scale: isHeld.get() ? heldScale : 1 }]
  }));
  const ink = useAnimatedStyle(() => ({
    color: isBright.get() ? canvas : text
  }));

  const side = Math.min(cell.width, cell.height);
  const isRoomy = side >= ROOMY_PT;
  const isNarrow = cell.width < ROOMY_PT && cell.height > cell.width * 1.2;
  const ringSize = 2 * Math.round(Math.min(side, LARGE_PT) * 0.215);
  const type =
    side >= LARGE_PT ? TYPE.title : isRoomy ? TYPE.strong : TYPE.caption;

  return (
    <Animated.View aria-hidden style={[styles.face, press]}>
      <PadGround shades={shades} glow={glow} badgeSize={isRoomy ? 18 : 14} />
      <View
        style={[
          styles.middle,
          !isRoomy && styles.raised,
          isNarrow && styles.raisedMore
        ]}>
        {pad.mode === 'loop' && (
          <LoopRing
            board={board}
            slot={slot}
            size={ringSize}
            shades={shades}
            glow={glow}
          />
        )}
        <PadSymbol
          mode={pad.mode}
          size={ringSize * (pad.mode === 'loop' ? 0.5 : 0.6)}
          color={shades.lit}
          glow={glow}
        />
      </View>
      <Animated.Text
        numberOfLines={isNarrow ? 2 : 1}
        maxFontSizeMultiplier={STAGE_TEXT_SCALE}
        style={[type, isRoomy ? styles.name : styles.smallName, ink]}>
        {pad.name}
      </Animated.Text>
      <KeyCap shortcut={shortcut} style={[styles.key, ink]} />
      {targets && <TargetOutline targets={targets} slot={slot} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  middle: {
    ...StyleSheet.absoluteFill,
    bottom: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center'
  },
  raised: { bottom: SPACE.lg },
  raisedMore: { bottom: SPACE.xl },
  name: { marginHorizontal: SPACE.sm + 2, marginBottom: SPACE.sm + 2 },
  smallName: { marginHorizontal: SPACE.sm - 1, marginBottom: SPACE.xs + 1 },
  key: { top: SPACE.sm - 2, right: SPACE.sm, fontSize: TYPE.section.fontSize }
});
