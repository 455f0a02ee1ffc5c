import version1 from '../__fixtures__/wallet.v1.json';

const DUB = { id: 'dub', priceCoins: 200 };

/** Starts the wallet afresh over what a disk holds. */
function launch(text) {
  jest.resetModules();
  const disk = require('../../keyValue').mainArea();
  disk.set('wallet/guest', text);
  return { disk, ...require('../walletStore') };
}

it('opens a wallet stored in version 1', () => {
  expect(launch(JSON.stringify(version1)).currentWallet()).toMatchObject({
    coins: 250,
    adFree: true,
    arcadeProgress: { 'level-1': 2 },
    unlockedPackIds: ['skyline'],
    wonPresetIds: ['high-score-1']
  });
});

it('charges once for a double tap, and the unlock outlasts a restart', () => {
  const { disk, unlockPack } = launch(JSON.stringify(version1));
  expect([unlockPack(DUB), unlockPack(DUB)]).toEqual([true, true]);
  expect(launch(disk.getString('wallet/guest')).currentWallet()).toMatchObject({
    coins: 50,
    unlockedPackIds: ['dub', 'skyline']
  });
});

it('takes nothing for a pack above the balance', () => {
  const { unlockPack, currentWallet } = launch(JSON.stringify(version1));
  expect(unlockPack({ id: 'dear', priceCoins: 251 })).toBe(false);
  expect(currentWallet().coins).toBe(250);
});
