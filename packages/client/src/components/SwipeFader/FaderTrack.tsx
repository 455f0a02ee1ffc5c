/** A fader's level: a band from its origin to its value, a needle and the step marks. */
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle
} from 'react-native-reanimated';

import { RADIUS, SPACE, useTheme } from '../../theme';
import type { FaderRange } from './swipe';

const NEEDLE_PT = 4;
const EDGE_PT = SPACE.sm;
/** A range of more steps than this is marked in tenths. */
const MOST_STEPS = 24;

export interface FaderTrackProps {
  position: SharedValue<number>;
  range: FaderRange;
  /** The value that the band grows from. */
  origin: number;
  width: number;
}

export const FaderTrack = memo(function FaderTrack({
  position,
  range: { min, max, neutral },
  origin,
  width
}: FaderTrackProps): ReactElement {
  const { colors } = useTheme();
  const xOf = (value: number): number => {
    'worklet';
    return EDGE_PT + ((value - min) / (max - min)) * (width - 2 * EDGE_PT);
  };
  // At either end the band runs on past the needle, to the fader's edge.
  const bandXOf = (value: number): number => {
    'worklet';
    return value === min ? 0 : value === max ? width : xOf(value);
  };
  const originX = bandXOf(origin);
  const band = useAnimatedStyle(() => {
    const x = bandXOf(position.get());
    return {
      transform: [
        { translateX: (x + originX - width) / 2 },
        { scaleX: Math.max(Math.abs(x - originX) / width, 1e-4) }
      ]
    };
  });
  const needle = useAnimatedStyle(() => ({
    transform: [{ translateX: xOf(position.get()) - NEEDLE_PT / 2 }]
  }));

  const parts = max - min > MOST_STEPS ? 10 : max - min;
  const marks = Array.from(
    { length: parts - 1 },
    (_, part) => min + ((part + 1) * (max - min)) / parts
  );

  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.band, { backgroundColor: colors.accent }, band]}
      />
      {marks.map((value) => (
        <View
          key={value}
          style={[
            styles.mark,
            value === neutral && styles.neutralMark,
            { left: xOf(value) - 0.5, backgroundColor: colors.muted }
          ]}
        />
      ))}
      <Animated.View
        style={[styles.needle, { backgroundColor: colors.text }, needle]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  track: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    borderRadius: RADIUS.card
  },
  band: { ...StyleSheet.absoluteFill, opacity: 0.55 },
  mark: { position: 'absolute', bottom: 0, width: 1, height: 5, opacity: 0.55 },
  neutralMark: { height: 10, opacity: 1 },
  needle: {
    position: 'absolute',
    bottom: 0,
    width: NEEDLE_PT,
    height: 14,
    borderTopLeftRadius: NEEDLE_PT / 2,
    borderTopRightRadius: NEEDLE_PT / 2
  }
});
