/** Each preset's step patterns, one for each scene. */
import { blankPattern } from 'logic';
import {
  type Pattern,
  patternSchema,
  type Preset,
  type SceneIndex
} from 'shared';

import { storedCollection, type StoredValue } from './keyValue';

const patterns = storedCollection({
  key: 'patterns',
  version: 1,
  schema: patternSchema
});

const entry = (preset: Preset, scene: SceneIndex): StoredValue<Pattern> =>
  patterns.at(`${preset.packId}.${preset.id}.${scene}`);

export function readPattern(preset: Preset, scene: SceneIndex): Pattern {
  return entry(preset, scene).read() ?? blankPattern(preset.id, scene);
}

/** Throws when the disk refuses it. */
export function writePattern(preset: Preset, pattern: Pattern): void {
  entry(preset, pattern.sceneIndex).write(pattern);
}
