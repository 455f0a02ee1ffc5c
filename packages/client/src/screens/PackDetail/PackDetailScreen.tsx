/** One pack, with its one next step always under the thumb: Unlock, Download or Open. */
import { packAccess } from 'logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Pack } from 'shared';

import {
  Button,
  EmptyState,
  Fill,
  Loading,
  OfflineBanner,
  Page,
  Text
} from '../../components';
import { Cover } from '../../components/Cover';
import { DownloadButton } from '../../components/DownloadButton';
import { formatSize, type InstalledPack, usePack } from '../../data/packs';
import { useWallet } from '../../data/wallet';
import type { ScreenProps } from '../../navigation/routes';
import { RADIUS, READING_WIDTH, SPACE, useTheme } from '../../theme';
import { Badges, useBadges } from '../Library/Badges';
import { usePreviewsEndOnLeaving } from '../Library/preview';
import { PreviewButton } from '../Library/PreviewButton';
import { PresetList } from './PresetList';
import { UnlockButton } from './UnlockButton';
import { Upkeep } from './Upkeep';
import { usePresets } from './usePresets';

const COLUMN_WIDTH = 260;

function Summary({ pack }: { pack: Pack }): ReactElement {
  const { t } = useTranslation();
  const facts = [
    t(`library.genres.${pack.genre}`),
    t('library.tempo', { bpm: pack.bpm }),
    formatSize(pack.sizeBytes)
  ];
  return (
    <View style={styles.summary}>
      <Cover pack={pack} style={[styles.column, styles.cover]}>
        <Badges badges={useBadges(pack)} />
        <PreviewButton
          pack={pack}
          testID='pack-preview'
          style={styles.preview}
        />
      </Cover>
      <View style={[styles.column, styles.words]}>
        <Text role='heading' variant='page'>
          {pack.name}
        </Text>
        <Text variant='strong' tone='muted'>
          {facts.join(' · ')}
        </Text>
        <Text style={styles.description}>{pack.description}</Text>
      </View>
    </View>
  );
}

function NextStep({
  pack,
  installed
}: {
  pack: Pack;
  installed?: InstalledPack;
}): ReactElement {
  const { t } = useTranslation();
  const { unlockedPackIds } = useWallet();
  const { playableIds, open } = usePresets(installed?.pack ?? pack);
  const access = packAccess(pack, Boolean(installed), unlockedPackIds);
  if (access === 'locked') return <UnlockButton pack={pack} />;
  if (access !== 'downloaded') return <DownloadButton pack={pack} />;
  const [presetId] = playableIds;
  return (
    <Button
      testID='pack-open'
      label={t('library.detail.open')}
      disabled={!presetId}
      onPress={() => presetId && open(presetId)}
    />
  );
}

export function PackDetailScreen({
  route,
  navigation
}: ScreenProps<'PackDetail'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { pack, installed, isLoading } = usePack(route.params.packId);
  usePreviewsEndOnLeaving();

  if (isLoading) return <Loading />;
  if (!pack) {
    return (
      <EmptyState
        icon='library'
        title={t('library.detail.missing')}
        hint={t('library.detail.missingHint')}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <Fill testID='pack-detail'>
      <Page>
        {!installed && <OfflineBanner message={t('library.detail.offline')} />}
        <Summary pack={pack} />
        <PresetList
          pack={installed?.pack ?? pack}
          isDownloaded={Boolean(installed)}
        />
        {installed && <Upkeep pack={pack} installed={installed} />}
      </Page>
      <View style={[styles.dock, { borderColor: colors.border }]}>
        <View style={[styles.step, { marginBottom: bottom }]}>
          <NextStep pack={pack} installed={installed} />
        </View>
      </View>
    </Fill>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: COLUMN_WIDTH },
  cover: { aspectRatio: 1.25, borderRadius: RADIUS.panel },
  preview: { right: SPACE.md, bottom: SPACE.md, width: 56, height: 56 },
  words: { justifyContent: 'center', gap: SPACE.xs },
  description: { marginTop: SPACE.sm },
  dock: { alignItems: 'center', borderTopWidth: 1 },
  step: {
    width: '100%',
    maxWidth: READING_WIDTH,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md
  }
});
