/** Reads AIFF, and AIFF-C where it holds plain integers or floats. */
import type { Clip } from './clip';
import { compressed, decodePcm, findChunk, type PcmFormat } from './pcm';

const SOUND_HEADER_BYTES = 8;

/** By AIFF-C's compression type, in lower case. */
const ENCODINGS: Record<string, Partial<PcmFormat>> = {
  none: {},
  twos: {},
  sowt: { isBigEndian: false },
  'raw ': { kind: 'unsigned' },
  in24: { sampleBytes: 3 },
  in32: { sampleBytes: 4 },
  fl32: { kind: 'float', sampleBytes: 4 },
  fl64: { kind: 'float', sampleBytes: 8 }
};

/** The rate is an 80-bit float, whose top 32 bits of mantissa are plenty. */
function readRateHz(common: Buffer): number {
  const exponent = common.readUInt16BE(8) - 16383;
  return Math.round(common.readUInt32BE(10) * 2 ** (exponent - 31));
}

export function decodeAiff(file: Buffer): Clip {
  const { rest: common } = findChunk(file, 'COMM', true);
  const hasType = file.toString('latin1', 8, 12) === 'AIFC';
  const type = hasType ? common.toString('latin1', 18, 22) : 'none';
  const encoding = ENCODINGS[type.toLowerCase()];
  if (!encoding) throw compressed();
  const { rest: sound } = findChunk(file, 'SSND', true);
  return decodePcm(sound.subarray(SOUND_HEADER_BYTES + sound.readUInt32BE(0)), {
    kind: 'signed',
    channelCount: common.readUInt16BE(0),
    frames: common.readUInt32BE(2),
    sampleBytes: Math.ceil(common.readUInt16BE(6) / 8),
    rateHz: readRateHz(common),
    isBigEndian: true,
    ...encoding
  });
}
