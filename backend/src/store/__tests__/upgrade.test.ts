import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'libsql';

import { callerOf, onOneDatabase } from '../../__tests__/support/backend';

onOneDatabase(({ start, place }) => {
  it('opens a database from an earlier schema with everything in it', async () => {
    const env = await place();
    const saved = new Database(join(env.DATA_DIR, 'database.sqlite'));
    saved.exec(
      readFileSync(join(__dirname, '../__fixtures__/database-0002.sql'), 'utf8')
    );
    saved.close();

    const fan = callerOf((await start(env)).url, 'fan-token');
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
});
