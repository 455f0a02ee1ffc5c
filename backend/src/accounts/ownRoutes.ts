/** The caller's own account. */
import type { FastifyInstance } from 'fastify';
import { handleChangeSchema, MAX_AVATAR_BYTES, type User } from 'shared';

import { withForm } from '../http/form';
import { countUse } from '../http/rateLimit';
import { parseInput, Refusal } from '../http/refusal';
import { withdrawLikes } from '../posts/likes';
import { deletePosts } from '../posts/removal';
import type { ServerOptions } from '../options';
import { releaseFiles, sweepFiles } from '../store/files';
import type { Store } from '../store/store';
import { isUniqueViolation } from '../store/transact';
import { replaceAvatar } from './avatars';
import { actAs, callerId } from './sessions';
import { requireUser, toUser } from './users';

function rename(store: Store, id: string, handle: string): Promise<User> {
  return actAs(store, id, (db) =>
    db
      .updateTable('users')
      .set({ handle })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow()
      .then(toUser, (error: Error) => {
        if (!isUniqueViolation(error)) throw error;
        throw new Refusal('handle_taken', `The handle ${handle} is taken.`);
      })
  );
}

/** Sessions, identities, blocks and reports go with the user's row. */
async function deleteAccount(store: Store, id: string): Promise<void> {
  await actAs(store, id, async (db) => {
    const { avatar_file } = await requireUser(db, id);
    await withdrawLikes(db, id);
    await deletePosts(db, store.now(), 'author_id', id);
    await releaseFiles(db, [avatar_file], store.now());
    await db.deleteFrom('users').where('id', '=', id).execute();
  });
  await sweepFiles(store);
}

export function ownRoutes(
  app: FastifyInstance,
  { store }: ServerOptions
): void {
  app.get('/me', async (request) =>
    toUser(await requireUser(store.db, await callerId(store, request)))
  );

  app.patch('/me', async (request) => {
    const id = await callerId(store, request);
    const change = parseInput(
      handleChangeSchema,
      request.body,
      'invalid_handle'
    );
    return rename(store, id, change.handle);
  });

  app.put('/me/avatar', async (request) => {
    const id = await callerId(store, request);
    await countUse(store, 'uploadsByUser', id);
    return withForm(
      store,
      request,
      { avatar: MAX_AVATAR_BYTES },
      ({ files }) => {
        if (files.avatar) return replaceAvatar(store, id, files.avatar);
        throw new Refusal('invalid_image', 'The file "avatar" is missing.');
      }
    );
  });

  app.delete('/me', async (request, reply) => {
    await deleteAccount(store, await callerId(store, request));
    return reply.code(204).send();
  });
}
