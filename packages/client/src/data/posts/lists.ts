/** The lists of posts, page by page. Each is kept under its viewer, since likes and blocks shape it. */
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult
} from '@tanstack/react-query';
import { type FeedTab, type Post, type PostPage, postPageSchema } from 'shared';

import { request } from '../../lib/api';
import { queryClient } from '../../lib/queries';

import { trackLikes } from './knownLikes';
import { amendStoredPages, storedPage, storePage } from './storedPages';
import { COMMUNITY_KEY, useViewerId, viewerIdNow } from './viewer';

/** A tab of the feed, or one author's posts. */
export type PostSource = FeedTab | { authorId: string };

export type PostsQuery = UseInfiniteQueryResult<Post[]>;

type Pages = InfiniteData<PostPage, string | null>;

const LISTS_KEY = [COMMUNITY_KEY, 'posts'];

const isTab = (source: PostSource): source is FeedTab =>
  typeof source === 'string';

/** Top is a live ranking, so a post can come again on a later page. */
function withoutRepeats({ pages }: Pages): Post[] {
  const posts = pages.flatMap((page) => page.posts);
  return [...new Map(posts.map((post) => [post.id, post])).values()];
}

/** A feed starts from its stored first page, and keeps that up to date. */
export function usePosts(source: PostSource): PostsQuery {
  const viewerId = useViewerId();
  return useInfiniteQuery({
    queryKey: [...LISTS_KEY, viewerId, source],
    initialPageParam: null as string | null,
    getNextPageParam: (last: PostPage) => last.nextPage,
    initialData() {
      const page = isTab(source) ? storedPage(source) : undefined;
      return page && { pages: [page], pageParams: [null] };
    },
    initialDataUpdatedAt: 0,
    select: withoutRepeats,
    async queryFn({ pageParam: page, signal }) {
      const noteLikes = trackLikes();
      const answer = await request(postPageSchema, {
        url: isTab(source) ? '/feed' : `/users/${source.authorId}/posts`,
        params: { tab: isTab(source) ? source : null, page },
        signal
      });
      noteLikes(answer.posts);
      if (isTab(source) && page === null) storePage(source, answer);
      return answer;
    }
  });
}

/** For a pull to refresh, which should not wait for every page scrolled through. */
export function keepFirstPage(source: PostSource): void {
  queryClient.setQueryData<Pages>(
    [...LISTS_KEY, viewerIdNow(), source],
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] }
  );
}

/** Fetches the lists and profiles on show again, and the others when they are next shown. */
export function refreshPosts(): void {
  const filter = { queryKey: [COMMUNITY_KEY] };
  // An answer that is already on its way may predate the change.
  void queryClient.cancelQueries(filter);
  void queryClient.invalidateQueries(filter);
}

/** Takes posts out of every list at once, the stored ones included. */
export function dropPosts(shouldDrop: (post: Post) => boolean): void {
  const without = (page: PostPage): PostPage => ({
    ...page,
    posts: page.posts.filter((post) => !shouldDrop(post))
  });
  queryClient.setQueriesData<Pages>(
    { queryKey: LISTS_KEY },
    (data) => data && { ...data, pages: data.pages.map(without) }
  );
  amendStoredPages(without);
  refreshPosts();
}
