import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'libsql';

import { callerOf, onOneDatabase } from '../../__tests__/support/backend';

onOneDatabase(({ start, place }) => {
  async function openSample(...versions) {
    const env = await place();
    const saved = new Database(join(env.DATA_DIR, 'database.sqlite'));
    for (const version of versions) {
      const file = join(__dirname, `../__fixtures__/database-${version}.sql`);
      saved.exec(readFileSync(file, 'utf8'));
    }
    saved.close();
    return callerOf((await start(env)).url, 'fan-token');
  }

  it('opens a database from an earlier schema with everything in it', async () => {
    const fan = await openSample('0002');
    expect((await fan.get('/packs')).body).toMatchObject([{ id: 'night' }]);
    expect((await fan.get('/tutorials')).body).toMatchObject([{ id: 'pads' }]);
    expect((await fan.get('/feed')).body.posts).toMatchObject([
      { authorHandle: 'author', likeCount: 1, likedByMe: true }
    ]);
    expect((await fan.get('/wallet')).body.entries).toEqual([]);
    await fan.post('/wallet/merge', {
      entries: [{ id: 'purchase:a', coins: 100 }]
    });
    expect((await fan.get('/wallet')).body.coins).toBe(100);
  });

  it('opens a wallet as schema 0003 stored it', async () => {
    const fan = await openSample('0002', '0003');
    expect((await fan.get('/wallet')).body).toMatchObject({
      coins: 225,
      adFree: true,
      arcadeProgress: { 'level-1': 1 },
      unlockedPackIds: ['night']
    });
  });
});
