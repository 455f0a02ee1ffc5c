/**
 * Serves a catalogue list from bytes that were serialised and compressed once.
 * Each request checks the database's revision, so a change by any process shows
 * at once.
 */
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

import { sha256 } from '../store/keys';
import type { Store } from '../store/store';

type Encoding = 'gzip' | 'identity';
type Encoded = Record<Encoding, Buffer> & { etag: string };

async function encode(items: unknown[]): Promise<Encoded> {
  const identity = Buffer.from(JSON.stringify(items));
  const etag = `W/"${sha256(identity).slice(0, 32)}"`;
  return { identity, gzip: await promisify(gzip)(identity), etag };
}

/** Differs after every edit, and when a scheduled pack's date comes. */
async function currentEdition({ db, now }: Store): Promise<string> {
  const nextRelease = db
    .selectFrom('packs')
    .select((row) => row.fn.min('released_at').as('at'))
    .where('released_at', '>', now());
  const row = await db
    .selectFrom('catalogue')
    .select(['revision', nextRelease.as('next_release')])
    .executeTakeFirstOrThrow();
  return `${row.revision}:${row.next_release}`;
}

export function listSender(
  store: Store,
  load: () => Promise<unknown[]>
): (reply: FastifyReply) => Promise<Buffer> {
  let cached: { edition: string; list: Promise<Encoded> } | undefined;
  return async (reply) => {
    const edition = await currentEdition(store);
    if (cached?.edition !== edition) {
      cached = { edition, list: load().then(encode) };
      cached.list.catch(() => (cached = undefined));
    }
    const list = await cached.list;
    const accepted = reply.request.headers['accept-encoding'] ?? '';
    const isGzip = negotiate(accepted, ['gzip']) === 'gzip';
    reply.type('application/json; charset=utf-8').headers({
      etag: list.etag,
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
      ...(isGzip && { 'content-encoding': 'gzip' })
    });
    return isGzip ? list.gzip : list.identity;
  };
}
