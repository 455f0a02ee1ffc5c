/** Makes the archive that phones download. The same folder gives the same bytes. */
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { zipSync } from 'fflate';
import pLimit from 'p-limit';
import {
  type Manifest,
  MANIFEST_FILE,
  MANIFEST_VERSION,
  manifestSchema,
  MAX_UNPACKED_BYTES
} from 'shared';

import { type Clip, frameCount } from './audio/clip';
import { encodeFlac } from './audio/flac';
import { slugOf } from './fields';
import type { Findings } from './findings';
import { keyOfUse, sampleUse, type SampleUse } from './outline';
import type { PackJson } from './packJson';
import { convertSample, distinctUses } from './samples';

/** Zip stores local time, so a local date gives the same bytes in every zone. */
const FILE_DATE = new Date(2020, 0, 1);

type PresetJson = PackJson['presets'][number];

export interface Archive {
  zip: Uint8Array;
  manifest: Manifest;
  /** The first preset's sounds by archive file name, for the preview. */
  firstPresetClips: Map<string, Clip>;
}

const inOrder = <T extends { index: number }>(items: T[]): T[] =>
  items.toSorted((a, b) => a.index - b.index);

const usesOf = ({ scenes, bpm }: PresetJson): SampleUse[] =>
  inOrder(scenes).flatMap(({ pads }) =>
    inOrder(pads).map((pad) => sampleUse(pad, bpm))
  );

/** Plain ASCII, which every phone's file system and unzipper takes. */
function archiveName(file: string, taken: string[]): string {
  const stem = slugOf(path.win32.parse(file).name) ?? 'sample';
  let name = `${stem}.flac`;
  for (let n = 2; taken.includes(name); n++) name = `${stem}-${n}.flac`;
  return name;
}

function archivedPresets(pack: PackJson, names: Map<string, string>): object[] {
  return pack.presets.map((preset) => ({
    ...preset,
    packId: pack.id,
    sourceType: pack.sourceType,
    scenes: inOrder(preset.scenes).map(({ index, pads }) => ({
      index,
      pads: inOrder(pads).map((pad) => ({
        ...pad,
        sampleFile: names.get(keyOfUse(sampleUse(pad, preset.bpm)))
      }))
    }))
  }));
}

export async function buildArchive(
  pack: PackJson,
  findings: Findings
): Promise<Archive> {
  const uses = distinctUses(pack.presets.flatMap(usesOf));
  const firstUses = distinctUses(usesOf(pack.presets[0]!));
  const names = new Map<string, string>();
  const firstPresetClips = new Map<string, Clip>();
  const inTurn = pLimit(availableParallelism());
  let done = 0;
  const converting = [...uses].map(([key, use]) => {
    const name = archiveName(use.file, [...names.values()]);
    names.set(key, name);
    return inTurn(async () => {
      const { clip, loop } = await convertSample(use, findings);
      const flac = await encodeFlac(clip);
      const channels = clip.channels.length;
      const info = { frames: frameCount(clip), channels, beats: loop?.beats };
      if (firstUses.has(key)) firstPresetClips.set(name, clip);
      findings.options.onProgress?.('Converting', ++done, uses.size);
      return { name, flac, info };
    });
  });
  const files: Record<string, Uint8Array> = {};
  const samples: Record<string, object> = {};
  for (const { name, flac, info } of await Promise.all(converting)) {
    files[name] = flac;
    samples[name] = info;
  }
  const manifest = manifestSchema.parse({
    formatVersion: MANIFEST_VERSION,
    packId: pack.id,
    presets: archivedPresets(pack, names),
    samples
  });
  const zip = zipSync(
    { [MANIFEST_FILE]: Buffer.from(JSON.stringify(manifest)), ...files },
    { level: 0, mtime: FILE_DATE }
  );
  if (zip.length > MAX_UNPACKED_BYTES) {
    findings.problem(
      `The pack comes to ${Math.ceil(zip.length / 1e6)} MB. The limit is ${MAX_UNPACKED_BYTES / 1e6} MB: split it in two.`
    );
  }
  return findings.settle({ zip, manifest, firstPresetClips });
}
