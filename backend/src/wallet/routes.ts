/** The caller's own wallet. Every route answers with the whole of it. */
import type { FastifyInstance } from 'fastify';
import {
  MAX_WALLET_ENTRIES,
  walletMergeSchema,
  walletUnlockSchema
} from 'shared';

import { actAs, callerId } from '../accounts/sessions';
import { releasedPack } from '../catalogue/packs';
import { countUse } from '../http/rateLimit';
import { parseInput, Refusal } from '../http/refusal';
import type { ServerOptions } from '../options';
import { addEntries, payForPack, readWallet } from './wallets';

/** Room for a full wallet of the longest entries. */
const MAX_MERGE_BYTES = MAX_WALLET_ENTRIES * 150;

export function walletRoutes(
  app: FastifyInstance,
  { store }: ServerOptions
): void {
  app.get('/wallet', async (request) =>
    readWallet(store.db, await callerId(store, request))
  );

  app.post('/wallet/merge', { bodyLimit: MAX_MERGE_BYTES }, async (request) => {
    const id = await callerId(store, request);
    await countUse(store, 'walletChangesByUser', id);
    const { entries } = parseInput(walletMergeSchema, request.body);
    return actAs(store, id, (db) => addEntries(db, id, entries));
  });

  app.post('/wallet/unlock', async (request) => {
    const id = await callerId(store, request);
    await countUse(store, 'walletChangesByUser', id);
    const { packId, maxCoins } = parseInput(walletUnlockSchema, request.body);
    const pack = await releasedPack(store.db, packId, store.now());
    if (!pack) throw new Refusal('not_found', 'There is no such pack.');
    return actAs(store, id, (db) => payForPack(db, id, pack, maxCoins));
  });
}
