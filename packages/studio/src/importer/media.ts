/** The files that a folder may bring beside its samples: a cover, a preview, a video. */
import { BufferSource, Input, type InputFormat, MP3, MP4 } from 'mediabunny';
import sharp from 'sharp';

import { checkSeconds } from './audio/clip';
import { isLossless } from './audio/decode';
import { encodeMp3 } from './audio/mp3';
import { FileProblem, type Findings } from './findings';
import { findOptionalFile, readFolderFile } from './folder';
import { convertSample } from './samples';

const COVER_PIXELS = 640;
const COVER_NAME = /^cover\.(jpe?g|png|webp|gif|tiff?|avif|heic|bmp|svg)$/i;
const PREVIEW_NAME = /^preview\.(mp3|wav|flac|aif[fc]?|m4a|ogg)$/i;
const VIDEO_FILE = 'video.mp4';

async function readOptional<T>(
  what: string,
  pattern: RegExp,
  findings: Findings,
  convert: (bytes: Buffer, name: string) => Promise<T>
): Promise<T | undefined> {
  const { folder } = findings;
  const name = await findings.about(what, () =>
    findOptionalFile(folder, pattern)
  );
  if (!name) return undefined;
  return findings.about(name, async () =>
    convert(await readFolderFile(folder, name), name)
  );
}

/** Cropped to a square from the middle, upright, and without its metadata. */
export function coverJpeg(picture: Buffer): Promise<Buffer> {
  return sharp(picture)
    .autoOrient()
    .resize(COVER_PIXELS, COVER_PIXELS)
    .flatten()
    .jpeg({ quality: 88 })
    .toBuffer();
}

export function readCover(findings: Findings): Promise<Buffer | undefined> {
  return readOptional('The cover', COVER_NAME, findings, (bytes) =>
    coverJpeg(bytes).catch(() => {
      throw new FileProblem('is not a whole JPEG, PNG or WebP picture');
    })
  );
}

/** Nothing if `bytes` are not in that format. */
async function probe(
  bytes: Buffer,
  format: InputFormat
): Promise<{ seconds: number; codecs: (string | null)[] } | undefined> {
  const source = new BufferSource(bytes);
  const input = new Input({ source, formats: [format] });
  try {
    const tracks = await input.getTracks();
    const codecs = await Promise.all(tracks.map((track) => track.getCodec()));
    return { seconds: await input.computeDuration(), codecs };
  } catch {
    return undefined;
  }
}

export function readPreview(
  findings: Findings
): Promise<Uint8Array | undefined> {
  return readOptional(
    'The preview',
    PREVIEW_NAME,
    findings,
    async (bytes, file) => {
      const mp3 = isLossless(bytes) ? undefined : await probe(bytes, MP3);
      if (!mp3)
        return encodeMp3((await convertSample({ file }, findings)).clip);
      checkSeconds(mp3.seconds);
      return bytes;
    }
  );
}

/** H.264 with AAC is what every phone plays. */
export function readVideo(findings: Findings): Promise<Buffer | undefined> {
  return findings.about(VIDEO_FILE, async () => {
    const bytes = await readFolderFile(findings.folder, VIDEO_FILE);
    const { codecs = [] } = (await probe(bytes, MP4)) ?? {};
    const isPlayable =
      codecs.includes('avc') &&
      codecs.every((codec) => codec === 'avc' || codec === 'aac' || !codec);
    if (isPlayable) return bytes;
    throw new FileProblem('is not an MP4 with H.264 video and AAC sound');
  });
}
