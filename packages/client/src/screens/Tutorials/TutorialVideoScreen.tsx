/** A video tutorial. It streams, and starts by itself. */
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, Page, Text } from '../../components';
import { VideoPlayer } from '../../components/VideoPlayer';
import { mediaUrl } from '../../lib/api';
import { useIsOnline } from '../../lib/connection';
import type { ScreenProps } from '../../navigation/routes';
import { PALETTES, RADIUS } from '../../theme';
import { NextButton } from './NextButton';
import { useTutorial } from './useTutorial';

const LEAST_PLAYER_HEIGHT = 240;

function Screening({
  path,
  title
}: {
  path: string;
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [stage, setStage] = useState<'asked' | 'loaded' | 'failed'>('asked');

  // One that has loaded plays on from its buffer when the connection drops.
  if (!isOnline && stage !== 'loaded') {
    return (
      <EmptyState
        icon='offline'
        title={t('tutorials.video.offline')}
        hint={t('tutorials.video.offlineHint')}
      />
    );
  }
  if (stage === 'failed') {
    return (
      <EmptyState
        icon='alert'
        title={t('tutorials.video.failed')}
        hint={t('tutorials.video.failedHint')}
        action={{
          testID: 'tutorial-video-retry',
          label: t('common.retry'),
          onPress: () => setStage('asked')
        }}
      />
    );
  }
  return (
    <VideoPlayer
      testID='tutorial-video'
      aria-label={title}
      uri={mediaUrl(path)}
      hasControls
      onLoad={() => setStage('loaded')}
      onError={() => setStage('failed')}
      style={styles.player}
    />
  );
}

export function TutorialVideoScreen({
  route,
  navigation
}: ScreenProps<'TutorialVideo'>): ReactElement | null {
  const tutorial = useTutorial(route.params.tutorialId);
  const title = tutorial?.title;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (!tutorial?.videoUrl) return null;
  return (
    <Page>
      <Screening path={tutorial.videoUrl} title={tutorial.title} />
      <Text variant='secondary' tone='muted'>
        {tutorial.summary}
      </Text>
      <NextButton tutorialId={tutorial.id} />
    </Page>
  );
}

const styles = StyleSheet.create({
  player: {
    flexGrow: 1,
    minHeight: LEAST_PLAYER_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: PALETTES.dark.canvas
  }
});
