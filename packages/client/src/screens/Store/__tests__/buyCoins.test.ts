import { currentWallet } from '../../../data/wallet/walletStore';
import { purchaseService } from '../../../lib/purchases';
import { buyCoins } from '../buyCoins';

it('credits only a confirmed purchase, and only once', async () => {
  const confirmed = { status: 'confirmed', purchaseId: 'a' };
  const balances = [];
  for (const result of [
    { status: 'cancelled' },
    { status: 'failed' },
    confirmed,
    confirmed
  ]) {
    jest.spyOn(purchaseService, 'buy').mockResolvedValueOnce(result);
    await buyCoins({ id: 'coins-300', coins: 300 });
    balances.push(currentWallet().coins);
  }
  expect(balances).toEqual([0, 0, 300, 300]);
});
