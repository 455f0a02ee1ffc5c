/** Waveshaping at four times the sample rate, so that it adds grit and not aliasing. */
import { highpass, steepLowpass } from './filter';
import type { Channel, Sound } from './signal';

const OVERSAMPLING = 4;
const PASSBAND_HZ = 16_000;

type Shaper = (x: number) => number;

/** Close to tanh, several times faster, and exactly 1 from 3 up. */
function soft(x: number): number {
  const held = Math.max(-3, Math.min(3, x));
  return (held * (27 + held * held)) / (27 + 9 * held * held);
}

function shapeChannel(channel: Channel, shaper: Shaper): Channel {
  const fine = new Float32Array(channel.length * OVERSAMPLING);
  let previous = 0;
  for (let i = 0; i < channel.length; i++) {
    const slope = (channel[i]! - previous) / OVERSAMPLING;
    for (let k = 0; k < OVERSAMPLING; k++)
      fine[i * OVERSAMPLING + k] = shaper(previous + slope * (k + 1));
    previous = channel[i]!;
  }
  steepLowpass([fine], PASSBAND_HZ / OVERSAMPLING);
  for (let i = 0; i < channel.length; i++) channel[i] = fine[i * OVERSAMPLING]!;
  return channel;
}

/** Saturates in place. `bias` adds the even harmonics that carry a bass on a phone. */
export function saturate(sound: Sound, gain: number, bias = 0): Sound {
  const rest = soft(bias);
  for (const channel of sound)
    shapeChannel(channel, (x) => soft(x * gain + bias) - rest);
  return bias ? highpass(sound, 20) : sound;
}

/** Folds peaks back on themselves, in place: a metallic, vocal edge. */
export const wavefold = (sound: Sound, gain: number): Sound =>
  sound.map((channel) => shapeChannel(channel, (x) => Math.sin(x * gain)));

/** Holds each sample for `frames`, in place. Its aliasing is the point. */
export function decimate(sound: Sound, frames: number): Sound {
  for (const channel of sound) {
    for (let i = 0; i < channel.length; i++)
      channel[i] = channel[i - (i % frames)]!;
  }
  return sound;
}
