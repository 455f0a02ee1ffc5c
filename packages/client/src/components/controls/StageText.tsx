/** A line of text on a playing screen, which cannot scroll and so limits its growth. */
import type { ReactElement } from 'react';

import { Text, type TextProps } from '../Text';

export const STAGE_TEXT_SCALE = 1.35;

export function StageText(props: TextProps): ReactElement {
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={STAGE_TEXT_SCALE}
      {...props}
    />
  );
}
