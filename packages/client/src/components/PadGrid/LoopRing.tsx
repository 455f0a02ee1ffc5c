/**
 * A loop's progress, as two half rings that turn into view from behind a clip.
 * Turning a view costs the GPU nothing; an arc would be redrawn every frame.
 */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue
} from 'react-native-reanimated';

import { useTheme } from '../../theme';
import type { PadColors } from './padColors';
import type { Board } from './useBoard';
import { type PadGlow, useLoopProgress } from './usePadGlow';

export interface LoopRingProps {
  board: Board;
  slot: number;
  /** Even, so that the halves meet on a whole point. */
  size: number;
  shades: PadColors;
  glow: PadGlow;
}

interface HalfProps {
  /** 0 is the right half, which fills first. */
  half: 0 | 1;
  size: number;
  progress: DerivedValue<number>;
  ink: DerivedValue<string>;
}

function ringOf(size: number) {
  const borderWidth = Math.max(3, Math.round(size / 13));
  return { width: size, height: size, borderRadius: size / 2, borderWidth };
}

function Half({ half, size, progress, ink }: HalfProps): ReactElement {
  const share = useDerivedValue(() =>
    Math.min(1, Math.max(0, progress.get() * 2 - half))
  );
  const turn = useAnimatedStyle(() => ({
    opacity: share.get() > 0 ? 1 : 0,
    transform: [{ rotate: `${(half + share.get()) * 180}deg` }]
  }));
  const color = useAnimatedStyle(() => ({ borderColor: ink.get() }));
  const radius = size / 2;
  const halfBox = { width: radius, height: size };

  return (
    <View style={[styles.clip, halfBox, { left: half === 0 ? radius : 0 }]}>
      <Animated.View
        style={[
          { width: size, height: size, left: half === 0 ? -radius : 0 },
          turn
        ]}>
        <View style={[styles.clip, halfBox]}>
          <Animated.View style={[ringOf(size), color]} />
        </View>
      </Animated.View>
    </View>
  );
}

export function LoopRing({
  board,
  slot,
  size,
  shades,
  glow: { isBright }
}: LoopRingProps): ReactElement {
  const { canvas } = useTheme().colors;
  const { lit, track, litTrack } = shades;
  const progress = useLoopProgress(board, slot);
  const ink = useDerivedValue(() => (isBright.get() ? canvas : lit));
  const trackColor = useAnimatedStyle(() => ({
    borderColor: isBright.get() ? litTrack : track
  }));

  return (
    <View style={styles.ring}>
      <Animated.View style={[ringOf(size), trackColor]} />
      <Half half={0} size={size} progress={progress} ink={ink} />
      <Half half={1} size={size} progress={progress} ink={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute' },
  clip: { position: 'absolute', overflow: 'hidden' }
});
