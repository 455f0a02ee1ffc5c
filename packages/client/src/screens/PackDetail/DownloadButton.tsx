/**
 * Download, which turns into its own progress bar. Cancel is kept off the
 * button's place, where the second tap of a double tap would land on it.
 */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import type { Pack } from 'shared';

import { Button, Fill, Row, Text } from '../../components';
import {
  cancelDownload,
  downloadPack,
  formatSize,
  useDownload
} from '../../data/packs';
import { useIsOnline } from '../../lib/connection';
import { RADIUS, useTheme } from '../../theme';

const BAR_HEIGHT = 50;

export interface DownloadButtonProps {
  pack: Pack;
  /** A downloaded pack's new edition. */
  isUpdate?: boolean;
}

function Progress({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(
    `library.download.${percent < 100 ? 'progress' : 'checking'}`,
    {
      percent
    }
  );
  return (
    <View
      accessible
      testID='pack-progress'
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <Bar
        progress={percent / 100}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={RADIUS.card}
        borderColor={colors.link}
        color={colors.wash}
        unfilledColor={colors.card}
        animationType='timing'
        animationConfig={{ duration: 100 }}
      />
      <View style={[StyleSheet.absoluteFill, styles.label]}>
        <Text variant='figure' numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function DownloadButton({
  pack,
  isUpdate = false
}: DownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const percent = useDownload(pack.id)?.percent;
  if (percent === undefined) {
    return (
      <Button
        testID={isUpdate ? 'pack-update' : 'pack-download'}
        kind={isUpdate ? 'secondary' : 'primary'}
        icon='download'
        label={t(`library.download.${isUpdate ? 'update' : 'start'}`)}
        disabled={!isOnline}
        onPress={() => void downloadPack(pack)}
      />
    );
  }
  return (
    <View>
      <Row>
        <Fill>
          <Text variant='secondary' tone='muted'>
            {t('library.download.received', {
              received: formatSize((pack.sizeBytes * percent) / 100),
              size: formatSize(pack.sizeBytes)
            })}
          </Text>
        </Fill>
        <Button
          testID='pack-cancel'
          kind='link'
          isCompact
          label={t('common.cancel')}
          onPress={() => cancelDownload(pack.id)}
        />
      </Row>
      <Progress percent={percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'center' }
});
