/** A list of posts as it is used: refreshed, scrolled to its end, and played one at a time. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { ViewToken } from 'react-native';
import type { Post } from 'shared';

import {
  keepFirstPage,
  type PostSource,
  type PostsQuery,
  refreshProfile,
  usePosts
} from '../../data/posts';
import { useIsOnline } from '../../lib/connection';

export interface Paging {
  query: PostsQuery;
  isRefreshing: boolean;
  refresh: () => void;
  noteEndReached: () => void;
}

export function usePaging(source: PostSource): Paging {
  const query = usePosts(source);
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Remembered, since the end may be reached while a fetch is still under way.
  const [countAtEnd, setCountAtEnd] = useState(-1);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const count = data?.length ?? 0;
  const isDue = count === countAtEnd && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (isDue && isOnline) void fetchNextPage();
  }, [isDue, isOnline, fetchNextPage, query.dataUpdatedAt]);

  return {
    query,
    isRefreshing,
    refresh() {
      setIsRefreshing(true);
      setCountAtEnd(-1);
      if (isOnline) keepFirstPage(source);
      if (typeof source === 'object') refreshProfile(source.authorId);
      void query.refetch().then(() => setIsRefreshing(false));
    },
    noteEndReached: () => setCountAtEnd(count)
  };
}

export interface OpenPost {
  openId: string | null;
  open: (postId: string | null) => void;
  noteViewable: (info: { changed: ViewToken<Post>[] }) => void;
}

/** The post that has the player. It loses it once it, or its screen, is out of sight. */
export function useOpenPost(): OpenPost {
  const [openId, open] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => open(null), []));
  const noteViewable = useCallback<OpenPost['noteViewable']>(({ changed }) => {
    const hidden = changed.filter(({ isViewable }) => !isViewable);
    open((id) => (hidden.some(({ item }) => item.id === id) ? null : id));
  }, []);
  return { openId, open, noteViewable };
}
