/** One thing for sale: a coin pack, or the removal of ads. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Fill, Icon, Row, Text } from '../../components';
import { useWallet } from '../../data/wallet';
import type { Product } from '../../lib/purchases';
import { TARGET } from '../../theme';
import { buyProduct, useCheckout } from './checkout';

export interface ProductCardProps {
  product: Product;
  disabled: boolean;
}

export function ProductCard({
  product,
  disabled
}: ProductCardProps): ReactElement {
  const { t } = useTranslation();
  const { adFree } = useWallet();
  const isBusy = useCheckout() === product.id;
  const isCoins = product.kind === 'coins';
  const isOwned = !isCoins && adFree;
  const name = isCoins
    ? t('wallet.coins', { count: product.coins })
    : t(isOwned ? 'wallet.adsRemoved' : 'wallet.removeAds');
  return (
    <Card testID={`product-${product.id}`}>
      <Row style={styles.row}>
        {isCoins ? (
          <Icon name='coin' tone='coin' isFilled />
        ) : (
          <Icon name={isOwned ? 'check' : 'close'} tone='link' />
        )}
        <Fill>
          <Text variant='title' aria-live='polite'>
            {name}
          </Text>
        </Fill>
        {!isOwned && (
          <Button
            testID={`buy-${product.id}`}
            isCompact
            label={t('wallet.get')}
            aria-label={t('wallet.getProduct', { name })}
            isBusy={isBusy}
            disabled={disabled}
            onPress={() => void buyProduct(product.id)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TARGET } });
