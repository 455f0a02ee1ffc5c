/** Our colours and type, as the navigator's headers and tab bar take them. */
import { useMemo } from 'react';

import { useTheme } from '../theme';

/** The family of all other text. The navigator's own differs from it in a browser. */
const fontFamily = 'System';
const FONTS: ReactNavigation.Theme['fonts'] = {
  regular: { fontFamily, fontWeight: '400' },
  medium: { fontFamily, fontWeight: '500' },
  bold: { fontFamily, fontWeight: '600' },
  heavy: { fontFamily, fontWeight: '700' }
};

export function useNavigationTheme(): ReactNavigation.Theme {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const { link, screen, card, text, border, danger } = colors;
    return {
      dark: scheme === 'dark',
      fonts: FONTS,
      colors: {
        primary: link,
        background: screen,
        notification: danger,
        card,
        text,
        border
      }
    };
  }, [colors, scheme]);
}
