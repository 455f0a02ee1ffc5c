/**
 * Reads WAV, Broadcast WAV and RF64. Written here because the published readers
 * take extensible float for integers, or let a cut-off file pass.
 */
import { type Clip, damaged } from './clip';
import { type Chunk, compressed, decodePcm, findChunk } from './pcm';

const INTEGER_TAG = 1;
const FLOAT_TAG = 3;
const EXTENSIBLE_TAG = 0xfffe;
/** RF64, and a program that wrote to a pipe, leave such a size in the header. */
const UNKNOWN_SIZE_FROM = 0x7fff0000;

function dataBytes(file: Buffer, data: Chunk, isBigEndian: boolean): number {
  if (data.statedBytes < UNKNOWN_SIZE_FROM) return data.statedBytes;
  if (file.toString('latin1', 0, 3) === 'RIF') return data.rest.length;
  return Number(findChunk(file, 'ds64', isBigEndian).rest.readBigUInt64LE(8));
}

export function decodeWav(file: Buffer): Clip {
  const isBigEndian = file.toString('latin1', 0, 4) === 'RIFX';
  const { rest: format } = findChunk(file, 'fmt ', isBigEndian);
  const field = (at: number, bytes: number): number =>
    format[isBigEndian ? 'readUIntBE' : 'readUIntLE'](at, bytes);

  const tag = field(0, 2) === EXTENSIBLE_TAG ? field(24, 2) : field(0, 2);
  if (tag !== INTEGER_TAG && tag !== FLOAT_TAG) throw compressed();
  const channelCount = field(2, 2);
  const frameBytes = field(12, 2);
  const sampleBytes = frameBytes / channelCount;
  if (!Number.isInteger(sampleBytes) || sampleBytes * 8 < field(14, 2)) {
    throw damaged();
  }
  const integerKind = sampleBytes === 1 ? 'unsigned' : 'signed';
  const data = findChunk(file, 'data', isBigEndian);
  return decodePcm(data.rest, {
    kind: tag === FLOAT_TAG ? 'float' : integerKind,
    rateHz: field(4, 4),
    frames: Math.floor(dataBytes(file, data, isBigEndian) / frameBytes),
    channelCount,
    sampleBytes,
    isBigEndian
  });
}
