/**
 * Reading posts. A page ends with a cursor, the sort key of its last post, so
 * posts that arrive meanwhile shift nothing and a deep page costs no more than
 * the first.
 */
import { type Expression, sql, type SqlBool } from 'kysely';
import type { FeedTab, Post, PostPage } from 'shared';

import { Refusal } from '../http/refusal';
import { mediaUrl } from '../store/files';
import { prepared, type Slot } from '../store/prepared';
import type { Store } from '../store/store';
import type { Db } from '../store/tables';
import { noSuchPost } from './lock';

export const WEEK_MS = 7 * 24 * 3_600_000;
export const PAGE_SIZE = 20;

/** Past every post, in every order. */
const START = {
  likes: 2 ** 31 - 1,
  time: Number.MAX_SAFE_INTEGER,
  id: '',
  skip: 0
};

export interface FeedRequest {
  list: FeedTab | 'author';
  viewer: string | null;
  authorId?: string;
  /** A cursor, or a page number from 1. */
  page?: string;
}

type PageInputs = typeof START &
  Pick<FeedRequest, 'viewer' | 'authorId'> & { weekStart: number };

function postsSeenBy(db: Db, viewer: Expression<string | null>) {
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'author_id')
    .leftJoin('likes', (join) =>
      join.on('likes.user_id', '=', viewer).onRef('post_id', '=', 'posts.id')
    )
    .select([
      'posts.id',
      'author_id',
      'name',
      'preset_name',
      'posts.created_at'
    ])
    .select(['video_file', 'thumbnail_file', 'has_video', 'duration_ms'])
    .select(['like_count', 'handle', 'avatar_file', 'likes.user_id as liker']);
}

type PostQuery = ReturnType<typeof postsSeenBy>;
type PostRow = Awaited<ReturnType<PostQuery['executeTakeFirstOrThrow']>>;

const toPost = (row: PostRow): Post => ({
  id: row.id,
  authorId: row.author_id,
  authorHandle: row.handle,
  authorAvatarUrl: row.avatar_file && mediaUrl(row.avatar_file),
  recordingName: row.name,
  presetName: row.preset_name,
  videoUrl: mediaUrl(row.video_file),
  hasVideo: row.has_video === 1,
  durationMs: row.duration_ms,
  thumbnailUrl: mediaUrl(row.thumbnail_file),
  likeCount: row.like_count,
  likedByMe: row.liker !== null,
  createdAt: new Date(row.created_at).toISOString()
});

const cursorAt = (row: PostRow): string =>
  `${row.like_count}.${row.created_at}.${row.id}`;

function positionOf(page: string): typeof START {
  if (/^\d{0,3}$/.test(page)) {
    return { ...START, skip: Math.max(Number(page) - 1, 0) * PAGE_SIZE };
  }
  const [, likes, time, id] =
    /^(\d{1,9})\.(\d{1,15})\.([\w-]+)$/.exec(page) ?? [];
  if (id) return { likes: Number(likes), time: Number(time), id, skip: 0 };
  const message = 'page: Give a nextPage, or a number from 1 to 999';
  throw new Refusal('invalid_request', message);
}

/** One page and one post more, of those that `narrow` picks. Its own order comes before the date's. */
const pageQuery = (
  narrow: (posts: PostQuery, slot: Slot<PageInputs>) => PostQuery
) =>
  prepared((db, slot: Slot<PageInputs>) => {
    const blocked = db
      .selectFrom('blocks')
      .select('blocked_id')
      .where('user_id', '=', slot('viewer'));
    return narrow(postsSeenBy(db, slot('viewer')), slot)
      .where('author_id', 'not in', blocked)
      .orderBy('posts.created_at', 'desc')
      .orderBy('posts.id', 'desc')
      .limit(sql.lit(PAGE_SIZE + 1))
      .offset(slot('skip'));
  });

const older = (slot: Slot<PageInputs>) =>
  sql<SqlBool>`(posts.created_at, posts.id) < (${slot('time')}, ${slot('id')})`;

const LISTS = {
  latest: pageQuery((posts, slot) => posts.where(older(slot))),
  author: pageQuery((posts, slot) =>
    posts
      .where(sql<SqlBool>`author_id = ${slot('authorId')}`)
      .where(older(slot))
  ),
  top: pageQuery((posts, slot) =>
    posts
      .where(sql<SqlBool>`is_recent = 1`)
      // The sum keeps the planner off the date index, which would sort the whole week.
      .where(sql<number>`posts.created_at + 0`, '>', slot('weekStart'))
      .where(
        sql<SqlBool>`(like_count, posts.created_at, posts.id) < (${slot('likes')}, ${slot('time')}, ${slot('id')})`
      )
      .orderBy('like_count', 'desc')
  )
};

export async function readFeed(
  { db, now }: Store,
  { list, page = '', ...who }: FeedRequest
): Promise<PostPage> {
  const weekStart = now() - WEEK_MS;
  const rows = await LISTS[list](db, {
    ...who,
    ...positionOf(page),
    weekStart
  });
  const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
  return {
    posts: rows.slice(0, PAGE_SIZE).map(toPost),
    nextPage: last ? cursorAt(last) : null
  };
}

export async function readPost(
  db: Db,
  viewer: string | null,
  id: string
): Promise<Post> {
  const row = await postsSeenBy(db, sql.val(viewer))
    .where('posts.id', '=', id)
    .executeTakeFirst();
  if (!row) throw noSuchPost();
  return toPost(row);
}

/** The post that this take of the author's became, if any. */
export async function postOfTake(
  db: Db,
  authorId: string,
  recordingId: string
): Promise<Post | undefined> {
  const row = await postsSeenBy(db, sql.val(authorId))
    .where('author_id', '=', authorId)
    .where('recording_id', '=', recordingId)
    .executeTakeFirst();
  return row && toPost(row);
}
