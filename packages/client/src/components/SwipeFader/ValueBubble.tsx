/** Floats a fader's value above the finger that would otherwise hide it. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle
} from 'react-native-reanimated';

import { RADIUS, SPACE, TARGET, useTheme } from '../../theme';
import type { Touch } from '../controls/useTouches';

const WIDTH_PT = 112;
const CLEARANCE_PT = TARGET + SPACE.sm;

export interface ValueBubbleProps {
  finger: SharedValue<Touch | null>;
  faderWidth: number;
  children: ReactNode;
  testID: string;
}

export function ValueBubble({
  finger,
  faderWidth,
  children,
  testID
}: ValueBubbleProps): ReactElement {
  const { colors } = useTheme();
  const follow = useAnimatedStyle(() => {
    const { x, y } = finger.get() ?? { x: 0, y: 0 };
    const left = clamp(x - WIDTH_PT / 2, 0, faderWidth - WIDTH_PT);
    const bottom = Math.min(y - CLEARANCE_PT, -SPACE.sm);
    return {
      opacity: finger.get() ? 1 : 0,
      transform: [{ translateX: left }, { translateY: bottom - TARGET }]
    };
  });
  return (
    <Animated.View
      testID={testID}
      aria-hidden
      style={[
        styles.bubble,
        { backgroundColor: colors.text, borderColor: colors.canvas },
        follow
      ]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH_PT,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none'
  }
});
