/** One track. A swipe to the left asks to delete it, and so does its button. */
import { useNavigation } from '@react-navigation/native';
import { formatDuration } from 'logic';
import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Recording } from 'shared';

import {
  Card,
  Fill,
  Icon,
  IconButton,
  Row,
  Tappable,
  Text
} from '../../components';
import { useRecording, useSaveState } from '../../data/takes';
import { useShareState } from '../../state/sharing';
import { SPACE } from '../../theme';
import { describeTake } from '../Review/describeTake';
import { askToDelete } from '../Review/takeActions';

function Status(recording: Recording): ReactElement {
  const { t } = useTranslation();
  const saving = useSaveState(recording);
  const sharing = useShareState(recording);
  const state = saving.stage === 'saved' ? sharing : saving;
  const status = state.stage;
  const percent = 'percent' in state ? state.percent : 0;
  const needsCare = ['unsaved', 'stuck', 'failed'].includes(status);
  return (
    <Text variant='caption' tone={needsCare ? 'caution' : 'link'}>
      {t(`tracks.status.${status}`, { percent })}
    </Text>
  );
}

function Behind(): ReactElement {
  return (
    <View style={styles.behind}>
      <Icon name='trash' tone='danger' />
    </View>
  );
}

export const TrackRow = memo(function TrackRow({
  id
}: {
  id: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recording = useRecording(id);
  const swipe = useRef<SwipeableMethods>(null);
  const wasSwiped = useRef(false);
  if (!recording) return null;

  const handleDelete = (): void =>
    void askToDelete(recording).then(() => swipe.current?.close());
  const handleOpen = (): void => {
    // A mouse that has dragged the row still clicks it as it lets go.
    if (!wasSwiped.current) navigation.navigate('Review', { takeId: id });
    wasSwiped.current = false;
  };

  return (
    <Swipeable
      ref={swipe}
      renderRightActions={() => <Behind />}
      onSwipeableOpenStartDrag={() => (wasSwiped.current = true)}
      onSwipeableClose={() => (wasSwiped.current = false)}
      onSwipeableWillOpen={handleDelete}>
      <Card style={styles.card}>
        <Tappable
          testID={`track-${id}`}
          onPress={handleOpen}
          style={styles.words}>
          <Row>
            <Fill>
              <Text variant='title' numberOfLines={2}>
                {recording.name}
              </Text>
            </Fill>
            <Text variant='figure'>{formatDuration(recording.durationMs)}</Text>
          </Row>
          <Text variant='secondary' tone='muted'>
            {describeTake(recording)}
          </Text>
          <Status {...recording} />
        </Tappable>
        <IconButton
          testID={`delete-track-${id}`}
          icon='trash'
          size={20}
          tone='muted'
          label={t('tracks.remove.label', { name: recording.name })}
          onPress={handleDelete}
          style={styles.remove}
        />
      </Card>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  words: { flex: 1, gap: SPACE.xs, padding: SPACE.lg, paddingRight: SPACE.xs },
  remove: { paddingHorizontal: SPACE.lg },
  behind: { justifyContent: 'center', paddingHorizontal: SPACE.xxl }
});
