/** What a list of posts says when it has none, is out of date, or is fetching more. */
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, Loading, OfflineBanner } from '../../components';
import { useIsOnline } from '../../lib/connection';
import { Column } from './Column';
import type { Paging } from './usePostList';

/** Why a list that has loaded may be empty. */
export type Emptiness = 'latest' | 'top' | 'own' | 'author' | 'blocked';

const ICONS = { offline: 'offline', failed: 'alert' } as const;

export function Outdated({ query }: Paging): ReactElement | null {
  const { t } = useTranslation();
  const isStale = query.isRefetchError && !query.isFetching;
  const isOnline = useIsOnline();
  if (isOnline && !isStale) return null;
  return (
    <Column>
      <OfflineBanner message={t('community.offline')} />
      {isOnline && <Banner message={t('community.stale')} />}
    </Column>
  );
}

export function NoPosts({
  query,
  refresh,
  emptiness
}: Paging & { emptiness: Emptiness }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fault = useIsOnline() ? 'failed' : 'offline';
  if (query.isPending && fault !== 'offline') return <Loading />;
  const reason = query.data ? emptiness : fault;
  const retry = { label: t('common.retry'), onPress: refresh };
  const share = {
    testID: 'posts-open-tracks',
    label: t('community.empty.action'),
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Tracks' }, { pop: true })
  };
  const invitation =
    emptiness === 'latest' || emptiness === 'own' ? share : undefined;
  return (
    <EmptyState
      icon={query.data ? 'community' : ICONS[fault]}
      title={t(`community.empty.${reason}`)}
      hint={t(`community.empty.${reason}Hint`)}
      action={query.data ? invitation : retry}
    />
  );
}

export function MorePosts({ query }: Paging): ReactElement | null {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <Loading />;
  return query.isFetchNextPageError ? (
    <EmptyState
      title={t('community.moreFailed')}
      action={{
        label: t('common.retry'),
        onPress: () => void query.fetchNextPage()
      }}
    />
  ) : null;
}
