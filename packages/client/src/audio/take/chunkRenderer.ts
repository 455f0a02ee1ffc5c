/**
 * Hands out a take's chunks, with the next one already under way. An offline
 * context renders on a thread of its own, so two take little longer than one.
 */
import { chunkEnd, type Replay } from 'logic';
import type { AudioBuffer } from 'react-native-audio-api';

import type { RenderedChunk } from '../contract';
import type { AudioPlatform } from '../platform';
import { renderChunk } from './renderChunk';

export function chunkRenderer(
  platform: AudioPlatform,
  samples: readonly AudioBuffer[],
  replay: Replay
): (fromFrame: number) => Promise<RenderedChunk> {
  const render = (frame: number) =>
    renderChunk(platform, samples, replay, frame);
  let ahead: { frame: number; chunk: Promise<RenderedChunk> } | null = null;

  return (fromFrame) => {
    const chunk = ahead?.frame === fromFrame ? ahead.chunk : render(fromFrame);
    const frame = chunkEnd(replay, fromFrame);
    ahead = frame < replay.frames ? { frame, chunk: render(frame) } : null;
    // Its failure is for whoever asks for it, if anyone does.
    ahead?.chunk.catch(() => undefined);
    return chunk;
  };
}
