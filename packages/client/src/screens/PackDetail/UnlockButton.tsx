/** Unlock for coins. Above the balance it is disabled, with the way to the Store. */
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Pack } from 'shared';

import { Button, Row, showToast, Text } from '../../components';
import { refreshCatalogue } from '../../data/packs/catalogue';
import { unlockPack, useWallet } from '../../data/wallet';
import { ApiFailure } from '../../lib/api';
import { describeFailure } from '../../lib/describeFailure';

export function UnlockButton({ pack }: { pack: Pack }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missingCoins = pack.priceCoins - useWallet().coins;
  const unlock = useMutation({
    mutationFn: () => unlockPack(pack),
    onSuccess(isUnlocked) {
      if (!isUnlocked) showToast(t('wallet.tooFewCoins'));
    },
    onError(error) {
      const code = error instanceof ApiFailure && error.code;
      const isOutdated = code === 'price_changed' || code === 'not_found';
      showToast(isOutdated ? t('wallet.offerChanged') : describeFailure(error));
    },
    // The backend goes by today's price, which may not be the one on show.
    onSettled: () => void refreshCatalogue()
  });

  return (
    <View>
      {missingCoins > 0 && (
        <Row style={styles.shortfall}>
          <Text variant='secondary' tone='muted'>
            {t('library.detail.short', { count: missingCoins })}
          </Text>
          <Button
            testID='pack-store-link'
            role='link'
            kind='link'
            isCompact
            label={t('library.detail.store')}
            onPress={() => navigation.navigate('Store')}
          />
        </Row>
      )}
      <Button
        testID='pack-unlock'
        icon='lock'
        label={t('library.detail.unlock', { count: pack.priceCoins })}
        disabled={missingCoins > 0}
        isBusy={unlock.isPending}
        onPress={() => unlock.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortfall: { flexWrap: 'wrap', justifyContent: 'space-between', gap: 0 }
});
