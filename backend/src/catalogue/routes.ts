/** The catalogue as the app reads it. It needs no account. */
import etag from '@fastify/etag';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { parseInput } from '../http/refusal';
import type { Store } from '../store/store';
import { listSender } from './listRoute';
import { listPacks } from './packs';
import { listTutorials } from './tutorials';

const packsQuerySchema = z.object({ include: z.literal('arcade').optional() });

export async function catalogueRoutes(
  app: FastifyInstance,
  { store }: { store: Store }
): Promise<void> {
  const releasedPacks = async () =>
    (await listPacks(store))
      .filter(({ status }) => status === 'released')
      .map(({ pack }) => pack);
  const sendAllPacks = listSender(store, releasedPacks);
  const sendSoldPacks = listSender(store, async () =>
    (await releasedPacks()).filter((pack) => pack.sourceType !== 'arcade')
  );
  const sendTutorials = listSender(store, async () =>
    (await listTutorials(store))
      .filter(({ status }) => status === 'released')
      .map(({ tutorial }) => tutorial)
  );

  await app.register(etag);
  app.get('/packs', (request, reply) => {
    const { include } = parseInput(packsQuerySchema, request.query);
    return include ? sendAllPacks(reply) : sendSoldPacks(reply);
  });
  app.get('/tutorials', (_request, reply) => sendTutorials(reply));
}
