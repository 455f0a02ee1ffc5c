/**
 * A page as it is sent. Reading and serialising its posts is most of a request's
 * cost, so requests for one page that arrive together do that once, and each adds
 * its viewer's likes. The read starts after they have all arrived, and nothing
 * outlives them, so no answer is out of date.
 */
import { setImmediate } from 'node:timers/promises';
import type { Post, PostPage } from 'shared';

import { prepared, type Slot } from '../store/prepared';
import type { Store } from '../store/store';
import { type FeedRequest, PAGE_SIZE, readFeed } from './feed';

interface GuestPage extends PostPage {
  /** Each post's JSON. */
  texts: string[];
}

interface Crowd {
  size: number;
  closed: Promise<unknown>;
  page?: Promise<GuestPage>;
}

const PLACES = [...Array(PAGE_SIZE).keys()];
const gathering = new WeakMap<Store, Map<string, Crowd>>();

/** Resolves once the event loop has taken in every request that was waiting. */
async function joinCrowd(store: Store, key: string): Promise<Crowd> {
  const crowds = gathering.get(store) ?? new Map<string, Crowd>();
  const crowd = crowds.get(key) ?? {
    size: 0,
    closed: setImmediate().then(() => crowds.delete(key))
  };
  gathering.set(store, crowds.set(key, crowd));
  crowd.size++;
  await crowd.closed;
  return crowd;
}

async function readAsGuest(
  store: Store,
  feed: FeedRequest
): Promise<GuestPage> {
  const page = await readFeed(store, { ...feed, viewer: null });
  return { ...page, texts: page.posts.map((post) => JSON.stringify(post)) };
}

const likedOrBlocked = prepared(
  (db, slot: Slot<{ viewer: string; [place: number]: string }>) =>
    db
      .selectFrom('likes')
      .select('post_id as id')
      .where('user_id', '=', slot('viewer'))
      .where('post_id', 'in', PLACES.map(slot))
      .unionAll(
        db
          .selectFrom('blocks')
          .select('blocked_id as id')
          .where('user_id', '=', slot('viewer'))
      )
);

/** The ids of those `posts` that the viewer likes, and of the users whom they block. */
async function marksOf(
  { db }: Store,
  viewer: string | null,
  posts: Post[]
): Promise<Set<string>> {
  if (viewer === null) return new Set();
  const ids = PLACES.map((place) => posts[place]?.id ?? '');
  const rows = await likedOrBlocked(db, Object.assign(ids, { viewer }));
  return new Set(rows.map(({ id }) => id));
}

/** The JSON text of a `PostPage`. */
export async function feedJson(
  store: Store,
  feed: FeedRequest
): Promise<string> {
  const crowd = await joinCrowd(
    store,
    JSON.stringify([feed.list, feed.authorId, feed.page])
  );
  if (crowd.size > 1) {
    const { posts, texts, nextPage } = await (crowd.page ??= readAsGuest(
      store,
      feed
    ));
    const marks = await marksOf(store, feed.viewer, posts);
    // A block changes which posts are on the page.
    if (!posts.some(({ authorId }) => marks.has(authorId))) {
      const seen = posts.map((post, at) =>
        marks.has(post.id)
          ? JSON.stringify({ ...post, likedByMe: true })
          : texts[at]
      );
      return `{"posts":[${seen.join()}],"nextPage":${JSON.stringify(nextPage)}}`;
    }
  }
  return JSON.stringify(await readFeed(store, feed));
}
