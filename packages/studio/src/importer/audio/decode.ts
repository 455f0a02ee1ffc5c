/** Decodes a sound file by what it holds, whatever its name says. */
import { peakOf } from '../../synth/signal';
import { FileProblem } from '../findings';
import { decodeAiff } from './aiff';
import { type Clip, damaged, frameCount } from './clip';
import { decodeFlac } from './flac';
import { decodeWav } from './wav';

const ID3_HEADER_BYTES = 10;

type Decoder = (file: Buffer) => Clip | Promise<Clip>;

const DECODERS: [RegExp, Decoder][] = [
  [/^(RIFF|RIFX|RF64|BW64).{4}WAVE/s, decodeWav],
  [/^FORM.{4}AIF[FC]/s, decodeAiff],
  [/^fLaC/, decodeFlac]
];

/** Tagging programs put an ID3 tag in front of any format. */
function withoutTag(file: Buffer): Buffer {
  if (file.toString('latin1', 0, 3) !== 'ID3') return file;
  const sizeBytes = file.subarray(6, ID3_HEADER_BYTES);
  const size = sizeBytes.reduce((sum, byte) => sum * 128 + byte, 0);
  return file.subarray(ID3_HEADER_BYTES + size);
}

function decoderFor(bytes: Buffer): Decoder | undefined {
  const magic = withoutTag(bytes).toString('latin1', 0, 12);
  return DECODERS.find(([pattern]) => pattern.test(magic))?.[1];
}

export function isLossless(bytes: Buffer): boolean {
  return decoderFor(bytes) !== undefined;
}

export async function decodeAudio(bytes: Buffer): Promise<Clip> {
  const decode = decoderFor(bytes);
  if (!decode) throw new FileProblem('is not WAV, AIFF or FLAC audio');
  let clip: Clip;
  try {
    clip = await decode(withoutTag(bytes));
  } catch (error) {
    // Buffer throws these when a header runs past the end of the file.
    const { code } = error as NodeJS.ErrnoException;
    const isCut = /^ERR_(OUT_OF_RANGE|BUFFER_OUT_OF_BOUNDS)$/.test(code ?? '');
    throw isCut ? damaged() : error;
  }
  if (frameCount(clip) === 0) throw new FileProblem('holds no sound');
  if (!Number.isFinite(peakOf(clip.channels))) throw damaged();
  return clip;
}
