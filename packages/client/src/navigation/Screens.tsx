/** The app's one stack. Playing screens draw their own bar and cannot be swiped away. */
import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LatencyScreen } from '../screens/Latency/LatencyScreen';
import { LessonScreen } from '../screens/Lesson/LessonScreen';
import { LevelScreen } from '../screens/Level/LevelScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { onboardingSeen } from '../screens/Onboarding/seen';
import { PackDetailScreen } from '../screens/PackDetail/PackDetailScreen';
import { PadsScreen } from '../screens/Pads/PadsScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SequencerScreen } from '../screens/Sequencer/SequencerScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StoreScreen } from '../screens/Store/StoreScreen';
import { TutorialVideoScreen } from '../screens/Tutorials/TutorialVideoScreen';
import { PALETTES, TYPE, useTheme } from '../theme';
import { BACK_BUTTON } from './backButton';
import { navigationRef } from './navigationRef';
import type { StackRoutes } from './routes';
import { Stage } from './Stage';
import { Tabs } from './Tabs';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackRoutes>();

const STAGE_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 takes a swipe from anywhere on the screen as Back.
  gestureEnabled: false,
  // Android's back and home swipes then take a second swipe.
  navigationBarHidden: true,
  contentStyle: { backgroundColor: PALETTES.dark.screen }
};

export function Screens(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const titled = (
    name: 'Review' | 'SignIn' | 'Profile' | 'Store'
  ): NativeStackNavigationOptions => ({
    title: t(`common.screens.${name}`)
  });

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={onboardingSeen.read() ? 'Tabs' : 'Onboarding'}
        screenOptions={{
          title: '',
          headerShadowVisible: false,
          ...BACK_BUTTON,
          headerTitleStyle: { fontWeight: TYPE.title.fontWeight },
          headerStyle: { backgroundColor: colors.screen },
          contentStyle: { paddingLeft: left, paddingRight: right }
        }}>
        <Stack.Screen
          name='Tabs'
          component={Tabs}
          options={{ headerShown: false }}
        />
        <Stack.Screen
          name='Onboarding'
          component={OnboardingScreen}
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
        <Stack.Screen name='TutorialVideo' component={TutorialVideoScreen} />
        <Stack.Screen
          name='SignIn'
          component={SignInScreen}
          options={titled('SignIn')}
        />
        <Stack.Screen
          name='Profile'
          component={ProfileScreen}
          options={titled('Profile')}
        />
        <Stack.Group
          screenOptions={STAGE_OPTIONS}
          screenLayout={({ children }) => <Stage>{children}</Stage>}>
          <Stack.Screen name='Pads' component={PadsScreen} />
          <Stack.Screen name='Sequencer' component={SequencerScreen} />
          <Stack.Screen name='Level' component={LevelScreen} />
          <Stack.Screen name='Lesson' component={LessonScreen} />
          <Stack.Screen name='Latency' component={LatencyScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
