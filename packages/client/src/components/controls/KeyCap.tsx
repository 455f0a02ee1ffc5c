/** Names a control's key, in its corner unless styled otherwise, where there is a keyboard. */
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { SPACE, TYPE, useTheme } from '../../theme';
import { HAS_KEYBOARD } from './keyboard';
import type { Shortcut } from './shortcuts';

export interface KeyCapProps {
  shortcut: Shortcut;
  style?: StyleProp<AnimatedStyle<TextStyle>>;
}

export function KeyCap({ shortcut, style }: KeyCapProps): ReactElement | null {
  const { colors } = useTheme();
  if (!HAS_KEYBOARD) return null;
  return (
    <Animated.Text
      aria-hidden
      style={[styles.cap, { color: colors.muted }, style]}>
      {shortcut.cap}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({
  cap: {
    position: 'absolute',
    top: 3,
    right: SPACE.sm - 1,
    fontSize: TYPE.section.fontSize - 1,
    fontWeight: TYPE.caption.fontWeight
  }
});
