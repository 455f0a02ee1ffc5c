/** Holds a post's row for a transaction, so that it is neither deleted nor recounted meanwhile. */
import { Refusal } from '../http/refusal';
import type { Db } from '../store/tables';

export const noSuchPost = (): Refusal =>
  new Refusal('not_found', 'There is no such post.');

export async function lockPost(
  db: Db,
  id: string
): Promise<{ author_id: string; like_count: number }> {
  const post = await db
    .updateTable('posts')
    .set((row) => ({ has_video: row.ref('has_video') }))
    .where('id', '=', id)
    .returning(['author_id', 'like_count'])
    .executeTakeFirst();
  if (!post) throw noSuchPost();
  return post;
}
