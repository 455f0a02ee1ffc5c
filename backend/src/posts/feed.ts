/**
 * Reading posts. A page ends with a cursor, the sort key of its last post, so
 * posts that arrive meanwhile shift nothing and a deep page costs no more than
 * the first.
 */
import { sql, type SqlBool } from 'kysely';
import type { FeedTab, Post, PostPage } from 'shared';

import { Refusal } from '../http/refusal';
import { mediaUrl } from '../store/files';
import type { Store } from '../store/store';
import type { Db } from '../store/tables';

export const WEEK_MS = 7 * 24 * 3_600_000;
const PAGE_SIZE = 20;

export interface FeedRequest {
  tab: FeedTab;
  viewer: string | null;
  authorId?: string;
  /** A cursor, or a page number from 1. */
  page?: string;
}

function postsSeenBy(db: Db, viewer: string | null) {
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'author_id')
    .leftJoin('likes', (join) =>
      join.on('likes.user_id', '=', viewer).onRef('post_id', '=', 'posts.id')
    )
    .selectAll('posts')
    .select(['handle', 'avatar_file', 'likes.user_id as liker']);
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

function startingAt(query: PostQuery, tab: FeedTab, page: string): PostQuery {
  if (/^\d{0,3}$/.test(page)) {
    return query.offset(Math.max(Number(page) - 1, 0) * PAGE_SIZE);
  }
  const cursor = /^(\d{1,9})\.(\d{1,15})\.([\w-]+)$/.exec(page);
  if (!cursor) {
    const message = 'page: Give a nextPage, or a number from 1 to 999';
    throw new Refusal('invalid_request', message);
  }
  const [likes, time, id] = [Number(cursor[1]), Number(cursor[2]), cursor[3]];
  return query.where(
    tab === 'top'
      ? sql<SqlBool>`(like_count, posts.created_at, posts.id) < (${likes}, ${time}, ${id})`
      : sql<SqlBool>`(posts.created_at, posts.id) < (${time}, ${id})`
  );
}

export async function readFeed(
  { db, now }: Store,
  { tab, viewer, authorId, page = '' }: FeedRequest
): Promise<PostPage> {
  const blocked = db
    .selectFrom('blocks')
    .select('blocked_id')
    .where('user_id', '=', viewer);
  let query = postsSeenBy(db, viewer).where('author_id', 'not in', blocked);
  if (authorId) query = query.where('author_id', '=', authorId);
  if (tab === 'top') {
    // The sum keeps the planner off the date index, which would sort the whole week.
    query = query
      .where(sql<SqlBool>`is_recent = 1`)
      .where(sql<number>`posts.created_at + 0`, '>', now() - WEEK_MS)
      .orderBy('like_count', 'desc');
  }
  const rows = await startingAt(query, tab, page)
    .orderBy('posts.created_at', 'desc')
    .orderBy('posts.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
  return {
    posts: rows.slice(0, PAGE_SIZE).map(toPost),
    nextPage: last ? cursorAt(last) : null
  };
}

/** The post that this take of the author's became, if any. */
export async function postOfTake(
  db: Db,
  authorId: string,
  recordingId: string
): Promise<Post | undefined> {
  const row = await postsSeenBy(db, authorId)
    .where('author_id', '=', authorId)
    .where('recording_id', '=', recordingId)
    .executeTakeFirst();
  return row && toPost(row);
}
