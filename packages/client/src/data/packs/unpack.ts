/** Unpacks a downloaded archive, and proves that every pad of it will play. */
import pLimit from 'p-limit';
import {
  type Manifest,
  MANIFEST_FILE,
  MANIFEST_VERSION,
  manifestSchema,
  MAX_UNPACKED_BYTES,
  type Pack
} from 'shared';
import { z } from 'zod';

import { sound } from '../../audio';
import { type ArchiveEntry, files } from '../files';
import { DownloadFault } from './DownloadFault';

const MAX_ENTRIES = 1000;
/** Decoding runs on other threads, and each sample is held whole meanwhile. */
const DECODED_AT_ONCE = 4;
const BARE_FILE_NAME = /^[\w-]+\.\w+$/;

const laterFormatSchema = z.object({
  formatVersion: z.int().gt(MANIFEST_VERSION)
});

function demand(isSound: boolean, otherwise: string): void {
  if (!isSound) throw new DownloadFault('damaged', otherwise);
}

/** The unzipper has no limit of its own, so this comes before it. */
function checkEntries(entries: ArchiveEntry[]): void {
  const bytes = entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  if (bytes > MAX_UNPACKED_BYTES || entries.length > MAX_ENTRIES) {
    const detail = `It unpacks to ${bytes} bytes in ${entries.length} files`;
    throw new DownloadFault('tooLarge', detail);
  }
  for (const { path } of entries) {
    demand(BARE_FILE_NAME.test(path), `${path} is not a bare file name`);
  }
}

function parseManifest(text: string, pack: Pack): Manifest {
  const json: unknown = JSON.parse(text);
  if (laterFormatSchema.safeParse(json).success) {
    throw new DownloadFault('tooNew', 'Its manifest has a later format');
  }
  const manifest = manifestSchema.parse(json);
  const ids = manifest.presets.map(({ id }) => id);
  demand(
    manifest.packId === pack.id &&
      pack.presetIds.every((id) => ids.includes(id)),
    'Its manifest is not that of the listed pack'
  );
  return manifest;
}

async function checkSamples(
  folder: string,
  samples: Manifest['samples'],
  signal: AbortSignal
): Promise<void> {
  const limit = pLimit(DECODED_AT_ONCE);
  const checks = Object.entries(samples).map(([file, { frames, channels }]) =>
    limit(async () => {
      if (signal.aborted) return;
      const { buffer } = await files.read(`${folder}/${file}`);
      const decoded = await sound.measureSample(buffer);
      demand(
        decoded.frames === frames && decoded.channels === channels,
        `${file} does not decode to its stated length`
      );
    })
  );
  await Promise.all(checks).finally(limit.clearQueue);
}

/** Stops early, without an error, once the signal aborts. */
export async function unpack(
  pack: Pack,
  archive: string,
  folder: string,
  signal: AbortSignal
): Promise<void> {
  demand((await files.size(archive)) === pack.sizeBytes, 'Its size is wrong');
  const sha256 = await files.sha256(archive);
  demand(sha256 === pack.archiveSha256, 'Its hash is wrong');
  const entries = await files.listArchive(archive);
  checkEntries(entries);
  await files.unzip(archive, folder);
  for (const { path, sizeBytes } of entries) {
    const size = await files.size(`${folder}/${path}`);
    demand(size === sizeBytes, `${path} is not of its declared size`);
  }
  const text = await files.readText(`${folder}/${MANIFEST_FILE}`);
  const { samples } = parseManifest(text, pack);
  await checkSamples(folder, samples, signal);
}
