/**
 * The frame of every screen on which one plays: dark, whatever the system's
 * scheme, and with the system's edge swipes kept off it.
 */
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StatusBar } from 'react-native';

import { deferEdgeGestures } from '../lib/edgeGestures';
import { ThemeProvider } from '../theme';

function WhileShown(): ReactElement {
  // React runs the leaving stage's clean-up before the arriving one's effect.
  useEffect(() => {
    deferEdgeGestures(true);
    return () => deferEdgeGestures(false);
  }, []);
  return <StatusBar barStyle='light-content' />;
}

export function Stage({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeProvider scheme='dark'>
      {useIsFocused() && <WhileShown />}
      {children}
    </ThemeProvider>
  );
}
