/**
 * Writes a take's WAV chunk by chunk, noting each in its entry, so that memory
 * does not grow with its length and a later launch can carry on.
 */
import { roomToRenderBytes, wavBytes, wavFrames, wavHeader } from 'logic';
import { Platform } from 'react-native';
import { type Recording, SAMPLE_RATE_HZ } from 'shared';

import type { RenderedChunk } from '../../audio';
import { files } from '../files';
import { releaseEdition } from '../packs';
import { requireRoom, TakeDeletedError } from './faults';
import { takePaths } from './folder';
import { type OpenTake, openTake, storeWaveform } from './loading';
import { findRecording, updateRecording } from './recordings';

/**
 * On a phone, encoding holds up any tap, so it is done in short pieces. In a
 * browser it is quick, and each write is a slow transaction.
 */
const PIECE_FRAMES = SAMPLE_RATE_HZ * (Platform.OS === 'web' ? 10 : 0.25);

export function requireRecording(id: string): Recording {
  const recording = findRecording(id);
  if (!recording) throw new TakeDeletedError();
  return recording;
}

/** From the top if the file has less than its entry says, as after a power cut. */
async function resumeFrame(id: string): Promise<number> {
  const { renderedFrames } = requireRecording(id);
  const size = (await files.size(takePaths(id).audio)) ?? 0;
  return size >= wavBytes(renderedFrames) ? renderedFrames : 0;
}

async function writeChunk(id: string, chunk: RenderedChunk): Promise<void> {
  const { fromFrame, left, right } = chunk;
  for (let at = 0; at < left.length; at += PIECE_FRAMES) {
    requireRecording(id);
    const end = at + PIECE_FRAMES;
    const piece = wavFrames(left.subarray(at, end), right.subarray(at, end));
    await files.writeAt(takePaths(id).audio, piece, wavBytes(fromFrame + at));
  }
}

async function writeRest(id: string, open: OpenTake): Promise<void> {
  const { take, frames } = open;
  let done = await resumeFrame(id);
  await requireRoom(roomToRenderBytes(frames, done));
  try {
    if (done === 0) await files.write(takePaths(id).audio, wavHeader(frames));
    while (done < frames) {
      const chunk = await take.renderChunk(done);
      await writeChunk(id, chunk);
      done += chunk.left.length;
      updateRecording(id, { renderedFrames: done });
    }
  } catch (error) {
    // Something else may have filled the disk meanwhile.
    await requireRoom(roomToRenderBytes(frames, done));
    throw error;
  }
}

export async function renderWav(id: string): Promise<void> {
  const open = await openTake(id);
  await writeRest(id, open);
  requireRecording(id);
  storeWaveform(id, open.waveform);
  updateRecording(id, { audioPath: takePaths(id).audio });
  await releaseEdition(id);
}
