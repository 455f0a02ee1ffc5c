/** A downloaded preset, in the form that the engine opens. */
import { type Manifest, MANIFEST_FILE, manifestSchema } from 'shared';

import type { PresetSource } from '../../audio';
import { files } from '../files';
import type { Edition } from './folders';
import { findFolder } from './installed';

export interface LoadedPreset extends PresetSource {
  edition: Edition;
}

/** The pack is not on the disk, is damaged, or lacks the preset: download it. */
export class PackMissingError extends Error {
  constructor(packId: string, cause?: unknown) {
    super(`The pack "${packId}" needs to be downloaded`, { cause });
    this.name = 'PackMissingError';
  }
}

async function readManifest(folder: string): Promise<Manifest> {
  const text = await files.readText(`${folder}/${MANIFEST_FILE}`);
  return manifestSchema.parse(JSON.parse(text));
}

/** From the downloaded edition, or from a held one if its hash is given. */
export async function loadPreset(
  packId: string,
  presetId: string,
  archiveSha256?: string
): Promise<LoadedPreset> {
  const folder = await findFolder(packId, archiveSha256);
  if (!folder) throw new PackMissingError(packId);
  const { presets, samples } = await readManifest(folder.path).catch(
    (error: unknown) => {
      throw new PackMissingError(packId, error);
    }
  );
  const preset = presets.find(({ id }) => id === presetId);
  if (!preset) throw new PackMissingError(packId);
  return {
    preset,
    samples,
    edition: { packId, archiveSha256: folder.archiveSha256 },
    readSample: async (file) =>
      (await files.read(`${folder.path}/${file}`)).buffer
  };
}
