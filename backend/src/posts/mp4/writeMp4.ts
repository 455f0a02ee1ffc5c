/**
 * Writes one MP4 from a take's WAV and its silent video. The sound is encoded
 * to AAC; the video's packets are copied. Both stream from disk to disk.
 */
import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  FilePathTarget,
  Mp4OutputFormat,
  Output
} from 'mediabunny';

import type { Joined, JoinJob } from '../join';
import { countAacPackets, encodeAac } from './aac';
import {
  openPicture,
  openSound,
  type Picture,
  refuseAs,
  type Sound
} from './inputs';

/** Writes a track as far as a time in the take, so that the two can be interleaved. */
type WriteUntil = (seconds: number) => Promise<void>;

function addSound(output: Output, sound: Sound): WriteUntil {
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source, { maximumPacketCount: countAacPackets(sound) });
  const packets = encodeAac(sound);
  let writtenSeconds = 0;
  return async (untilSeconds) => {
    while (writtenSeconds <= untilSeconds) {
      const { value } = await packets.next();
      if (!value) return;
      const [packet, decoding] = value;
      writtenSeconds = packet.timestamp + packet.duration;
      await source.add(packet, decoding);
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
