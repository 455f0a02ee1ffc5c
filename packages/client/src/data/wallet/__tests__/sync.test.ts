/** @jest-environment node */
import { coinPurchaseEntry } from 'logic';

import { launch, lost } from './device';
import { PACKS, withBackend } from './withBackend';

const [DUB, TRAP] = PACKS;

withBackend((backend) => {
  /** Signed in, with coins that the backend has not heard of. */
  async function player(coins = 100) {
    const user = await backend().newUser();
    const phone = launch(backend().url);
    phone.signIn(user);
    phone.addToWallet([coinPurchaseEntry('first', coins)]);
    return { user, phone };
  }
  const kept = async (user) => (await user.get('/wallet')).body;

  /** Runs `act` when the answer to `request` is on its way back. */
  function duringAnswer(phone, request, act) {
    phone.carry = async (send, name) => {
      const answer = await send();
      if (name === request) await act();
      return answer;
    };
  }

  describe('accounts', () => {
    it('gives a guest’s entries to the first account, and puts them by when it leaves', async () => {
      const [first, second] = [
        await backend().newUser(),
        await backend().newUser()
      ];
      const phone = launch(backend().url);
      phone.addToWallet([coinPurchaseEntry('guest', 100)]);
      phone.signIn(first);
      expect(phone.currentWallet().coins).toBe(100);
      phone.carry = lost;
      phone.signOut();
      expect(phone.currentWallet().entries).toEqual([]);

      const later = launch(backend().url, phone.disk);
      later.signIn(second);
      await later.syncWallet();
      expect(later.currentWallet().entries).toEqual([]);
      later.signIn(first);
      await later.syncWallet();
      expect([(await kept(first)).coins, (await kept(second)).coins]).toEqual([
        100, 0
      ]);
    });

    it.each(['set', 'remove'])(
      'finishes a sign-in that died at the wallet’s %s',
      async (step) => {
        const user = await backend().newUser();
        const phone = launch(backend().url);
        phone.addToWallet([coinPurchaseEntry('guest', 100)]);
        const works = phone.disk[step];
        phone.disk[step] = (key, text) =>
          key === 'session' ? works(key, text) : lost();
        phone.signIn(user);
        phone.disk[step] = works;
        expect(phone.disk.values.has('wallet/guest')).toBe(true);

        const later = launch(backend().url, phone.disk);
        expect(later.currentWallet().coins).toBe(100);
        later.signOut();
        expect(later.currentWallet().coins).toBe(0);
      }
    );

    it('keeps a late answer, and what would follow it, from the next account', async () => {
      const { user, phone } = await player();
      await user.post('/wallet/merge', {
        entries: [coinPurchaseEntry('there', 300)]
      });
      const next = await backend().newUser();
      duringAnswer(phone, 'GET /wallet', () => phone.signIn(next));
      expect(await phone.unlockPack(DUB)).toBe(false);
      expect(phone.requests).toEqual(['GET /wallet']);
      expect(phone.currentWallet().entries).toEqual([]);
      phone.signIn(user);
      expect(phone.currentWallet().coins).toBe(400);
    });

    it('forgets a deleted account’s wallet, whatever arrives later', async () => {
      const { user, phone } = await player();
      duringAnswer(phone, 'POST /wallet/merge', phone.deleteAccount);
      await phone.syncWallet();
      expect(phone.currentWallet().entries).toEqual([]);
      expect(phone.disk.values.has(`wallet/${user.id}`)).toBe(false);
    });
  });

  describe('an unlock while signed in', () => {
    it('goes through the backend, once for a double tap', async () => {
      const { user, phone } = await player(300);
      await Promise.all([phone.unlockPack(DUB), phone.unlockPack(DUB)]);
      expect(phone.requests).toContain('POST /wallet/unlock');
      expect(await kept(user)).toMatchObject({
        coins: 200,
        unlockedPackIds: [DUB.id]
      });
      expect(phone.currentWallet()).toEqual(await kept(user));
    });

    it('is refused when another device has spent the coins', async () => {
      const { user, phone } = await player();
      await phone.syncWallet();
      await user.post('/wallet/unlock', { packId: TRAP.id });
      expect(await phone.unlockPack(DUB)).toBe(false);
      expect(phone.currentWallet()).toMatchObject({
        coins: 0,
        unlockedPackIds: [TRAP.id]
      });
    });

    it('takes nothing when the price has risen', async () => {
      const { phone } = await player();
      await expect(
        phone.unlockPack({ ...DUB, priceCoins: 50 })
      ).rejects.toMatchObject({
        code: 'price_changed'
      });
      expect(phone.currentWallet().coins).toBe(100);
    });

    it.each([
      ['is lost', lost],
      ['finds the app dead', () => Promise.reject(new Error('Killed.'))]
    ])('is paid once when its answer %s', async (_, mishap) => {
      const { phone } = await player(300);
      duringAnswer(phone, 'POST /wallet/unlock', mishap);
      const isUnlocked = await phone.unlockPack(DUB).catch(() => false);
      expect(isUnlocked).toBe(mishap === lost);
      const later = launch(backend().url, phone.disk);
      await later.syncWallet();
      expect(later.currentWallet()).toMatchObject({
        coins: 200,
        unlockedPackIds: [DUB.id]
      });
    });
  });

  describe('the schedule', () => {
    async function silentPlayer() {
      const { phone } = await player();
      phone.carry = async () => lost();
      const syncsWithin = async (ms) => {
        await jest.advanceTimersByTimeAsync(ms);
        return phone.requests.splice(0).length;
      };
      return { phone, syncsWithin };
    }

    it('syncs at sign-in, on a change, back online and each minute, but not offline or signed out', async () => {
      const { phone, syncsWithin } = await silentPlayer();
      expect(await syncsWithin(1)).toBe(1);
      phone.addToWallet([coinPurchaseEntry('more', 1)]);
      expect(await syncsWithin(1)).toBe(1);
      expect(await syncsWithin(120_000)).toBe(2);
      phone.setOnline(false);
      expect(await syncsWithin(120_000)).toBe(0);
      phone.setOnline(true);
      expect(await syncsWithin(1)).toBe(1);
      phone.signOut();
      phone.requests.length = 0;
      expect(await syncsWithin(120_000)).toBe(0);
    });

    it('waits while a preset is open', async () => {
      const { phone, syncsWithin } = await silentPlayer();
      const on = jest.fn();
      phone.sound.instrument = () => ({ on });
      expect(await syncsWithin(120_000)).toBe(0);
      phone.sound.instrument = () => null;
      on.mock.lastCall[1]('closed');
      expect(await syncsWithin(1)).toBe(1);
    });

    it('syncs once on the way to the background, and then rests', async () => {
      const { phone, syncsWithin } = await silentPlayer();
      await syncsWithin(1);
      phone.AppState.currentState = 'background';
      phone.AppState.addEventListener.mock.lastCall[1]();
      expect(await syncsWithin(600_000)).toBe(1);
    });
  });
});
