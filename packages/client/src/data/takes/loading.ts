/** Opens a take from its log and its pack, and keeps its waveform for when the pack is gone. */
import { type ParsedTake, parseTakeLog, takeWaveform } from 'logic';
import { SLOT_COUNT } from 'shared';
import { z } from 'zod';

import { type LoadedTake, sound } from '../../audio';
import { files } from '../files';
import { storedCollection } from '../keyValue';
import { loadPreset } from '../packs';
import { DamagedTakeError } from './faults';
import { takePaths } from './folder';

export interface OpenTake {
  take: LoadedTake;
  frames: number;
  waveform: number[];
}

const waveforms = storedCollection({
  key: 'waveforms',
  version: 1,
  schema: z.array(z.number().min(0).max(1)),
  isCache: true
});

export async function readLog(id: string): Promise<ParsedTake> {
  const { log } = takePaths(id);
  const isThere = (await files.size(log)) !== null;
  const parsed = isThere ? parseTakeLog(await files.readText(log)) : null;
  if (!parsed) throw new DamagedTakeError();
  return parsed;
}

export async function openTake(id: string): Promise<OpenTake> {
  const log = await readLog(id);
  const { packId, presetId, archiveSha256 } = log.origin;
  const source = await loadPreset(packId, presetId, archiveSha256);
  const take = await sound.loadTake(source, log);
  const samples = Array.from({ length: SLOT_COUNT }, (_, slot) =>
    take.channels(slot)
  );
  return { take, frames: log.frames, waveform: takeWaveform(log, samples) };
}

/** Empty if none was stored. */
export function storedWaveform(id: string): number[] {
  return waveforms.at(id).read() ?? [];
}

export function storeWaveform(id: string, waveform: number[]): void {
  waveforms.at(id).write(waveform);
}

export function forgetWaveform(id: string): void {
  waveforms.at(id).remove();
}
