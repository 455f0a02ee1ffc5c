/**
 * Icons are drawn with react-native-svg and not Skia: each Skia canvas takes
 * one of a browser's 16 WebGL contexts.
 */
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Palette, useTheme } from '../theme';
import { type Glyph, GLYPHS } from './glyphs';

export interface IconProps {
  name: Glyph;
  size?: number;
  tone?: keyof Palette;
  /** Overrides `tone`, for colours that come from a pack. */
  color?: string;
  isFilled?: boolean;
}

export function Icon({
  name,
  size = 24,
  tone = 'text',
  color,
  isFilled = false
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const ink = color ?? colors[tone];
  return (
    <Svg width={size} height={size} viewBox='0 0 24 24' aria-hidden>
      <Path
        d={GLYPHS[name]}
        fill={isFilled ? ink : 'none'}
        stroke={ink}
        strokeWidth={name === 'more' ? 3.5 : 2}
        strokeLinecap='round'
        strokeLinejoin='round'
      />
    </Svg>
  );
}
