/** The app's one stack. Playing screens draw their own bar and cannot be swiped away. */
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions
} from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { deferEdgeGestures } from '../lib/edgeGestures';
import { PackDetailScreen } from '../screens/PackDetail/PackDetailScreen';
import { PadsScreen } from '../screens/Pads/PadsScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SequencerScreen } from '../screens/Sequencer/SequencerScreen';
import { StoreScreen } from '../screens/Store/StoreScreen';
import { PALETTES, useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import type { StackRoutes } from './routes';
import { Stage } from './Stage';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const STAGE_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 takes a swipe from anywhere on the screen as Back.
  gestureEnabled: false,
  // Android's back and home swipes then take a second swipe.
  navigationBarHidden: true,
  contentStyle: { backgroundColor: PALETTES.dark.screen }
};

function handleStateChange(state?: NavigationState): void {
  const shown = state?.routes[state.index]?.name;
  deferEdgeGestures(shown === 'Pads' || shown === 'Sequencer');
}

function useNavigationTheme(): ReactNavigation.Theme {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { link, screen, card, text, border } = colors;
    const ours = { primary: link, background: screen, card, text, border };
    return { ...base, colors: { ...base.colors, ...ours } };
  }, [colors, scheme]);
}

export function Screens(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const titled = (name: 'Review' | 'Store'): NativeStackNavigationOptions => ({
    title: t(`common.screens.${name}`)
  });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      onStateChange={handleStateChange}
      documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          title: '',
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerStyle: { backgroundColor: colors.screen },
          contentStyle: { paddingLeft: left, paddingRight: right }
        }}>
        <Stack.Screen
          name='Tabs'
          component={Tabs}
          options={{ headerShown: false }}
        />
        <Stack.Screen name='PackDetail' component={PackDetailScreen} />
        <Stack.Screen
          name='Review'
          component={ReviewScreen}
          options={titled('Review')}
        />
        <Stack.Screen
          name='Store'
          component={StoreScreen}
          options={titled('Store')}
        />
        <Stack.Group
          screenOptions={STAGE_OPTIONS}
          screenLayout={({ children }) => <Stage>{children}</Stage>}>
          <Stack.Screen name='Pads' component={PadsScreen} />
          <Stack.Screen name='Sequencer' component={SequencerScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
