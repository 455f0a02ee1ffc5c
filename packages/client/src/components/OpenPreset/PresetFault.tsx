/** Why a preset did not open, and what mends it. */
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePack } from '../../data/packs';
import { OfflineBanner } from '../Banner';
import { DownloadButton } from '../DownloadButton';
import { EmptyState } from '../EmptyState';
import { Page } from '../Page';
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
  const missing = pack
    ? t('pads.open.missingNamed', { name: pack.name })
    : t('pads.open.missing');
  return (
    <Page>
      <EmptyState
        icon={isDamaged ? 'alert' : 'download'}
        title={
          isDamaged ? t('pads.open.damaged', { name: fault.padName }) : missing
        }
        hint={t(isDamaged ? 'pads.open.damagedHint' : 'pads.open.missingHint')}
        action={pack ? undefined : retry}
      />
      <OfflineBanner message={t('library.download.offline')} />
      {pack && <DownloadButton testID='preset-download' pack={pack} />}
    </Page>
  );
}
