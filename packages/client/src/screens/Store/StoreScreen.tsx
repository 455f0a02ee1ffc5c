/** The coin balance, the coin packs, remove ads and restore. */
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../auth';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Loading,
  OfflineBanner,
  Page,
  Text
} from '../../components';
import { useWallet } from '../../data/wallet';
import { syncWalletSoon } from '../../data/wallet/schedule';
import { useIsOnline } from '../../lib/connection';
import { purchaseService } from '../../lib/purchases';
import { restorePurchases, RESTORING, useCheckout } from './checkout';
import { ProductCard } from './ProductCard';

export function StoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { coins } = useWallet();
  const pending = useCheckout();
  const disabled = !useIsOnline() || pending !== null;
  const products = useQuery({
    queryKey: ['products'],
    queryFn: () => purchaseService.getProducts()
  });
  useEffect(syncWalletSoon, []);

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
        <Button
          testID='store-open-arcade'
          kind='link'
          icon='arcade'
          isCompact
          label={t('wallet.earn')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Arcade' }, { pop: true })
          }
        />
      </Card>
      <Banner message={t('wallet.noCharge')} />
      {products.isPending && <Loading />}
      {products.isLoadingError && (
        <EmptyState
          icon='alert'
          title={t('wallet.noProducts')}
          action={{
            label: t('common.retry'),
            onPress: () => void products.refetch()
          }}
        />
      )}
      {products.data?.map((product) => (
        <ProductCard key={product.id} product={product} disabled={disabled} />
      ))}
      <Button
        testID='restore-purchases'
        kind='secondary'
        label={t('wallet.restore')}
        isBusy={pending === RESTORING}
        disabled={disabled}
        onPress={() => void restorePurchases()}
      />
      <Text variant='secondary' tone='muted' isCentered>
        {t(account ? 'wallet.restoreHint' : 'wallet.restoreHintGuest')}
      </Text>
    </Page>
  );
}
