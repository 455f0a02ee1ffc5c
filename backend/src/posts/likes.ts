/** Likes. A post's count changes in the same transaction as its like, so the two always agree. */
import type { LikeState } from 'shared';

import { Refusal } from '../http/refusal';
import type { Db } from '../store/tables';
import { lockPost } from './lock';

/** Sets, rather than toggles, so a repeated request changes nothing. */
export async function setLike(
  db: Db,
  userId: string,
  postId: string,
  isLiked: boolean
): Promise<LikeState> {
  const post = await lockPost(db, postId);
  if (isLiked && post.author_id === userId) {
    throw new Refusal('own_post', 'You cannot like your own post.');
  }
  const like = { user_id: userId, post_id: postId };
  const change = isLiked
    ? db
        .insertInto('likes')
        .values(like)
        .onConflict((same) => same.doNothing())
        .returningAll()
    : db
        .deleteFrom('likes')
        .where((row) => row.and(like))
        .returningAll();
  const changed = (await change.execute()).length;
  const likeCount = post.like_count + (isLiked ? changed : -changed);
  await db
    .updateTable('posts')
    .set({ like_count: likeCount })
    .where('id', '=', postId)
    .execute();
  return { likeCount, likedByMe: isLiked };
}

/** Takes a leaving user's likes off the counts. The rows go with the account. */
export async function withdrawLikes(db: Db, userId: string): Promise<void> {
  const liked = db
    .selectFrom('likes')
    .select('post_id')
    .where('user_id', '=', userId);
  await db
    .updateTable('posts')
    .set((row) => ({ like_count: row('like_count', '-', 1) }))
    .where('id', 'in', liked)
    .execute();
}
