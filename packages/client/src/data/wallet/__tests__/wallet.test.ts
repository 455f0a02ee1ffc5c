/** @jest-environment node */
import version1 from '../__fixtures__/wallet.v1.json';
import { launch } from './device';

const DUB = { id: 'dub', priceCoins: 200, sourceType: 'pack' };

function guest() {
  const { disk } = launch('');
  disk.set('wallet/guest', JSON.stringify(version1));
  return launch('', disk);
}

it('opens a wallet stored in version 1', () => {
  expect(guest().currentWallet()).toMatchObject({
    coins: 250,
    adFree: true,
    arcadeProgress: { 'level-1': 2 },
    unlockedPackIds: ['skyline'],
    wonPresetIds: ['high-score-1']
  });
});

it('charges once for a double tap, and the unlock outlasts a restart', async () => {
  const { disk, unlockPack, requests } = guest();
  expect(await Promise.all([unlockPack(DUB), unlockPack(DUB)])).toEqual([
    true,
    true
  ]);
  expect(launch('', disk).currentWallet()).toMatchObject({
    coins: 50,
    unlockedPackIds: ['dub', 'skyline']
  });
  expect(requests).toEqual([]);
});

it('takes nothing for a pack above the balance', async () => {
  const { unlockPack, currentWallet } = guest();
  expect(await unlockPack({ ...DUB, priceCoins: 251 })).toBe(false);
  expect(currentWallet().coins).toBe(250);
});

it('changes nothing when the disk or the format refuses an entry', async () => {
  const { disk, addToWallet, unlockPack, currentWallet } = guest();
  expect(() => addToWallet([{ id: 'Not an id', coins: 1 }])).toThrow();
  jest.spyOn(disk, 'set').mockImplementationOnce(() => {
    throw new Error('The disk is full.');
  });
  await expect(unlockPack(DUB)).rejects.toThrow('full');
  expect(currentWallet().entries).toEqual(version1.data);
  expect(launch('', disk).currentWallet().entries).toEqual(version1.data);
});
