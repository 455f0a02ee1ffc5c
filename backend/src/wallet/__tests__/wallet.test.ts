import { MAX_WALLET_ENTRIES, walletSchema } from 'shared';

import { publishPack, withdrawPack } from '../..';
import {
  callerOf,
  DAY_MS,
  onEachDatabase,
  onOneDatabase,
  refusal
} from '../../__tests__/support/backend';
import { packBundle } from '../../__tests__/support/content';
import { startProcess } from '../../__tests__/support/process';

const merge = (caller, ...entries) => caller.post('/wallet/merge', { entries });
const unlock = (caller, packId, maxCoins) =>
  caller.post('/wallet/unlock', { packId, maxCoins });
const walletOf = async (caller) => (await caller.get('/wallet')).body;
const bought = (id, coins) => ({ id: `purchase:${id}`, coins });
const sell = ({ store }, id, listing) =>
  publishPack(store, packBundle(id, { priceCoins: 100, ...listing }));

async function userWith(backend, coins) {
  const user = await backend.newUser();
  await merge(user, bought('first', coins));
  return user;
}

onEachDatabase(({ start, onCleanUp }) => {
  it('keeps a wallet to its owner, and out of caches', async () => {
    const backend = await start();
    await sell(backend, 'dub');
    const owner = await userWith(backend, 100);
    const other = await backend.newUser();
    for (const stranger of [backend.guest, callerOf(backend.url, 'dead')]) {
      expect([
        await stranger.get('/wallet'),
        await merge(stranger, bought('a', 1)),
        await unlock(stranger, 'dub')
      ]).toMatchObject(Array(3).fill(refusal(401, 'unauthorized')));
    }
    expect(await unlock(other, 'dub')).toMatchObject(
      refusal(402, 'not_enough_coins')
    );
    await merge(other, bought('first', 7));
    expect((await walletOf(other)).coins).toBe(7);
    expect(await owner.get('/wallet')).toMatchObject({
      headers: { 'cache-control': 'no-store' },
      body: { coins: 100, unlockedPackIds: [] }
    });
  });

  it('merges what was earned offline, and a second time changes nothing', async () => {
    const user = await userWith(await start(), 100);
    const entries = [
      { id: 'star:level-1:1', coins: 25 },
      { id: 'unlock:no-longer-listed', coins: -100 },
      { id: 'ad-free', coins: 0 },
      { id: 'kind-from-a-later-release:1', coins: 5 }
    ];
    const { body } = await merge(user, ...entries);
    expect(walletSchema.parse(body)).toMatchObject({
      coins: 30,
      adFree: true,
      arcadeProgress: { 'level-1': 1 },
      unlockedPackIds: ['no-longer-listed']
    });
    expect((await merge(user, ...entries)).body).toEqual(body);
    expect(await walletOf(user)).toEqual(body);
  });

  it('unlocks only with enough coins, and charges once', async () => {
    const backend = await start();
    await sell(backend, 'dub');
    const user = await userWith(backend, 99);
    expect(await unlock(user, 'dub')).toMatchObject(
      refusal(402, 'not_enough_coins')
    );
    await merge(user, bought('more', 1));
    const unlocked = {
      status: 200,
      body: { coins: 0, unlockedPackIds: ['dub'] }
    };
    expect(await unlock(user, 'dub')).toMatchObject(unlocked);
    await sell(backend, 'dub', { priceCoins: 500 });
    expect(await unlock(user, 'dub', 100)).toMatchObject(unlocked);
  });

  it('never charges more than the price shown, nor for a pack not on sale', async () => {
    const backend = await start();
    const releasedAt = new Date(Date.now() + DAY_MS).toJSON();
    await sell(backend, 'dub');
    await sell(backend, 'free', { priceCoins: 0 });
    await sell(backend, 'prize', { sourceType: 'arcade' });
    await sell(backend, 'soon', { releasedAt });
    await sell(backend, 'gone');
    await withdrawPack(backend.store, 'gone');
    const user = await userWith(backend, 300);
    expect(await unlock(user, 'dub', 99)).toMatchObject(
      refusal(409, 'price_changed')
    );
    for (const id of ['soon', 'gone', 'never']) {
      expect(await unlock(user, id)).toMatchObject(refusal(404, 'not_found'));
    }
    for (const id of ['free', 'prize']) {
      expect((await unlock(user, id)).body.entries).toEqual([
        bought('first', 300)
      ]);
    }
    expect((await unlock(user, 'dub', 250)).body.coins).toBe(200);
  });

  it('spends each coin once and loses no merge, across two processes', async () => {
    const backend = await start();
    const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
    for (const id of ids) await sell(backend, id);
    const second = await startProcess(backend.env);
    onCleanUp(second.kill);
    const here = await userWith(backend, 250);
    const callers = [here, callerOf(second.url, here.token)];
    const statuses = await Promise.all(
      ids.flatMap((id) =>
        callers.flatMap((caller, at) =>
          [unlock(caller, id), merge(caller, bought(id + at, 1))].map(
            async (answer) => (await answer).status
          )
        )
      )
    );
    expect(statuses.filter((status) => status !== 200)).toEqual(
      Array(8).fill(402)
    );
    const wallet = await walletOf(here);
    expect(wallet.coins).toBe(50 + 12);
    expect(wallet.unlockedPackIds).toHaveLength(2);
  });

  it('deletes the wallet with its account, also during a merge', async () => {
    const backend = await start();
    const user = await userWith(backend, 100);
    const [merged, deleted] = await Promise.all([
      merge(user, bought('late', 1)),
      user.delete('/me')
    ]);
    expect([200, 401]).toContain(merged.status);
    expect(deleted.status).toBe(204);
    expect(await backend.dump()).not.toContain('purchase:');
  });

  it('takes a full wallet of the longest entries, and refuses one more', async () => {
    const user = await (await start()).newUser();
    const entries = Array.from({ length: MAX_WALLET_ENTRIES }, (_, at) => ({
      id: `purchase:${at}-`.padEnd(120, 'x'),
      coins: 1e9
    }));
    expect((await user.post('/wallet/merge', { entries })).status).toBe(200);
    expect(await merge(user, bought('more', 1))).toMatchObject(
      refusal(413, 'too_large')
    );
    expect((await walletOf(user)).entries).toHaveLength(MAX_WALLET_ENTRIES);
  });
});

onOneDatabase(({ start }) => {
  it('refuses a bad request whole, naming the cause', async () => {
    const user = await userWith(await start(), 100);
    const bad = await merge(user, bought('good', 1), bought('half', 0.5));
    expect(bad).toMatchObject(refusal(400, 'invalid_request'));
    expect(bad.body.message).toContain('entries.1.coins');
    expect([
      await merge(user, { id: 'Not an id', coins: 1 }),
      await user.post('/wallet/merge'),
      await unlock(user, '../dub'),
      await user.post('/wallet/unlock')
    ]).toMatchObject(Array(4).fill(refusal(400, 'invalid_request')));
    const debts = ['a', 'b'].map((id) => ({ id: `unlock:${id}`, coins: -1e9 }));
    expect(await merge(user, ...debts)).toMatchObject(
      refusal(413, 'too_large')
    );
    expect((await walletOf(user)).entries).toEqual([bought('first', 100)]);
  });

  it('allows 600 changes an hour', async () => {
    const backend = await start();
    const user = await userWith(backend, 100);
    await backend.store.db
      .updateTable('rate_windows')
      .set({ uses: 599 })
      .execute();
    expect((await merge(user)).status).toBe(200);
    expect(await merge(user)).toMatchObject(refusal(429, 'rate_limited'));
    expect((await walletOf(user)).coins).toBe(100);
  });
});
