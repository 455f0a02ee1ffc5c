/**
 * Whatever can be made out of a pack's presets, even when `pack.json` has
 * faults, so that its layout and its sounds are checked in the same run.
 */
import { MAX_PRESETS_PER_PACK, PADS_PER_SCENE } from 'shared';
import { z } from 'zod';

import type { FieldPath, JsonFile } from './jsonFile';
import { padJsonSchema, presetJsonSchema, sceneJsonSchema } from './packJson';

const ifValid = <T>(schema: z.ZodType<T>): z.ZodType<T | undefined> =>
  schema.optional().catch(undefined);

const padOutline = z.object({
  index: ifValid(padJsonSchema.shape.index),
  sampleFile: ifValid(padJsonSchema.shape.sampleFile),
  mode: ifValid(padJsonSchema.shape.mode)
});
const sceneOutline = z.object({
  index: ifValid(sceneJsonSchema.shape.index),
  pads: ifValid(z.array(ifValid(padOutline)))
});
const presetOutline = z.object({
  id: ifValid(presetJsonSchema.shape.id),
  bpm: ifValid(presetJsonSchema.shape.bpm),
  scenes: ifValid(z.array(ifValid(sceneOutline)))
});
const packOutline = ifValid(
  z.object({ presets: z.array(ifValid(presetOutline)) })
);

/** One file used one way. A loop is fitted to each tempo that it serves. */
export interface SampleUse {
  file: string;
  loopBpm?: number;
}

export interface PresetOutline {
  path: FieldPath;
  uses: SampleUse[];
}

export function sampleUse(
  { sampleFile, mode }: { sampleFile: string; mode?: string },
  bpm?: number
): SampleUse {
  return { file: sampleFile, loopBpm: mode === 'loop' ? bpm : undefined };
}

export function keyOfUse({ file, loopBpm }: SampleUse): string {
  return `${loopBpm ?? 'once'}:${file}`;
}

function checkIndexes(
  json: JsonFile,
  path: FieldPath,
  items: ({ index?: number } | undefined)[] | undefined,
  count: number
): void {
  if (!items) return;
  const indexes = items.map((item) => item?.index);
  indexes.forEach((index, at) => {
    if (index === undefined || indexes.indexOf(index) === at) return;
    json.problemAt([...path, at, 'index'], `${index} is used twice`);
  });
  const missing = [...Array(count).keys()].filter((n) => !indexes.includes(n));
  if (missing.length === 0) return;
  json.problemAt(
    path,
    `Needs every index from 0 to ${count - 1}, and lacks ${missing.join(', ')}`
  );
}

/** Records repeated ids and missing scenes or pads, and lists each preset's sounds. */
export function outlinePresets(json: JsonFile): PresetOutline[] {
  const presets = packOutline.parse(json.value)?.presets ?? [];
  return presets.slice(0, MAX_PRESETS_PER_PACK).map((preset, at) => {
    const path = ['presets', at];
    const { id, bpm, scenes } = preset ?? {};
    if (id && presets.findIndex((other) => other?.id === id) < at) {
      json.problemAt([...path, 'id'], `"${id}" is used twice`);
    }
    checkIndexes(json, [...path, 'scenes'], scenes, 2);
    const pads = (scenes ?? []).flatMap((scene, sceneAt) => {
      const padsPath = [...path, 'scenes', sceneAt, 'pads'];
      checkIndexes(json, padsPath, scene?.pads, PADS_PER_SCENE);
      return scene?.pads ?? [];
    });
    const uses = pads.flatMap((pad) =>
      pad?.sampleFile
        ? [sampleUse({ ...pad, sampleFile: pad.sampleFile }, bpm)]
        : []
    );
    return { path, uses };
  });
}
