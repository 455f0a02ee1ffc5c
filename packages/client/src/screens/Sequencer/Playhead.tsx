/** Marks the sounding step across whatever it lies in, without a React render. */
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle
} from 'react-native-reanimated';

export interface PlayheadProps {
  /** Null while stopped. */
  step: SharedValue<number | null>;
  stepWidth: number;
  style: ViewStyle;
  testID?: string;
}

export function Playhead({
  step,
  stepWidth,
  style,
  testID
}: PlayheadProps): ReactElement {
  const place = useAnimatedStyle(() => ({
    opacity: step.get() === null ? 0 : 1,
    transform: [{ translateX: (step.get() ?? 0) * stepWidth }]
  }));
  return (
    <Animated.View
      testID={testID}
      style={[styles.playhead, { width: stepWidth }, style, place]}
    />
  );
}

const styles = StyleSheet.create({
  playhead: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' }
});
