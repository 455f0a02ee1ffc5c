/**
 * One purchase or restore at a time. It runs outside the screen, so leaving the
 * Store loses nothing, and only a confirmation changes the wallet.
 */
import { AD_FREE_ENTRY, coinPurchaseEntry } from 'logic';
import type { WalletEntry } from 'shared';
import { create } from 'zustand';

import { showToast } from '../../components';
import { addToWallet, currentWallet, walletOwner } from '../../data/wallet';
import { t } from '../../i18n';
import { describeFailure } from '../../lib/describeFailure';
import {
  type Purchase,
  type PurchaseResult,
  purchaseService
} from '../../lib/purchases';

export const RESTORING = 'restore';

/** The id of the product being bought, or `RESTORING`. */
export const useCheckout = create<string | null>(() => null);

function entryOf({ id, product }: Purchase): WalletEntry {
  return product.kind === 'coins'
    ? coinPurchaseEntry(id, product.coins)
    : AD_FREE_ENTRY;
}

/** True once the purchases are in the wallet of whoever asked. */
async function checkOut(
  item: string,
  ask: () => Promise<PurchaseResult>
): Promise<boolean> {
  if (useCheckout.getState()) return false;
  useCheckout.setState(item, true);
  const buyer = walletOwner();
  try {
    const result = await ask();
    if (result.status === 'failed') showToast(t('wallet.failed'));
    if (result.status !== 'confirmed') return false;
    addToWallet(result.purchases.map(entryOf), buyer);
    return true;
  } catch (error) {
    showToast(describeFailure(error));
    return false;
  } finally {
    useCheckout.setState(null, true);
  }
}

export async function buyProduct(productId: string): Promise<void> {
  await checkOut(productId, () => purchaseService.buy(productId));
}

export async function restorePurchases(): Promise<void> {
  if (!(await checkOut(RESTORING, () => purchaseService.restore()))) return;
  showToast(
    t(currentWallet().adFree ? 'wallet.restored' : 'wallet.nothingToRestore')
  );
}
