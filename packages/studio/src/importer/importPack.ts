/** Turns a pack folder into what the catalogue stores. It writes nothing. */
import type { PackBundle } from 'shared';

import { drawCover } from '../covers';
import { buildArchive } from './archive';
import { encodeMp3 } from './audio/mp3';
import { Findings, type ImportOptions } from './findings';
import { requireFolder } from './folder';
import { JsonFile } from './jsonFile';
import { coverJpeg, readCover, readPreview } from './media';
import { outlinePresets } from './outline';
import { PACK_FIELDS, PACK_JSON_FILE, packJsonSchema } from './packJson';
import { mixPreview } from './previewMix';
import { checkSamples } from './samples';

/** Throws a `FolderError` that lists every problem. */
export async function importPack(
  folder: string,
  options: ImportOptions = {}
): Promise<PackBundle> {
  await requireFolder(folder);
  const findings = new Findings(folder, options);
  const json = await JsonFile.read(PACK_JSON_FILE, PACK_FIELDS, findings);
  const checked = json.check(packJsonSchema);
  await checkSamples(outlinePresets(json), json, findings);
  const cover = await readCover(findings);
  const preview = await readPreview(findings);
  const pack = findings.settle(checked);

  const { zip, manifest, firstPresetClips } = await buildArchive(
    pack,
    findings
  );
  const { presets, ...fields } = pack;
  return {
    listing: {
      ...fields,
      presetIds: presets.map((preset) => preset.id),
      presetNames: presets.map((preset) => preset.name)
    },
    archiveZip: zip,
    coverJpeg: cover ?? (await coverJpeg(await drawCover(pack.id))),
    previewMp3:
      preview ??
      (await encodeMp3(mixPreview(manifest.presets[0]!, firstPresetClips)))
  };
}
