/**
 * From a listing to a pack on the disk. All happens in a staging folder, and the
 * last step is a rename, so a failure never touches an earlier copy.
 */
import uuid from 'react-native-uuid';
import { MAX_UNPACKED_BYTES, type Pack } from 'shared';

import { reportError } from '../../lib/crashReports';
import { files, type Transfer } from '../files';
import { DownloadFault, failAs } from './DownloadFault';
import { fetchFile } from './fetchFile';
import { COVER_FILE, moveIntoPlace, writeListing } from './folders';
import { changePacks, STAGING_FOLDER } from './installed';
import { unpack } from './unpack';

const MAX_COVER_BYTES = 5_000_000;
/** With less than this free, any failure is put down to the disk. */
const SPARE_BYTES = 1_000_000;

/** The archive and its contents lie side by side for a moment. */
export function roomNeededBytes(pack: Pack): number {
  return 2 * pack.sizeBytes + SPARE_BYTES;
}

async function demandRoom(bytes: number): Promise<void> {
  if ((await files.freeBytes()) < bytes) {
    throw new DownloadFault('noRoom', `It needs ${bytes} free bytes`);
  }
}

/** A browser overstates its free space, but names this failure. */
function isOverQuota(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return error.name === 'QuotaExceededError' || isOverQuota(error.cause);
}

async function stage(
  pack: Pack,
  staging: string,
  { signal, onProgress }: Transfer
): Promise<void> {
  const archive = `${staging}/archive.zip`;
  const folder = `${staging}/pack`;
  // Tells the next start what was on its way, should the app be killed.
  await writeListing(staging, pack);
  // A pack whose cover the backend has lost still plays.
  await fetchFile(pack.coverUrl, `${folder}/${COVER_FILE}`, MAX_COVER_BYTES, {
    signal,
    onProgress: () => undefined
  });
  const transfer = { signal, onProgress };
  if (!(await fetchFile(pack.archiveUrl, archive, pack.sizeBytes, transfer))) {
    throw new DownloadFault('unavailable', `${pack.archiveUrl} was refused`);
  }
  onProgress(pack.sizeBytes);
  await unpack(pack, archive, folder, signal).catch(
    failAs('damaged', 'It cannot be unpacked')
  );
  await changePacks(async () => {
    if (!signal.aborted) await moveIntoPlace(folder, pack);
  });
}

/** Rejects with a `DownloadFault`. Once the signal aborts, it installs nothing. */
export async function install(pack: Pack, transfer: Transfer): Promise<void> {
  if (pack.sizeBytes > MAX_UNPACKED_BYTES) {
    throw new DownloadFault('tooLarge', `It has ${pack.sizeBytes} bytes`);
  }
  // Waits for the start-up's clearing of the staging folder.
  await changePacks(() => demandRoom(roomNeededBytes(pack)));
  const staging = `${STAGING_FOLDER}/${uuid.v4()}`;
  try {
    await stage(pack, staging, transfer);
  } catch (error) {
    if (isOverQuota(error)) throw new DownloadFault('noRoom', 'Over quota');
    // The native modules report a full disk as all sorts of things.
    await demandRoom(Math.max(SPARE_BYTES, pack.sizeBytes));
    throw error;
  } finally {
    await files.remove(staging).catch(reportError);
  }
}
