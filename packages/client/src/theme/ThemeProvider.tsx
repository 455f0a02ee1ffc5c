/**
 * The colour scheme follows the system, except under a provider that fixes it:
 * the playing surface and the badges on covers are dark in both.
 */
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Palette, PALETTES, type Scheme } from './palettes';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
}

const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: PALETTES.light },
  dark: { scheme: 'dark', colors: PALETTES.dark }
};

const ThemeContext = createContext(THEMES.dark);

export interface ThemeProviderProps {
  scheme?: Scheme;
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  children
}: ThemeProviderProps): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[scheme ?? system]}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
