/** The five places that a player browses from. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Glyph, Icon } from '../components';
import { ArcadeScreen } from '../screens/Arcade/ArcadeScreen';
import { CommunityScreen } from '../screens/Community/CommunityScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { TracksScreen } from '../screens/Tracks/TracksScreen';
import { TutorialsScreen } from '../screens/Tutorials/TutorialsScreen';
import { SPACE, useTheme } from '../theme';
import type { TabRoutes } from './routes';
import { TabHeader } from './TabHeader';

const BAR_HEIGHT = 56;

const ICONS: Record<keyof TabRoutes, Glyph> = {
  Library: 'library',
  Arcade: 'arcade',
  Tutorials: 'tutorials',
  Tracks: 'tracks',
  Community: 'community'
};

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      // The stack already keeps this screen clear of the sides.
      safeAreaInsets={{ left: 0, right: 0 }}
      screenOptions={({ route: { name } }) => ({
        title: t(`common.screens.${name}`),
        header: () => <TabHeader title={t(`common.screens.${name}`)} />,
        tabBarIcon: ({ color }) => <Icon name={ICONS[name]} color={color} />,
        tabBarButtonTestID: `tab-${name.toLowerCase()}`,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        // "Community" needs the item's padding too, on a 320 pt screen.
        tabBarLabelStyle: { marginHorizontal: -SPACE.xs },
        tabBarHideOnKeyboard: true,
        tabBarStyle: { height: BAR_HEIGHT + bottom }
      })}>
      <Tab.Screen name='Library' component={LibraryScreen} />
      <Tab.Screen name='Arcade' component={ArcadeScreen} />
      <Tab.Screen name='Tutorials' component={TutorialsScreen} />
      <Tab.Screen name='Tracks' component={TracksScreen} />
      <Tab.Screen name='Community' component={CommunityScreen} />
    </Tab.Navigator>
  );
}
