/**
 * What a pad looks like. Each state is a layer drawn once and then only faded,
 * so the music moves it without a render or a layout.
 */
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useReducedMotion
} from 'react-native-reanimated';
import type { Pad } from 'shared';

import { RADIUS, SPACE, TYPE, useTheme } from '../../theme';
import { KeyCap } from '../controls/KeyCap';
import type { Shortcut } from '../controls/shortcuts';
import { STAGE_TEXT_SCALE } from '../controls/StageText';
import type { Size } from '../useSize';
import { LoopRing } from './LoopRing';
import { padColors } from './padColors';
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
  const { canvas, text, muted } = useTheme().colors;
  const shades = useMemo(() => padColors(pad.color), [pad.color]);
  const glow = usePadGlow(board, slot);
  const { fill, isBright, isWaiting, isSilenced } = glow;
  const heldScale = useReducedMotion() ? 1 : 0.955;

  const press = useAnimatedStyle(() => ({
    transform: [{ scale: isHeld.get() ? heldScale : 1 }]
  }));
  const idle = useAnimatedStyle(() => ({
    opacity: isWaiting.get() ? 0 : isSilenced.get() ? 0.4 : 1
  }));
  const waiting = useAnimatedStyle(() => ({
    opacity: isWaiting.get() ? 1 : 0
  }));
  const lit = useAnimatedStyle(() => ({ opacity: fill.get() }));
  const inkOf = (): { color: string } => {
    'worklet';
    const isFaint = isSilenced.get() && !isWaiting.get() && fill.get() === 0;
    return { color: isBright.get() ? canvas : isFaint ? muted : text };
  };
  const ink = useAnimatedStyle(inkOf);

  const side = Math.min(cell.width, cell.height);
  const isRoomy = side >= ROOMY_PT;
  const ringSize = 2 * Math.round(side * 0.215);
  const type =
    side >= LARGE_PT ? TYPE.title : isRoomy ? TYPE.strong : TYPE.caption;

  return (
    <Animated.View aria-hidden style={[styles.face, press]}>
      <Animated.View
        style={[
          styles.layer,
          styles.idle,
          { backgroundColor: shades.idle, borderColor: shades.edge },
          idle
        ]}
      />
      <Animated.View
        style={[
          styles.layer,
          styles.waiting,
          { backgroundColor: shades.queued, borderColor: shades.lit },
          waiting
        ]}
      />
      <Animated.View
        style={[
          styles.layer,
          { backgroundColor: shades.lit, boxShadow: `0 0 14px ${shades.halo}` },
          lit
        ]}
      />
      <View style={[styles.middle, !isRoomy && styles.raised]}>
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
        numberOfLines={1}
        maxFontSizeMultiplier={STAGE_TEXT_SCALE}
        style={[type, isRoomy ? styles.name : styles.smallName, ink]}>
        {pad.name}
      </Animated.Text>
      <KeyCap shortcuts={[shortcut]} style={[styles.key, ink]} />
      {targets && <TargetOutline targets={targets} slot={slot} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  layer: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.card },
  idle: { borderWidth: 1 },
  waiting: { borderWidth: 2, borderStyle: 'dashed' },
  middle: {
    ...StyleSheet.absoluteFill,
    bottom: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center'
  },
  raised: { bottom: SPACE.lg },
  name: { marginHorizontal: SPACE.sm + 2, marginBottom: SPACE.sm + 2 },
  smallName: { marginHorizontal: SPACE.sm - 1, marginBottom: SPACE.xs + 1 },
  key: { top: SPACE.sm - 2, right: SPACE.sm, fontSize: TYPE.section.fontSize }
});
