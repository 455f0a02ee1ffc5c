/**
 * Encodes a take to AAC on several cores. Each slice of it gets an encoder of its
 * own, which also hears a margin on both sides. Neighbours then choose the same
 * windows where they meet, so their packets join without a seam.
 */
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSampleSink,
  AudioSampleSource,
  type EncodedAudioPacketSource,
  Mp4OutputFormat,
  NullTarget,
  Output
} from 'mediabunny';
import { SAMPLE_RATE_HZ } from 'shared';

import type { Sound } from './inputs';

const BITS_PER_SECOND = 192_000;
const PACKET_FRAMES = 1024;
const PACKET_SECONDS = PACKET_FRAMES / SAMPLE_RATE_HZ;
/** The encoder leads in with one packet before the take. */
const FIRST_PACKET = -1;
const SLICE_PACKETS = 700;
/** A second, in which the bit rate settles too. */
const MARGIN_PACKETS = 48;
/** Each is a thread with its own memory. */
const MOST_ENCODERS = 4;

/** A packet and, with the take's first, how to decode it. */
export type AacPacket = Parameters<EncodedAudioPacketSource['add']>;

export const countAacPackets = ({ seconds }: Sound): number =>
  Math.ceil(Math.round(seconds * SAMPLE_RATE_HZ) / PACKET_FRAMES) -
  FIRST_PACKET;

async function encodeSlice(sound: Sound, first: number): Promise<AacPacket[]> {
  const end = first + SLICE_PACKETS;
  const kept: AacPacket[] = [];
  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: BITS_PER_SECOND,
    onEncodedPacket: (packet, decoding) => {
      const place = Math.round(packet.timestamp / PACKET_SECONDS);
      if (place >= first && place < end) kept.push([packet, decoding]);
    }
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new NullTarget()
  });
  output.addAudioTrack(source);
  await output.start();

  const fromSeconds = (first - MARGIN_PACKETS) * PACKET_SECONDS;
  const samples = new AudioSampleSink(sound.track).samples(
    fromSeconds,
    (end + MARGIN_PACKETS) * PACKET_SECONDS
  );
  for await (const sample of samples) {
    // Every encoder must cut its packets at the same frames.
    const early = Math.round((fromSeconds - sample.timestamp) * SAMPLE_RATE_HZ);
    const part = early > 0 ? sample.trim(early) : sample;
    await source.add(part);
    part.close();
    sample.close();
  }
  await output.finalize();
  return kept;
}

/** The take's packets in order. Only a few slices are held at a time. */
export function encodeAac(sound: Sound): AsyncIterator<AacPacket, undefined> {
  registerAacEncoder();
  const firsts = Array.from(
    { length: Math.ceil(countAacPackets(sound) / SLICE_PACKETS) },
    (_, slice) => FIRST_PACKET + slice * SLICE_PACKETS
  );
  return Readable.from(firsts)
    .flatMap((first: number) => encodeSlice(sound, first), {
      concurrency: Math.min(availableParallelism(), MOST_ENCODERS)
    })
    [Symbol.asyncIterator]();
}
