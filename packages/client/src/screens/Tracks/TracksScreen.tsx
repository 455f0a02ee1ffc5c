/** My tracks: every take on this device, newest first. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { EmptyState, usePageStyle } from '../../components';
import { useRecordingIds } from '../../data/takes';
import { TrackRow } from './TrackRow';

/** In screens. Each row has gestures of its own, so few are kept mounted. */
const MOUNTED_SCREENS = 5;
/** Few enough to mount within a frame. */
const ROWS_PER_BATCH = 2;

const renderRow: ListRenderItem<string> = ({ item }) => <TrackRow id={item} />;

export function TracksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FlatList
      testID='tracks-list'
      data={useRecordingIds()}
      keyExtractor={(id) => id}
      renderItem={renderRow}
      windowSize={MOUNTED_SCREENS}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      updateCellsBatchingPeriod={0}
      contentContainerStyle={usePageStyle()}
      ListEmptyComponent={
        <EmptyState
          icon='tracks'
          title={t('tracks.empty.title')}
          hint={t('tracks.empty.hint')}
          action={{
            label: t('tracks.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Library' })
          }}
        />
      }
    />
  );
}
