/** Marks what a lesson or an arcade level wants hit next. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle
} from 'react-native-reanimated';

import { RADIUS, useTheme } from '../../theme';

/** By slot, from 0 (not wanted) to 1 (now). */
export type Targets = Pick<SharedValue<number[]>, 'get'>;

export interface TargetOutlineProps {
  targets: Targets;
  /** It follows the strongest of `count` slots from `slot`. */
  slot: number;
  count?: number;
}

export function TargetOutline({
  targets,
  slot,
  count = 1
}: TargetOutlineProps): ReactElement {
  const { colors } = useTheme();
  const shown = useAnimatedStyle(() => ({
    opacity: Math.max(0, ...targets.get().slice(slot, slot + count))
  }));
  return (
    <Animated.View
      style={[styles.outline, { borderColor: colors.text }, shown]}
    />
  );
}

const styles = StyleSheet.create({
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 4,
    borderRadius: RADIUS.card
  }
});
