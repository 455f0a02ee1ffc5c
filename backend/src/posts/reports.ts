/** Reports of posts, for the operator to act on. Each user counts once per post. */
import type { ReportReason } from 'shared';

import { Refusal } from '../http/refusal';
import { mediaUrl } from '../store/files';
import type { Store } from '../store/store';
import type { Db } from '../store/tables';
import { lockPost } from './lock';

export interface ReportedPost {
  postId: string;
  recordingName: string;
  authorHandle: string;
  videoUrl: string;
  reasons: Partial<Record<ReportReason, number>>;
  reportCount: number;
}

export async function reportPost(
  db: Db,
  userId: string,
  postId: string,
  reason: ReportReason
): Promise<void> {
  if ((await lockPost(db, postId)).author_id === userId) {
    throw new Refusal('own_post', 'You cannot report your own post.');
  }
  await db
    .insertInto('reports')
    .values({ user_id: userId, post_id: postId, reason })
    .onConflict((same) =>
      same.columns(['user_id', 'post_id']).doUpdateSet({ reason })
    )
    .execute();
}

/** The most reported come first. */
export async function listReports({ db }: Store): Promise<ReportedPost[]> {
  const rows = await db
    .selectFrom('reports')
    .innerJoin('posts', 'posts.id', 'post_id')
    .innerJoin('users', 'users.id', 'author_id')
    .select(['post_id', 'name', 'handle', 'video_file', 'reason'])
    .orderBy('posts.created_at')
    .execute();
  const posts = new Map<string, ReportedPost>();
  for (const row of rows) {
    const post = posts.get(row.post_id) ?? {
      postId: row.post_id,
      recordingName: row.name,
      authorHandle: row.handle,
      videoUrl: mediaUrl(row.video_file),
      reasons: {},
      reportCount: 0
    };
    post.reasons[row.reason] = (post.reasons[row.reason] ?? 0) + 1;
    post.reportCount++;
    posts.set(row.post_id, post);
  }
  return [...posts.values()].sort((a, b) => b.reportCount - a.reportCount);
}
