/**
 * What the app needs of a billing service, and the local one, which charges no
 * money and confirms after a short delay.
 */
import uuid from 'react-native-uuid';

export interface Product {
  id: string;
  coins: number;
}

export type PurchaseResult =
  | { status: 'confirmed'; purchaseId: string }
  | { status: 'cancelled' | 'failed' };

export interface PurchaseService {
  getProducts(): Promise<Product[]>;
  buy(productId: string): Promise<PurchaseResult>;
}

const CONFIRM_AFTER_MS = 600;

const PRODUCTS: Product[] = [100, 300, 1000].map((coins) => ({
  id: `coins-${coins}`,
  coins
}));

export const purchaseService: PurchaseService = {
  getProducts: () => Promise.resolve(PRODUCTS),
  async buy(productId) {
    if (!PRODUCTS.some(({ id }) => id === productId))
      return { status: 'failed' };
    await new Promise<void>((resolve) => setTimeout(resolve, CONFIRM_AFTER_MS));
    return { status: 'confirmed', purchaseId: uuid.v4() };
  }
};
