/** The one door to libFLAC: decodes editors' files and encodes the archive's. */
import createLibFlac from 'libflacjs';

import { FileProblem } from '../findings';
import { checkFormat, type Clip, damaged, frameCount } from './clip';

type LibFlac = createLibFlac.Flac;

/** libflacjs garbles other depths. */
const READABLE_BITS = [8, 16, 24];
const COMPRESSION_LEVEL = 5;
const FULL_SCALE = 2 ** 15;
const BLOCK_FRAMES = 2 ** 16;

let loading: Promise<LibFlac> | undefined;

function loadLibFlac(): Promise<LibFlac> {
  return (loading ??= new Promise((resolve) => {
    const flac = createLibFlac();
    if (flac.isReady()) resolve(flac);
    else flac.on('ready', () => resolve(flac));
  }));
}

/** libflacjs hands over 8 and 16 bits in two bytes, and 24 bits in four. */
function blockSamples({ buffer }: Uint8Array, bits: number): Float32Array {
  const whole = bits > 16 ? new Int32Array(buffer) : new Int16Array(buffer);
  const samples = new Float32Array(whole);
  const scale = 2 ** (1 - bits);
  for (let i = 0; i < samples.length; i++) samples[i]! *= scale;
  return samples;
}

function joined(blocks: Float32Array[], frames: number): Float32Array {
  const samples = new Float32Array(frames);
  let at = 0;
  for (const block of blocks) {
    samples.set(block, at);
    at += block.length;
  }
  return samples;
}

function runDecoder(flac: LibFlac, file: Buffer): Clip {
  const decoder = flac.create_libflac_decoder(true);
  const blocks: Float32Array[][] = [[], []];
  const seen = { frames: 0, errors: 0, bytes: 0 };
  let info: createLibFlac.StreamMetadata | undefined;
  flac.init_decoder_stream(
    decoder,
    (wanted) => {
      const buffer = file.subarray(seen.bytes, seen.bytes + wanted);
      seen.bytes += buffer.length;
      return { buffer, readDataLength: buffer.length, error: false } as never;
    },
    (data, { bitsPerSample, blocksize }) => {
      data.forEach((bytes, channel) =>
        blocks[channel]?.push(blockSamples(bytes, bitsPerSample))
      );
      seen.frames += blocksize;
    },
    () => seen.errors++,
    (metadata) => (info ??= metadata)
  );
  try {
    flac.FLAC__stream_decoder_process_until_end_of_metadata(decoder);
    if (!info) throw damaged();
    const { sampleRate: rateHz, channels: channelCount, total_samples } = info;
    if (!READABLE_BITS.includes(info.bitsPerSample)) {
      throw new FileProblem(
        `is ${info.bitsPerSample}-bit FLAC. Export it with 16 or 24 bits, or as WAV`
      );
    }
    // A file that was written to a pipe states no length. Stopping at a stated
    // one leaves any tag after the audio unread.
    for (let before = -1; seen.frames > before;) {
      before = seen.frames;
      checkFormat({ rateHz, channelCount, frames: total_samples || before });
      if (total_samples > 0 && before >= total_samples) break;
      flac.FLAC__stream_decoder_process_single(decoder);
    }
    const isWhole = total_samples === 0 || seen.frames === total_samples;
    const matchesMd5 = flac.FLAC__stream_decoder_finish(decoder);
    if (!isWhole || !matchesMd5 || seen.errors > 0) throw damaged();
    const channels = blocks.slice(0, channelCount);
    return { rateHz, channels: channels.map((c) => joined(c, seen.frames)) };
  } finally {
    flac.FLAC__stream_decoder_delete(decoder);
  }
}

export async function decodeFlac(file: Buffer): Promise<Clip> {
  return runDecoder(await loadLibFlac(), file);
}

/** Rounded without dither, so that 16-bit sources and silence stay exact. */
function interleave(
  clip: Clip,
  from: number,
  to: number
): Int32Array<ArrayBuffer> {
  const count = clip.channels.length;
  const block = new Int32Array((to - from) * count);
  clip.channels.forEach((samples, channel) => {
    for (let i = from; i < to; i++) {
      const value = Math.round(samples[i]! * FULL_SCALE);
      block[(i - from) * count + channel] = Math.max(
        -FULL_SCALE,
        Math.min(FULL_SCALE - 1, value)
      );
    }
  });
  return block;
}

/** 16 bits, with the length in the header, which the phone's decoder relies on. */
export async function encodeFlac(clip: Clip): Promise<Buffer> {
  const flac = await loadLibFlac();
  const frames = frameCount(clip);
  const encoder = flac.create_libflac_encoder(
    clip.rateHz,
    clip.channels.length,
    16,
    COMPRESSION_LEVEL,
    frames,
    false
  );
  const parts: Uint8Array[] = [];
  let isSound =
    flac.init_encoder_stream(encoder, (part) => void parts.push(part)) === 0;
  for (let from = 0; isSound && from < frames; from += BLOCK_FRAMES) {
    const to = Math.min(frames, from + BLOCK_FRAMES);
    isSound = flac.FLAC__stream_encoder_process_interleaved(
      encoder,
      interleave(clip, from, to),
      to - from
    );
  }
  isSound &&= flac.FLAC__stream_encoder_finish(encoder);
  flac.FLAC__stream_encoder_delete(encoder);
  if (!isSound) throw new Error('The FLAC encoder failed.');
  return Buffer.concat(parts);
}
