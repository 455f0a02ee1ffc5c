/** A padded surface with a thin border. With `onPress`, all of it is a button. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE, useTheme } from '../theme';
import { Tappable } from './Tappable';

export interface CardProps extends ViewProps {
  children: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Card({ style, ...rest }: CardProps): ReactElement {
  const { colors } = useTheme();
  const Frame = rest.onPress ? Tappable : View;
  return (
    <Frame
      {...rest}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        style
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden'
  }
});
