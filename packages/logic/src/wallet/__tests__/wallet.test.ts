import fc from 'fast-check';

import {
  AD_FREE_ENTRY,
  coinPurchaseEntry,
  mergeEntries,
  missingEntries,
  starEntries,
  unlockEntries,
  walletOf
} from '..';

const LEVEL = { id: 'level-1', rewardCoinsPerStar: 25 };
const add = (wallet, entries) =>
  walletOf([...wallet.entries, ...(entries ?? [])]);
const withCoins = (coins) => walletOf([coinPurchaseEntry('first', coins)]);
const unlock = (wallet, id, priceCoins) =>
  add(wallet, unlockEntries(wallet, { id, priceCoins }));

describe('stars', () => {
  it('pay only above the best so far', () => {
    let wallet = walletOf([]);
    const balances = [2, 2, 1, 3].map((stars) => {
      wallet = add(wallet, starEntries(wallet, LEVEL, stars));
      return wallet.coins;
    });
    expect(balances).toEqual([50, 50, 50, 75]);
    expect(wallet.arcadeProgress).toEqual({ 'level-1': 3 });
  });

  it('win the prize preset from the first one', () => {
    const won = (stars) =>
      walletOf(
        starEntries(walletOf([]), { ...LEVEL, prizePresetId: 'gold' }, stars)
      ).wonPresetIds;
    expect([won(0), won(1)]).toEqual([[], ['gold']]);
  });
});

describe('an unlock', () => {
  it('needs the whole price', () => {
    const pack = { id: 'dub', priceCoins: 100 };
    expect(unlockEntries(withCoins(99), pack)).toBeNull();
    expect(unlock(withCoins(100), 'dub', 100)).toMatchObject({
      coins: 0,
      unlockedPackIds: ['dub']
    });
  });

  it('is paid once', () => {
    const once = unlock(withCoins(300), 'dub', 100);
    expect(unlock(once, 'dub', 100)).toEqual(once);
  });

  it('made with the same coins on two devices never eats a later purchase', () => {
    const phone = unlock(withCoins(100), 'dub', 100);
    const tablet = unlock(withCoins(100), 'trap', 100);
    const both = add(
      add(phone, tablet.entries),
      add(tablet, phone.entries).entries
    );
    expect(both).toMatchObject({ coins: 0, unlockedPackIds: ['dub', 'trap'] });
    expect(add(both, [coinPurchaseEntry('later', 300)]).coins).toBe(300);
  });
});

describe('two devices and their account', () => {
  const device = fc.constantFrom(0, 1);
  const step = fc.record({
    device,
    kind: fc.constantFrom('stars', 'buy', 'adFree', 'unlock', 'sync', 'lost'),
    which: fc.nat(4),
    amount: fc.integer({ min: 1, max: 3 })
  });

  function play(steps) {
    const devices = [walletOf([]), walletOf([])];
    let account = walletOf([]);
    const made = [];
    const sync = (at, isAnswered = true) => {
      account = add(account, devices[at].entries);
      if (isAnswered) devices[at] = add(devices[at], account.entries);
    };
    steps.forEach(({ device: at, kind, which, amount }, index) => {
      if (kind === 'sync' || kind === 'lost') return sync(at, kind === 'sync');
      const wallet = devices[at];
      const entries = {
        stars: starEntries(wallet, { ...LEVEL, id: `l${which}` }, amount),
        buy: [coinPurchaseEntry(`p${index}`, amount * 50)],
        adFree: [AD_FREE_ENTRY],
        unlock: unlockEntries(wallet, {
          id: `k${which}`,
          priceCoins: amount * 50
        })
      }[kind];
      made.push(...(entries ?? []));
      devices[at] = add(wallet, entries);
    });
    [0, 1, 0].forEach((at) => sync(at));
    return { devices, account, made };
  }

  it('end the same, with every unlock and purchase, however they merged', () => {
    fc.assert(
      fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
        const { devices, account, made } = play(steps);
        expect(devices).toEqual([account, account]);
        expect(missingEntries(account.entries, made)).toEqual([]);
        expect(account.coins).toBeGreaterThanOrEqual(0);
      })
    );
  });

  it('merge alike in either order, and a second time changes nothing', () => {
    const entries = fc.array(
      fc.record({
        id: fc.constantFrom('unlock:a', 'unlock:b', 'purchase:c', 'forgiven'),
        coins: fc.integer({ min: -300, max: 300 })
      })
    );
    fc.assert(
      fc.property(entries, entries, (a, b) => {
        const merged = mergeEntries(a, b);
        expect(mergeEntries(b, a)).toEqual(merged);
        expect(mergeEntries(merged, a, b)).toEqual(merged);
      })
    );
  });
});
