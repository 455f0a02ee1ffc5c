/** Every screen and what it is opened with. Params are ids, never objects. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SceneIndex } from 'shared';

export type TabRoutes = {
  Library: undefined;
  Arcade: undefined;
  Tutorials: undefined;
  Tracks: undefined;
  Community: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PackDetail: { packId: string };
  Pads: { packId: string; presetId: string };
  /** Over the pad screen, on the preset that it has open. */
  Sequencer: { packId: string; presetId: string; scene: SceneIndex };
  Review: { takeId: string };
  Level: { levelId: string };
  Latency: undefined;
  Lesson: { tutorialId: string };
  TutorialVideo: { tutorialId: string };
  SignIn: undefined;
  /** Without an id, the player's own. */
  Profile: { userId: string } | undefined;
  Store: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
