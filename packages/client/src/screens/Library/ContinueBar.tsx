/** One tap back to the pads. The pack last played may lie far down the grid. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Pack } from 'shared';

import { Fill, Icon, Tappable, Text } from '../../components';
import { Cover } from '../../components/Cover';
import { useInstalledPacks, useUsedPresetIds } from '../../data/packs';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { usePresets } from '../PackDetail/usePresets';

const COVER_SIZE = 36;

function Bar({ pack }: { pack: Pack }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { lastUsedId, open } = usePresets(pack);
  if (lastUsedId === undefined) return null;
  const name = pack.presetNames[pack.presetIds.indexOf(lastUsedId)];
  return (
    <Tappable
      testID='library-continue'
      onPress={() => open(lastUsedId)}
      style={[styles.bar, { backgroundColor: colors.wash }]}>
      <Cover pack={pack} style={styles.cover} />
      <Fill>
        <Text variant='strong' numberOfLines={1}>
          {t('library.continue', { name })}
        </Text>
      </Fill>
      <Icon name='forward' size={20} tone='link' />
    </Tappable>
  );
}

export function ContinueBar(): ReactNode {
  const installed = [...(useInstalledPacks()?.values() ?? [])];
  const [last] = useUsedPresetIds().flatMap((id) =>
    installed.filter(({ pack }) => pack.presetIds.includes(id))
  );
  return last && <Bar pack={last.pack} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs
  },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADIUS.small }
});
