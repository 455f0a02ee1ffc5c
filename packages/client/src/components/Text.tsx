/** All text goes through here, so that size and colour come from the theme. */
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps
} from 'react-native';

import { type Palette, TYPE, useTheme } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: keyof Palette;
  isCentered?: boolean;
}

const CENTERED = { textAlign: 'center' } as const;

export function Text({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        TYPE[variant],
        { color: colors[tone] },
        isCentered && CENTERED,
        style
      ]}
    />
  );
}
