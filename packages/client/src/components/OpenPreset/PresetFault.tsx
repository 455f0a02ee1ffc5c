/** Why a preset did not open, and what mends it. */
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { downloadPack, useDownload, usePack } from '../../data/packs';
import { EmptyState } from '../EmptyState';
import type { Fault } from './useOpenPreset';

export interface PresetFaultProps {
  packId: string;
  fault: Fault;
  onRetry: () => void;
}

export function PresetFault({
  packId,
  fault,
  onRetry
}: PresetFaultProps): ReactElement {
  const { t } = useTranslation();
  const { pack, installed } = usePack(packId);
  const download = useDownload(packId);
  const [faultyCopy] = useState(installed);

  useEffect(() => {
    if (installed && installed !== faultyCopy) onRetry();
  }, [installed, faultyCopy, onRetry]);

  const retry = { label: t('common.retry'), onPress: onRetry };
  if (fault.kind === 'failed') {
    return (
      <EmptyState
        icon='alert'
        title={t('pads.open.failed')}
        hint={fault.message}
        action={retry}
      />
    );
  }
  const isDamaged = fault.kind === 'damaged';
  return (
    <EmptyState
      icon={isDamaged ? 'alert' : 'download'}
      title={
        isDamaged
          ? t('pads.open.damaged', { name: fault.padName })
          : t('pads.open.missing')
      }
      hint={t(isDamaged ? 'pads.open.damagedHint' : 'pads.open.missingHint')}
      action={
        pack
          ? {
              testID: 'preset-download',
              label: t(
                installed ? 'pads.open.downloadAgain' : 'pads.open.download'
              ),
              isBusy: download !== undefined,
              onPress: () => void downloadPack(pack)
            }
          : retry
      }
    />
  );
}
