import { changeSession } from '../../../auth/session';
import { showToast } from '../../../components';
import { mainArea } from '../../../data/keyValue';
import { currentWallet } from '../../../data/wallet';
import { keepWalletSynced } from '../../../data/wallet/schedule';
import { t } from '../../../i18n';
import receipt from '../../../lib/__fixtures__/remove-ads-receipt.v1.json';
import { purchaseService } from '../../../lib/purchases';
import { buyProduct, restorePurchases } from '../checkout';

jest.mock('../../../audio', () => ({}));
jest.mock('../../../components', () => ({ showToast: jest.fn() }));
jest.mock('../../../lib/crashReports', () => ({ reportError: jest.fn() }));
jest.mock('../../../lib/connection', () => ({
  isOnline: () => false,
  onConnectionChange: jest.fn()
}));

const signIn = (id) =>
  changeSession(
    { token: id, user: { id, handle: id, avatarUrl: null } },
    'signedIn'
  );
const signOut = () => changeSession(null, 'signedOut');

async function confirmed(checkout) {
  await jest.runOnlyPendingTimersAsync();
  await checkout;
}

jest.useFakeTimers();
beforeAll(keepWalletSynced);
beforeEach(() => {
  mainArea().clearAll();
  signOut();
});

it('credits only a confirmed purchase, and only once', async () => {
  const product = { id: 'coins-300', kind: 'coins', coins: 300 };
  const bought = { status: 'confirmed', purchases: [{ id: 'a', product }] };
  const balances = [];
  for (const result of [
    { status: 'cancelled' },
    { status: 'failed' },
    bought,
    bought
  ]) {
    jest.spyOn(purchaseService, 'buy').mockResolvedValueOnce(result);
    await buyProduct(product.id);
    balances.push(currentWallet().coins);
  }
  expect(balances).toEqual([0, 0, 300, 300]);
  expect(showToast.mock.calls).toEqual([[t('wallet.failed')]]);
});

it('buys once for a double tap, and not before the confirmation', async () => {
  const taps = Promise.all([buyProduct('coins-100'), buyProduct('coins-100')]);
  expect(currentWallet().coins).toBe(0);
  await confirmed(taps);
  expect(currentWallet().coins).toBe(100);
});

it('credits the account that bought, though another has signed in since', async () => {
  signIn('buyer');
  const checkout = buyProduct('coins-100');
  signIn('other');
  await confirmed(checkout);
  expect(currentWallet().coins).toBe(0);
  signIn('buyer');
  expect(currentWallet().coins).toBe(100);
});

it('restores remove-ads into an empty wallet, and no coins', async () => {
  signIn('buyer');
  await confirmed(buyProduct('coins-100'));
  await confirmed(restorePurchases());
  expect(showToast).toHaveBeenLastCalledWith(t('wallet.nothingToRestore'));
  await confirmed(buyProduct('remove-ads'));
  signOut();
  expect(currentWallet().adFree).toBe(false);
  await confirmed(restorePurchases());
  expect(currentWallet()).toMatchObject({ adFree: true, coins: 0 });
});

it('restores from a receipt stored in version 1', async () => {
  mainArea().set('remove-ads-receipt', JSON.stringify(receipt));
  await confirmed(restorePurchases());
  expect(currentWallet().adFree).toBe(true);
});
