/** A labelled button, in the four weights that screens need. */
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type Palette, RADIUS, SPACE, useTheme } from '../theme';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: 'onAccent',
  secondary: 'text',
  link: 'link',
  danger: 'danger'
} satisfies Record<string, keyof Palette>;

export type ButtonKind = keyof typeof TONES;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  icon?: Glyph;
  /** 44 high instead of 52, for use inside a card or a row. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const tone = TONES[kind];
  const isBoxed = kind === 'primary' || kind === 'secondary';
  return (
    <Tappable
      {...rest}
      aria-busy={isBusy}
      disabled={isBusy || disabled}
      style={[
        styles.button,
        isBoxed && styles.boxed,
        isBoxed && !isCompact && styles.tall,
        kind === 'primary' && { backgroundColor: colors.accent },
        kind === 'secondary' && { borderWidth: 1, borderColor: colors.border },
        style
      ]}>
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {!isBusy && icon && <Icon name={icon} size={20} tone={tone} />}
      <Text
        variant={isCompact ? 'strong' : 'title'}
        tone={tone}
        isCentered
        style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs
  },
  boxed: { borderRadius: RADIUS.card, paddingHorizontal: SPACE.lg },
  tall: { minHeight: 52 },
  label: { flexShrink: 1 }
});
