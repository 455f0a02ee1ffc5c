/** Names a control's keys in its corner, where there is a keyboard. */
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { SPACE, TYPE, useTheme } from '../../theme';
import { HAS_KEYBOARD } from './keyboard';
import type { Shortcut } from './shortcuts';

export interface KeyCapProps {
  shortcuts: Shortcut[];
  style?: StyleProp<AnimatedStyle<TextStyle>>;
}

export function KeyCap({ shortcuts, style }: KeyCapProps): ReactElement | null {
  const { colors } = useTheme();
  if (!HAS_KEYBOARD) return null;
  return (
    <Animated.Text
      aria-hidden
      style={[styles.cap, { color: colors.muted }, style]}>
      {shortcuts.map(({ cap }) => cap).join('  ')}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({
  cap: {
    position: 'absolute',
    top: 1,
    right: SPACE.xs + 1,
    fontSize: TYPE.section.fontSize - 1,
    fontWeight: TYPE.caption.fontWeight
  }
});
