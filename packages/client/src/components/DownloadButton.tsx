/**
 * Download, which turns into its own progress bar. Cancel is kept off the
 * button's place, where the second tap of a double tap would land on it.
 */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Pack } from 'shared';

import {
  cancelDownload,
  downloadPack,
  formatSize,
  useDownload
} from '../data/packs';
import { useIsOnline } from '../lib/connection';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Fill, Row } from './Row';
import { Text } from './Text';

export interface DownloadButtonProps {
  pack: Pack;
  /** A downloaded pack's new edition. */
  isUpdate?: boolean;
  testID?: string;
}

export function DownloadButton({
  pack,
  isUpdate = false,
  testID = isUpdate ? 'pack-update' : 'pack-download'
}: DownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const percent = useDownload(pack.id)?.percent;
  if (percent === undefined) {
    return (
      <Button
        testID={testID}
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
      <ProgressBar
        testID='pack-progress'
        percent={percent}
        label={t(
          `library.download.${percent < 100 ? 'progress' : 'checking'}`,
          { percent }
        )}
      />
    </View>
  );
}
