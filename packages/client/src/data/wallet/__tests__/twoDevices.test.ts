/** @jest-environment node */
import fc from 'fast-check';
import { AD_FREE_ENTRY, coinPurchaseEntry, starEntries } from 'logic';

import { launch, lost } from './device';
import { PACKS, withBackend } from './withBackend';

/** Both devices start with these same coins, so that they can overspend them. */
const SAVINGS = coinPurchaseEntry('savings', 200);

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight
    }))
  );

const step = fc.record({
  at: fc.nat(1),
  kind: weighted({
    stars: 2,
    buy: 2,
    adFree: 1,
    unlock: 5,
    sync: 4,
    signIn: 3,
    signOut: 1,
    line: 1,
    restart: 1
  }),
  which: fc.nat(PACKS.length - 1),
  /** What becomes of the step's requests, in turn. */
  fates: fc.array(weighted({ answered: 3, requestLost: 1, answerLost: 1 }), {
    maxLength: 3
  })
});

const OVERSPENDING = [0, 1, 2].map((which) => ({
  at: which % 2,
  kind: 'unlock',
  which,
  fates: []
}));

function spoilLine(device, [...fates]) {
  device.carry = async (send, name) => {
    const fate = fates.shift();
    // Unheard, a sign-out leaves the token good for the test's next sign-in.
    if (fate === 'requestLost' || name.endsWith('sign-out')) lost();
    return fate === 'answerLost' ? send().then(lost, lost) : send();
  };
}

/** One device's steps. `gains` and `unlocked` collect what the player was shown. */
async function live(url, user, steps, { gains, unlocked }) {
  let device = launch(url);
  const gain = (entries) => {
    device.addToWallet(entries);
    for (const entry of entries) gains.set(entry.id, entry);
  };
  gain([SAVINGS]);
  const actions = {
    stars(which) {
      const level = { id: `level-${which % 2}`, rewardCoinsPerStar: 5 };
      gain(starEntries(device.currentWallet(), level, which));
    },
    buy: () => gain([coinPurchaseEntry(`${gains.size}`, 20)]),
    adFree: () => gain([AD_FREE_ENTRY]),
    async unlock(which) {
      if (await device.unlockPack(PACKS[which])) unlocked.add(PACKS[which].id);
    },
    sync: () => device.canSync() && device.syncWallet().catch(() => undefined),
    signIn: () => device.signIn(user),
    signOut: () => device.signOut(),
    line: (which) => device.setOnline(which > 1),
    restart: () => (device = launch(url, device.disk))
  };
  for (const { kind, which, fates } of steps) {
    spoilLine(device, fates);
    await actions[kind](which);
    expect(device.currentWallet().coins).toBeGreaterThanOrEqual(0);
  }
  spoilLine(device, []);
  device.signIn(user);
  return device;
}

withBackend((backend) => {
  it('leaves two devices the same wallet, with every unlock and purchase, however they merged', async () => {
    let overspentRuns = 0;
    const steps = fc.array(step, { minLength: 10, maxLength: 50, size: 'max' });
    const property = fc.asyncProperty(steps, async (all) => {
      const user = await backend().newUser();
      const shown = { gains: new Map(), unlocked: new Set() };
      const [phone, tablet] = await Promise.all(
        [0, 1].map((at) =>
          live(
            backend().url,
            user,
            all.filter((one) => one.at === at),
            shown
          )
        )
      );
      for (const device of [phone, tablet, phone]) await device.syncWallet();

      const account = (await user.get('/wallet')).body;
      expect([phone.currentWallet(), tablet.currentWallet()]).toEqual([
        account,
        account
      ]);
      const paid = PACKS.filter(({ id }) =>
        account.unlockedPackIds.includes(id)
      );
      const forgiven = account.entries.filter(({ id }) => id === 'forgiven');
      expect(account.unlockedPackIds).toEqual(
        expect.arrayContaining([...shown.unlocked])
      );
      expect(new Set(account.entries)).toEqual(
        new Set([
          ...shown.gains.values(),
          ...paid.map(({ id, priceCoins }) => ({
            id: `unlock:${id}`,
            coins: -priceCoins
          })),
          ...forgiven
        ])
      );
      overspentRuns += forgiven.length;

      await Promise.all([phone.syncWallet(), tablet.syncWallet()]);
      expect((await user.get('/wallet')).body).toEqual(account);
    });
    await fc.assert(property, { numRuns: 40, examples: [[OVERSPENDING]] });
    expect(overspentRuns).toBeGreaterThan(0);
  }, 300_000);
});
