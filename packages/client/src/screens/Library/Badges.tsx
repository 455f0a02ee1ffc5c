/** The labels on a cover: whether the pack is new, and where it stands with the player. */
import { isNewPack, packAccess } from 'logic';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Pack } from 'shared';

import { type Glyph, Icon, Row, Text } from '../../components';
import { hasUpdate, useDownload, useInstalledPacks } from '../../data/packs';
import { useWallet } from '../../data/wallet';
import { type Palette, PALETTES, RADIUS, SPACE } from '../../theme';

export interface Badge {
  label: string;
  /** For a screen reader, where the label leans on its icon. */
  spoken?: string;
  icon?: Glyph;
  ink?: keyof Palette;
  fill?: keyof Palette;
}

export function useBadges(pack: Pack): Badge[] {
  const { t } = useTranslation();
  const { unlockedPackIds } = useWallet();
  const installed = useInstalledPacks()?.get(pack.id);
  const percent = useDownload(pack.id)?.percent;
  const access = packAccess(pack, Boolean(installed), unlockedPackIds);

  function standing(): Badge {
    if (percent !== undefined) {
      const label = t('library.badges.percent', { percent });
      const spoken = t('library.download.progress', { percent });
      return { label, spoken, icon: 'download', fill: 'accent' };
    }
    if (hasUpdate(pack, installed)) {
      return { label: t('library.badges.update'), icon: 'download' };
    }
    if (access === 'locked') {
      const spoken = t('library.badges.locked', { count: pack.priceCoins });
      return { label: `${pack.priceCoins}`, spoken, icon: 'lock', ink: 'coin' };
    }
    const icon = access === 'downloaded' ? 'check' : undefined;
    return { label: t(`library.badges.${access}`), icon };
  }

  return isNewPack(pack, Date.now())
    ? [
        { label: t('library.badges.new'), ink: 'canvas', fill: 'text' },
        standing()
      ]
    : [standing()];
}

/** Most cards carry the same icon, which a refill then need not redraw. */
const BadgeIcon = memo(Icon);

/** Dark in both schemes, and opaque, since a cover can be any colour. */
export function Badges({ badges }: { badges: Badge[] }): ReactElement {
  const colors = PALETTES.dark;
  return (
    <View style={styles.strip}>
      {badges.map(
        ({ label, spoken, icon, ink = 'text', fill = 'canvas' }, at) => (
          <Row
            key={at}
            aria-label={spoken}
            style={[
              styles.badge,
              at === badges.length - 1 && styles.last,
              { backgroundColor: colors[fill] }
            ]}>
            {icon && <BadgeIcon name={icon} size={13} color={colors[ink]} />}
            <Text
              variant='caption'
              maxFontSizeMultiplier={1.4}
              style={{ color: colors[ink] }}>
              {label}
            </Text>
          </Row>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    padding: SPACE.sm
  },
  badge: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill
  },
  last: { marginLeft: 'auto' }
});
