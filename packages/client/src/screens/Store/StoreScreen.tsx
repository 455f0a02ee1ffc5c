/** The coin balance and the coin packs. */
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Fill,
  Icon,
  OfflineBanner,
  Page,
  Row,
  showToast,
  Text
} from '../../components';
import { useWallet } from '../../data/wallet';
import { useIsOnline } from '../../lib/connection';
import { describeFailure } from '../../lib/describeFailure';
import { purchaseService } from '../../lib/purchases';
import { buyCoins } from './buyCoins';

export function StoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { coins } = useWallet();
  const isOnline = useIsOnline();
  const products = useQuery({
    queryKey: ['products'],
    queryFn: () => purchaseService.getProducts()
  });
  const purchase = useMutation({
    mutationFn: buyCoins,
    onSuccess(status) {
      if (status === 'failed') showToast(t('wallet.failed'));
    },
    onError: (error) => showToast(describeFailure(error))
  });

  return (
    <Page>
      <OfflineBanner message={t('wallet.offline')} />
      <Card>
        <Text variant='section' tone='muted' isCentered>
          {t('wallet.balance')}
        </Text>
        <Text
          testID='store-balance'
          aria-live='polite'
          variant='hero'
          tone='coin'
          isCentered>
          {coins}
        </Text>
      </Card>
      <Banner message={t('wallet.noCharge')} />
      {products.data?.map((product) => (
        <Card key={product.id}>
          <Row>
            <Icon name='coin' tone='coin' isFilled />
            <Fill>
              <Text variant='title'>
                {t('wallet.coins', { count: product.coins })}
              </Text>
            </Fill>
            <Button
              testID={`buy-${product.id}`}
              isCompact
              label={t('wallet.get')}
              aria-label={t('wallet.getCoins', { count: product.coins })}
              isBusy={
                purchase.isPending && purchase.variables.id === product.id
              }
              disabled={!isOnline || purchase.isPending}
              onPress={() => purchase.mutate(product)}
            />
          </Row>
        </Card>
      ))}
    </Page>
  );
}
