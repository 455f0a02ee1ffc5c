/** Other people: their profiles, and blocking them. A block hides their posts from the blocker. */
import type { FastifyInstance } from 'fastify';
import type { Profile } from 'shared';

import { idIn, Refusal } from '../http/refusal';
import type { ServerOptions } from '../options';
import type { Db } from '../store/tables';
import { actAs, callerId, viewerId } from './sessions';
import { requireUser, toUser } from './users';

async function profileOf(
  db: Db,
  id: string,
  viewer: string | null
): Promise<Profile> {
  const user = toUser(await requireUser(db, id));
  const totals = await db
    .selectFrom('posts')
    .select(({ fn }) => [
      fn.countAll<number>().as('posts'),
      fn.sum<number | null>('like_count').as('likes')
    ])
    .where('author_id', '=', id)
    .executeTakeFirstOrThrow();
  const block = await db
    .selectFrom('blocks')
    .selectAll()
    .where('user_id', '=', viewer)
    .where('blocked_id', '=', id)
    .executeTakeFirst();
  return {
    ...user,
    postCount: totals.posts,
    totalLikes: totals.likes ?? 0,
    blockedByMe: block !== undefined
  };
}

async function block(db: Db, userId: string, otherId: string): Promise<void> {
  if (userId === otherId) {
    throw new Refusal('invalid_request', 'You cannot block yourself.');
  }
  await requireUser(db, otherId);
  await db
    .insertInto('blocks')
    .values({ user_id: userId, blocked_id: otherId })
    .onConflict((same) => same.doNothing())
    .execute();
}

export function profileRoutes(
  app: FastifyInstance,
  { store }: ServerOptions
): void {
  app.get('/users/:id', async (request) =>
    profileOf(store.db, idIn(request), await viewerId(store, request))
  );

  app.post('/users/:id/block', async (request, reply) => {
    const userId = await callerId(store, request);
    await actAs(store, userId, (db) => block(db, userId, idIn(request)));
    return reply.code(204).send();
  });

  app.delete('/users/:id/block', async (request, reply) => {
    await store.db
      .deleteFrom('blocks')
      .where('user_id', '=', await callerId(store, request))
      .where('blocked_id', '=', idIn(request))
      .execute();
    return reply.code(204).send();
  });

  app.get('/me/blocks', async (request) => {
    const blocked = await store.db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocked_id')
      .selectAll('users')
      .where('user_id', '=', await callerId(store, request))
      .orderBy('handle')
      .execute();
    return blocked.map(toUser);
  });
}
