/** What can be done with a downloaded pack besides playing it: update and remove. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pack } from 'shared';

import { ask, Button, Card, showToast, Text } from '../../components';
import { DownloadButton } from '../../components/DownloadButton';
import {
  cancelDownload,
  formatSize,
  hasUpdate,
  type InstalledPack,
  removePack,
  useDownload
} from '../../data/packs';
import { describeFailure } from '../../lib/describeFailure';

export interface UpkeepProps {
  pack: Pack;
  installed: InstalledPack;
}

export function Upkeep({ pack, installed }: UpkeepProps): ReactElement {
  const { t } = useTranslation();
  const isDownloading = useDownload(pack.id) !== undefined;
  const isOutdated = hasUpdate(pack, installed);

  async function remove(): Promise<void> {
    const isListed = pack !== installed.pack;
    const answer = await ask({
      title: t('library.detail.removeTitle', { name: pack.name }),
      message: t(
        `library.detail.${isListed ? 'removeMessage' : 'removeUnlisted'}`,
        {
          size: formatSize(installed.pack.sizeBytes)
        }
      ),
      answers: [
        { id: 'remove', label: t('library.detail.remove'), kind: 'danger' }
      ]
    });
    if (!answer) return;
    cancelDownload(pack.id);
    await removePack(pack.id);
  }

  return (
    <>
      {(isOutdated || isDownloading) && (
        <Card>
          {isOutdated && <Text>{t('library.detail.updateHint')}</Text>}
          <DownloadButton pack={pack} isUpdate />
        </Card>
      )}
      <Button
        testID='pack-remove'
        kind='danger'
        icon='trash'
        isCompact
        label={t('library.detail.remove')}
        onPress={() => {
          remove().catch((error: unknown) => showToast(describeFailure(error)));
        }}
      />
    </>
  );
}
