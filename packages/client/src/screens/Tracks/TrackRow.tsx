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
import { Cover } from '../../components/Cover';
import { useInstalledPacks } from '../../data/packs';
import { useRecording, useSaveState } from '../../data/takes';
import { useShareState } from '../../state/sharing';
import { RADIUS, SPACE } from '../../theme';
import { describeTake } from '../Review/describeTake';
import { askToDelete } from '../Review/takeActions';

const COVER_SIZE = 56;

/** A track outlives its pack. */
function Picture({ packId }: Recording): ReactElement {
  const pack = useInstalledPacks()?.get(packId)?.pack;
  return pack ? (
    <Cover pack={pack} style={styles.picture} />
  ) : (
    <View style={styles.picture}>
      <Icon name='tracks' tone='muted' />
    </View>
  );
}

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
          style={styles.open}>
          <Picture {...recording} />
          <Fill style={styles.words}>
            <Row>
              <Fill>
                <Text variant='title' numberOfLines={2}>
                  {recording.name}
                </Text>
              </Fill>
              <Text variant='figure'>
                {formatDuration(recording.durationMs)}
              </Text>
            </Row>
            <Text variant='secondary' tone='muted'>
              {describeTake(recording)}
            </Text>
            <Status {...recording} />
          </Fill>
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
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    paddingRight: 0
  },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    width: COVER_SIZE,
    height: COVER_SIZE,
    borderRadius: RADIUS.small
  },
  words: { gap: SPACE.xs },
  remove: { paddingHorizontal: SPACE.md },
  behind: { justifyContent: 'center', paddingHorizontal: SPACE.xxl }
});
