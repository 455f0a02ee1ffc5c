/**
 * The base of everything tapped outside the playing surface: a thumb-sized
 * target that shows it was pressed. Controls beside the pads are built on
 * gesture-handler instead, since this one follows a single finger.
 */
import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle
} from 'react-native';

import { TARGET } from '../theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Tappable({ style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role='button'
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 }
});
