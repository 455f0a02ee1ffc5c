/** One tutorial in the list. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tutorial } from 'shared';

import { Card, Fill, Icon, Text } from '../../components';
import { useIsOnline } from '../../lib/connection';
import { SPACE } from '../../theme';
import { SCREEN_OF_KIND } from './course';

const ICONS = { video: 'play', interactive: 'library' } as const;

export function TutorialCard({
  tutorial: { id, kind, title, summary }
}: {
  tutorial: Tutorial;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCutOff = !useIsOnline() && kind === 'video';
  const tone = isCutOff ? 'muted' : 'link';
  return (
    <Card
      testID={`tutorial-${id}`}
      onPress={() =>
        navigation.navigate(SCREEN_OF_KIND[kind], { tutorialId: id })
      }
      style={styles.card}>
      <Icon name={isCutOff ? 'offline' : ICONS[kind]} tone={tone} />
      <Fill style={styles.words}>
        <Text variant='title'>{title}</Text>
        <Text variant='secondary' tone='muted'>
          {summary}
        </Text>
        <Text variant='caption' tone={tone}>
          {t(`tutorials.kinds.${isCutOff ? 'videoOffline' : kind}`)}
        </Text>
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  words: { gap: SPACE.xs }
});
