/** The Tutorials tab: videos and lessons, by level. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import {
  EmptyState,
  Loading,
  OfflineBanner,
  Text,
  usePageStyle
} from '../../components';
import { PullToRefresh } from '../../components/PullToRefresh';
import { useTutorials } from '../../data/tutorials';
import { useIsOnline } from '../../lib/connection';
import { byLevel } from './course';
import { TutorialCard } from './TutorialCard';

const ICONS = {
  offline: 'offline',
  failed: 'alert',
  bare: 'tutorials'
} as const;

export function TutorialsScreen(): ReactElement {
  const { t } = useTranslation();
  const { data = [], isPending, isError, refetch } = useTutorials();
  const isOnline = useIsOnline();
  const pageStyle = usePageStyle();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };

  if (isPending) return <Loading />;
  if (data.length === 0) {
    const absence = !isOnline ? 'offline' : isError ? 'failed' : 'bare';
    return (
      <EmptyState
        icon={ICONS[absence]}
        title={t(`tutorials.empty.${absence}`)}
        hint={t(`tutorials.empty.${absence}Hint`)}
        action={{
          testID: 'tutorials-retry',
          label: t('common.retry'),
          isBusy: isRefreshing,
          onPress: refresh
        }}
      />
    );
  }
  return (
    <SectionList
      testID='tutorials-list'
      sections={byLevel(data)}
      renderItem={({ item }) => <TutorialCard tutorial={item} />}
      renderSectionHeader={({ section }) => (
        <Text role='heading' variant='section' tone='muted'>
          {t(`tutorials.levels.${section.level}`)}
        </Text>
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        isOnline ? null : <OfflineBanner message={t('tutorials.offline')} />
      }
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />
      }
      contentContainerStyle={pageStyle}
    />
  );
}
