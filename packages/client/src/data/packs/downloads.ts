/** The downloads under way. They belong to no screen, so they go on while one browses. */
import { MAX_UNPACKED_BYTES, type Pack } from 'shared';
import { create } from 'zustand';

import { showToast } from '../../components';
import { t } from '../../i18n';
import { reportError } from '../../lib/crashReports';
import { describeFailure } from '../../lib/describeFailure';
import { keepAwake } from '../../lib/keepAwake';
import { latestListing, refreshCatalogue } from './catalogue';
import { DownloadFault } from './DownloadFault';
import { install, roomNeededBytes } from './install';
import { scanDisk } from './installed';
import { formatSize } from './size';

export interface Download {
  /** Whole, 0 to 100. At 100 the archive has arrived and is being checked. */
  percent: number;
  controller: AbortController;
}

const useDownloads = create<Record<string, Download | undefined>>(() => ({}));

/** Prefixed, since "constructor" is a valid pack id. */
const keyOf = (packId: string): string => `pack:${packId}`;
const downloadOf = (packId: string): Download | undefined =>
  useDownloads.getState()[keyOf(packId)];

function show(packId: string, download: Download | undefined): void {
  useDownloads.setState({ [keyOf(packId)]: download });
}

export function useDownload(packId: string): Download | undefined {
  return useDownloads((downloads) => downloads[keyOf(packId)]);
}

function describeFault(error: unknown, pack: Pack): string {
  if (!(error instanceof DownloadFault)) return describeFailure(error);
  if (error.kind === 'damaged') reportError(error);
  return t(`library.faults.${error.kind}`, {
    name: pack.name,
    needed: formatSize(roomNeededBytes(pack)),
    limit: formatSize(MAX_UNPACKED_BYTES)
  });
}

function offerRetry(message: string, packs: Pack[]): void {
  // Asking now also finds out whether the backend has gone.
  const refreshed = refreshCatalogue();
  async function retry(): Promise<void> {
    await refreshed;
    await Promise.all(packs.map(latestListing).map(downloadPack));
  }
  showToast(message, { label: t('common.retry'), onPress: () => void retry() });
}

/** Runs once at start-up: finds the downloaded packs, and those that were cut short. */
export async function scanPacks(): Promise<void> {
  const packs = await scanDisk();
  if (packs.length === 0) return;
  const name = packs.map((pack) => pack.name).join(', ');
  offerRetry(t('library.faults.interrupted', { name }), packs);
}

/**
 * Downloads a pack, or downloads it again: the earlier copy stays until the new
 * one is proven. A failure shows its own toast, with Retry. While that pack is
 * on its way, this does nothing.
 */
export async function downloadPack(pack: Pack): Promise<void> {
  if (downloadOf(pack.id)) return;
  const controller = new AbortController();
  const { signal } = controller;
  show(pack.id, { percent: 0, controller });
  // A phone that locks itself suspends the app, and the download with it.
  const letSleep = keepAwake();
  try {
    await install(pack, {
      signal,
      onProgress(receivedBytes) {
        const percent = Math.floor((100 * receivedBytes) / pack.sizeBytes);
        if (signal.aborted || percent === downloadOf(pack.id)?.percent) return;
        show(pack.id, { percent, controller });
      }
    });
  } catch (error) {
    if (signal.aborted) return;
    offerRetry(describeFault(error, pack), [pack]);
  } finally {
    letSleep();
    if (!signal.aborted) show(pack.id, undefined);
  }
}

export function cancelDownload(packId: string): void {
  downloadOf(packId)?.controller.abort();
  show(packId, undefined);
}
