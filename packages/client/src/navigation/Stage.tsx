/** The frame of every screen on which one plays: dark, whatever the system's scheme. */
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';

import { ThemeProvider } from '../theme';

export function Stage({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeProvider scheme='dark'>
      {useIsFocused() && <StatusBar barStyle='light-content' />}
      {children}
    </ThemeProvider>
  );
}
