/** The only ad: our own promotion of a pack. It belongs in lists, never where one plays. */
import { useNavigation } from '@react-navigation/native';
import { promotedPack } from 'logic';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Pack } from 'shared';

import { useCatalogue, useInstalledPacks } from '../data/packs';
import { useWallet } from '../data/wallet';
import { useIsOnline } from '../lib/connection';
import { RADIUS, SPACE } from '../theme';
import { Card } from './Card';
import { Cover } from './Cover';
import { Fill } from './Row';
import { Text } from './Text';

const COVER_SIZE = 64;

/**
 * None once ads are removed, or offline. Call it in the list and not in a row,
 * where scrolling would refresh the catalogue.
 */
export function usePromotedPack(): Pack | undefined {
  const listed = useCatalogue().data;
  const installed = useInstalledPacks();
  const wallet = useWallet();
  const isOnline = useIsOnline();
  return useMemo(
    () =>
      isOnline && listed && installed
        ? promotedPack(listed, installed, wallet, Date.now())
        : undefined,
    [isOnline, listed, installed, wallet]
  );
}

export const AdSlot = memo(function AdSlot({
  pack
}: {
  pack: Pack;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('wallet.ad');
  const offer = [
    t(`library.genres.${pack.genre}`),
    t('wallet.coins', { count: pack.priceCoins })
  ].join(' · ');
  return (
    <Card
      testID='ad-slot'
      aria-label={[label, pack.name, offer].join(', ')}
      onPress={() => navigation.navigate('PackDetail', { packId: pack.id })}
      style={styles.card}>
      <Cover pack={pack} style={styles.cover} />
      <Fill style={styles.words}>
        <Text variant='section' tone='muted'>
          {label}
        </Text>
        <Text variant='title' numberOfLines={1}>
          {pack.name}
        </Text>
        <Text variant='secondary' tone='muted'>
          {offer}
        </Text>
      </Fill>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md
  },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADIUS.small },
  words: { gap: 2 }
});
