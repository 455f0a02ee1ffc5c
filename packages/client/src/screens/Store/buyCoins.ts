/** Credits a coin pack, and only once the purchase service has confirmed it. */
import { coinPurchaseEntry } from 'logic';

import { addToWallet } from '../../data/wallet';
import {
  type Product,
  type PurchaseResult,
  purchaseService
} from '../../lib/purchases';

export async function buyCoins(
  product: Product
): Promise<PurchaseResult['status']> {
  const result = await purchaseService.buy(product.id);
  if (result.status === 'confirmed') {
    addToWallet([coinPurchaseEntry(result.purchaseId, product.coins)]);
  }
  return result.status;
}
