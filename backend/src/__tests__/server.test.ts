import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { listPacks, openMemoryStore, publishPack } from '..';
import { onOneDatabase, refusal } from './support/backend';
import { packBundle } from './support/content';

onOneDatabase(({ start, place }) => {
  it('serves a preview beside the API, precompressed, caching only its hashed assets', async () => {
    const previewDir = (await place()).DATA_DIR;
    mkdirSync(join(previewDir, 'assets'));
    writeFileSync(join(previewDir, 'index.html'), 'page');
    writeFileSync(
      join(previewDir, 'assets/app-1a2b.js.br'),
      brotliCompressSync('code')
    );
    const { guest } = await start({}, { previewDir });
    const page = await guest.get('/?signInCode=1');
    expect([String(page.body), page.headers['cache-control']]).toEqual([
      'page',
      'no-cache'
    ]);
    const script = await guest.get('/assets/app-1a2b.js', {
      'accept-encoding': 'br'
    });
    expect([String(script.body), script.headers['cache-control']]).toEqual([
      'code',
      expect.stringContaining('immutable')
    ]);
    expect((await guest.get('/packs')).body).toEqual([]);
    expect(await guest.get('/nothing')).toMatchObject(
      refusal(404, 'not_found')
    );
  });

  it('serves nothing of the data folder but its media', async () => {
    const { url, store } = await start();
    await publishPack(store, packBundle('night'));
    const paths = [
      '../database.sqlite',
      '%2e%2e/database.sqlite',
      '..%2fdatabase.sqlite',
      'catalogue/',
      '%',
      '%00'
    ];
    for (const path of paths) {
      const response = await new Promise((resolve) =>
        get(url, { path: `/media/${path}` }, resolve)
      );
      expect([400, 403, 404]).toContain(response.resume().statusCode);
    }
  });

  it('answers a malformed body and its own failure in the one error shape', async () => {
    const { guest, store } = await start();
    const json = { 'content-type': 'application/json' };
    expect(
      await guest.post('/auth/email/start', undefined, json)
    ).toMatchObject(refusal(400, 'invalid_request'));
    await store.db.schema.dropTable('blocks').execute();
    expect((await guest.get('/feed')).body).toEqual({
      code: 'server_error',
      message: 'The backend failed.'
    });
  });
});

it('leaves nothing behind when an in-memory store closes', async () => {
  const store = await openMemoryStore();
  await publishPack(store, packBundle('night'));
  expect(await listPacks(store)).toHaveLength(1);
  await store.close();
  expect(existsSync(store.mediaDir)).toBe(false);
});
