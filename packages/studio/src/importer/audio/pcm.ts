/** What WAV and AIFF share: a list of named chunks, and interleaved samples. */
import { FileProblem } from '../findings';
import { checkFormat, type Clip, type ClipFormat, damaged } from './clip';

const FORM_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

export interface Chunk {
  /** From the chunk's first byte to the end of the file. */
  rest: Buffer;
  statedBytes: number;
}

export interface PcmFormat extends ClipFormat {
  kind: 'signed' | 'unsigned' | 'float';
  /** Of the container: narrower samples fill its high bits. */
  sampleBytes: number;
  isBigEndian: boolean;
}

export function findChunk(
  file: Buffer,
  id: string,
  isBigEndian: boolean
): Chunk {
  let at = FORM_HEADER_BYTES;
  while (at + CHUNK_HEADER_BYTES <= file.length) {
    const size = file[isBigEndian ? 'readUInt32BE' : 'readUInt32LE'](at + 4);
    const start = at + CHUNK_HEADER_BYTES;
    if (file.toString('latin1', at, at + 4) === id) {
      return { rest: file.subarray(start), statedBytes: size };
    }
    at = start + size;
    // An odd chunk should be followed by a zero byte, but some programs omit it.
    if (size % 2 === 1 && !(file[at]! >= 0x20)) at++;
  }
  throw damaged();
}

export function compressed(): FileProblem {
  return new FileProblem('is compressed. Export it as PCM or float');
}

function sampleReader(
  data: Buffer,
  { kind, sampleBytes, isBigEndian }: PcmFormat
): (at: number) => number {
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  const isLittle = !isBigEndian;
  const readers: Record<string, (at: number) => number> = {
    unsigned1: (at) => (view.getUint8(at) - 128) / 128,
    signed1: (at) => view.getInt8(at) / 128,
    signed2: (at) => view.getInt16(at, isLittle) / 2 ** 15,
    signed3: isLittle
      ? (at) => data.readIntLE(at, 3) / 2 ** 23
      : (at) => data.readIntBE(at, 3) / 2 ** 23,
    signed4: (at) => view.getInt32(at, isLittle) / 2 ** 31,
    float4: (at) => view.getFloat32(at, isLittle),
    float8: (at) => view.getFloat64(at, isLittle)
  };
  const reader = readers[kind + sampleBytes];
  if (reader) return reader;
  throw new FileProblem(
    `has ${sampleBytes * 8}-bit samples. Export it with 16, 24 or 32 bits`
  );
}

export function decodePcm(data: Buffer, format: PcmFormat): Clip {
  const { rateHz, channelCount, frames, sampleBytes } = format;
  const read = sampleReader(data, format);
  checkFormat(format);
  const frameBytes = channelCount * sampleBytes;
  if (frames * frameBytes > data.length) throw damaged();
  const channels = Array.from({ length: channelCount }, (_, channel) => {
    const samples = new Float32Array(frames);
    for (let i = 0; i < frames; i++) {
      samples[i] = read(i * frameBytes + channel * sampleBytes);
    }
    return samples;
  });
  return { rateHz, channels };
}
