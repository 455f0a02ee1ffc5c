/** Opens an upload's two files, judging them by their content and never by their names. */
import {
  EncodedPacketSink,
  type EncodedPacket,
  FilePathSource,
  Input,
  type InputAudioTrack,
  type InputFormat,
  type InputVideoTrack,
  MATROSKA,
  MP4,
  QTFF,
  type Rotation,
  type VideoCodec,
  WAVE,
  WEBM
} from 'mediabunny';
import { MAX_POST_SECONDS, SAMPLE_RATE_HZ } from 'shared';

import { Refusal } from '../../http/refusal';

/** A take that stops itself at the limit may ring on a little. */
const TAIL_SECONDS = 5;
const CACHE_BYTES = 2 ** 21;
/** Phones make the first two; browsers' recorders make any but the second. */
const VIDEO_CODECS: VideoCodec[] = ['avc', 'hevc', 'vp8', 'vp9', 'av1'];
const MAX_VIDEO_SIDE_PIXELS = 4096;
const MAX_VIDEO_FRAMES = 120 * MAX_POST_SECONDS;

export interface Sound {
  track: InputAudioTrack;
  seconds: number;
}

export interface Picture {
  codec: VideoCodec;
  /** How the phone was held, and whether its camera mirrors. */
  orientation: { rotation: Rotation; flip: boolean };
  decoderConfig: NonNullable<DecoderConfig>;
  maxPackets: number;
  /** In decoding order, with timestamps on the take's clock. */
  packets: AsyncIterable<EncodedPacket>;
}

type DecoderConfig = Awaited<ReturnType<InputVideoTrack['getDecoderConfig']>>;

const open = (path: string, formats: InputFormat[]) =>
  new Input({
    source: new FilePathSource(path, { maxCacheSize: CACHE_BYTES }),
    formats
  });

/** Blames the upload for an error, unless our own disk failed. */
export function refuseAs(code: 'invalid_audio' | 'invalid_video') {
  return (error: NodeJS.ErrnoException): never => {
    throw error.syscall ? error : new Refusal(code, error.message);
  };
}

export async function openSound(path: string): Promise<Sound> {
  const track = await open(path, [WAVE]).getPrimaryAudioTrack();
  if (
    !track ||
    (await track.getCodec()) !== 'pcm-s16' ||
    (await track.getSampleRate()) !== SAMPLE_RATE_HZ ||
    (await track.getNumberOfChannels()) !== 2
  ) {
    throw new Error('The audio must be a 48 kHz, 16-bit, stereo WAV.');
  }
  const seconds = await track.computeDuration();
  if (seconds <= 0 || seconds > MAX_POST_SECONDS + TAIL_SECONDS) {
    throw new Error(
      `The audio must last up to ${MAX_POST_SECONDS} s, not ${seconds} s.`
    );
  }
  return { track, seconds };
}

/**
 * The part of the video that falls within the take, or nothing if none does.
 * A cut can only start on a key frame, so frames before the take are kept, with
 * negative times, and the MP4's edit list hides them.
 */
export async function openPicture(
  path: string,
  offsetSeconds: number,
  takeSeconds: number
): Promise<Picture | undefined> {
  const input = open(path, [MP4, QTFF, WEBM, MATROSKA]);
  const track = await input.getPrimaryVideoTrack();
  const codec = await track?.getCodec();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !codec || !decoderConfig || !VIDEO_CODECS.includes(codec)) {
    throw new Error(`The video must be one of ${VIDEO_CODECS.join(', ')}.`);
  }
  const side = Math.max(
    await track.getCodedWidth(),
    await track.getCodedHeight()
  );
  const { packetCount } = await track.computePacketStats(MAX_VIDEO_FRAMES + 1);
  if (side > MAX_VIDEO_SIDE_PIXELS || packetCount > MAX_VIDEO_FRAMES) {
    throw new Error(
      `The video is over ${MAX_VIDEO_SIDE_PIXELS} pixels wide or high, or ${MAX_VIDEO_FRAMES} frames long.`
    );
  }
  const shift = offsetSeconds - Math.max(await track.getFirstTimestamp(), 0);
  const sink = new EncodedPacketSink(track);
  const first =
    (await sink.getKeyPacket(-shift)) ?? (await sink.getFirstKeyPacket());
  if (!first) throw new Error('The video has no frames.');
  const endSeconds = (await track.computeDuration()) + shift;
  if (endSeconds <= 0 || first.timestamp + shift >= takeSeconds)
    return undefined;

  async function* packets(start: EncodedPacket) {
    for await (const packet of sink.packets(start)) {
      // Pictures that lead a key frame depend on what was cut away.
      if (packet.timestamp < start.timestamp) continue;
      if (packet.timestamp + shift >= takeSeconds) return;
      yield packet.clone({ timestamp: packet.timestamp + shift });
    }
  }
  return {
    codec,
    decoderConfig,
    orientation: {
      rotation: await track.getRotation(),
      flip: await track.getFlip()
    },
    maxPackets: packetCount,
    packets: packets(first)
  };
}
