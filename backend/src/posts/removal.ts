/** Deleting posts, and their files with them. */
import { FILE_GRACE_MS, releaseFiles, sweepFiles } from '../store/files';
import type { Store } from '../store/store';
import type { Db } from '../store/tables';
import { transact } from '../store/transact';

/** Answers with how many went. Sweep the files once the transaction has ended. */
export async function deletePosts(
  db: Db,
  now: number,
  by: 'id' | 'author_id',
  value: string
): Promise<number> {
  const posts = await db
    .deleteFrom('posts')
    .where(by, '=', value)
    .returning(['video_file', 'thumbnail_file'])
    .execute();
  for (const post of posts) {
    await releaseFiles(db, [post.video_file], now);
    // A cover that a pack has just let go of may still be in phones' lists.
    await releaseFiles(db, [post.thumbnail_file], now + FILE_GRACE_MS);
  }
  return posts.length;
}

/** For the operator. False if there is no such post. */
export async function removePost(store: Store, id: string): Promise<boolean> {
  const count = await transact(store, (db) =>
    deletePosts(db, store.now(), 'id', id)
  );
  await sweepFiles(store);
  return count > 0;
}
