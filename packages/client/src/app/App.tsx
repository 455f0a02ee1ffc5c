/** The provider stack, around the navigator and what floats over it. */
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Fill, QuestionHost, ToastHost } from '../components';
import { i18n } from '../i18n';
import { queryClient } from '../lib/queries';
import { Screens } from '../navigation/Screens';
import { ThemeProvider, useTheme } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { startServices } from './startServices';

startServices();

function Shell(): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <Fill style={{ backgroundColor: colors.screen }}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ErrorBoundary>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <I18nextProvider i18n={i18n}>
              <QueryClientProvider client={queryClient}>
                <Screens />
                <QuestionHost />
                <ToastHost />
              </QueryClientProvider>
            </I18nextProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ErrorBoundary>
    </Fill>
  );
}

export function App(): ReactElement {
  return (
    <ThemeProvider>
      <Shell />
    </ThemeProvider>
  );
}
