/** The one door to LAME, which encodes previews. */
import { createMp3Encoder } from 'wasm-media-encoders';

import type { Clip } from './clip';

const KILOBITS_PER_SECOND = 128;

export async function encodeMp3({ rateHz, channels }: Clip): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({
    sampleRate: rateHz,
    channels: channels.length === 1 ? 1 : 2,
    bitrate: KILOBITS_PER_SECOND
  });
  // Copied, since the encoder reuses its buffer.
  const body = Buffer.from(encoder.encode(channels));
  return Buffer.concat([body, encoder.finalize()]);
}
