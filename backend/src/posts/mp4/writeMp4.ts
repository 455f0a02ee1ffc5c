/**
 * Writes one MP4 from a take's WAV and its silent video. The sound is encoded
 * to AAC; the video's packets are copied. Both stream from disk to disk.
 */
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSampleSink,
  AudioSampleSource,
  EncodedVideoPacketSource,
  FilePathTarget,
  Mp4OutputFormat,
  Output
} from 'mediabunny';
import { SAMPLE_RATE_HZ } from 'shared';

import type { Joined, JoinJob } from '../join';
import {
  openPicture,
  openSound,
  type Picture,
  refuseAs,
  type Sound
} from './inputs';

const AAC_BITS_PER_SECOND = 192_000;
const AAC_PACKET_FRAMES = 1024;

/** Writes a track as far as a time in the take, so that the two can be interleaved. */
type WriteUntil = (seconds: number) => Promise<void>;

function addSound(output: Output, { track, seconds }: Sound): WriteUntil {
  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: AAC_BITS_PER_SECOND
  });
  // The encoder adds a packet at each end.
  const packets = Math.ceil((seconds * SAMPLE_RATE_HZ) / AAC_PACKET_FRAMES);
  output.addAudioTrack(source, { maximumPacketCount: packets + 2 });
  const samples = new AudioSampleSink(track).samples();
  let writtenSeconds = 0;
  return async (untilSeconds) => {
    while (writtenSeconds <= untilSeconds) {
      const { value: sample } = await samples.next();
      if (!sample) return;
      writtenSeconds = sample.timestamp + sample.duration;
      await source.add(sample);
      sample.close();
    }
  };
}

function addPicture(output: Output, picture: Picture) {
  const { codec, orientation, decoderConfig, maxPackets, packets } = picture;
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, {
    ...orientation,
    maximumPacketCount: maxPackets
  });
  return async (writeSoundUntil: WriteUntil): Promise<void> => {
    for await (const packet of packets) {
      await writeSoundUntil(packet.timestamp);
      await source.add(packet, { decoderConfig });
    }
  };
}

export async function writeMp4(job: JoinJob): Promise<Joined> {
  const sound = await openSound(job.audioPath).catch(refuseAs('invalid_audio'));
  const picture =
    job.videoPath === undefined
      ? undefined
      : await openPicture(
          job.videoPath,
          job.videoOffsetMs / 1000,
          sound.seconds
        ).catch(refuseAs('invalid_video'));

  registerAacEncoder();
  const output = new Output({
    // The index goes first, so that playing starts before the download ends.
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new FilePathTarget(job.outputPath, { chunkSize: 2 ** 20 })
  });
  const writePicture = picture && addPicture(output, picture);
  const writeSoundUntil = addSound(output, sound);
  await output.start();
  await writePicture?.(writeSoundUntil).catch(refuseAs('invalid_video'));
  await writeSoundUntil(Infinity);
  await output.finalize();
  return {
    hasVideo: picture !== undefined,
    durationMs: Math.round(sound.seconds * 1000)
  };
}
