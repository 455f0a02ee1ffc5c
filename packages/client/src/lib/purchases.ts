/**
 * What the app needs of a billing service, and the local one, which charges no
 * money and confirms after a short delay.
 */
import uuid from 'react-native-uuid';
import { z } from 'zod';

import { storedValue } from '../data/keyValue';

export type Product =
  { id: string; kind: 'coins'; coins: number } | { id: string; kind: 'adFree' };

export interface Purchase {
  /** The same whenever this purchase is reported. */
  id: string;
  product: Product;
}

export type PurchaseResult =
  | { status: 'confirmed'; purchases: Purchase[] }
  | { status: 'cancelled' | 'failed' };

export interface PurchaseService {
  getProducts(): Promise<Product[]>;
  buy(productId: string): Promise<PurchaseResult>;
  /** Confirms again what was bought for good. Coins are used up, so they are not among it. */
  restore(): Promise<PurchaseResult>;
}

const CONFIRM_AFTER_MS = 600;

const REMOVE_ADS: Product = { id: 'remove-ads', kind: 'adFree' };
const PRODUCTS = [
  ...[100, 300, 1000].map((coins): Product => ({
    id: `coins-${coins}`,
    kind: 'coins',
    coins
  })),
  REMOVE_ADS
];

/** The purchase's id. Like an app store's receipt, it outlasts the app's accounts. */
const removeAdsReceipt = storedValue({
  key: 'remove-ads-receipt',
  version: 1,
  schema: z.string()
});

const confirmation = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, CONFIRM_AFTER_MS));

export const purchaseService: PurchaseService = {
  getProducts: () => Promise.resolve(PRODUCTS),
  async buy(productId) {
    const product = PRODUCTS.find(({ id }) => id === productId);
    if (!product) return { status: 'failed' };
    await confirmation();
    const id = uuid.v4();
    if (product === REMOVE_ADS) removeAdsReceipt.write(id);
    return { status: 'confirmed', purchases: [{ id, product }] };
  },
  async restore() {
    await confirmation();
    const id = removeAdsReceipt.read();
    const purchases = id === undefined ? [] : [{ id, product: REMOVE_ADS }];
    return { status: 'confirmed', purchases };
  }
};
