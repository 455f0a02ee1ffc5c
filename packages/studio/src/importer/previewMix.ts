/**
 * Mixes a preset into its preview: scene A runs up to the end of its phrase,
 * and scene B drops on the bar nearest the middle.
 */
import { framesPerBeat } from 'logic';
import { type Pad, type Preset, SAMPLE_RATE_HZ, type Scene } from 'shared';

import { normalise, peakOf, silence } from '../synth/signal';
import { type Clip, frameCount } from './audio/clip';

const TOTAL_FRAMES = 15 * SAMPLE_RATE_HZ;
const CUT_FRAMES = 0.005 * SAMPLE_RATE_HZ;
const FADE_OUT_FRAMES = SAMPLE_RATE_HZ;
/** -3 dBFS, since MP3 overshoots on dense material. */
const PEAK = 0.7;

/** One sound, playing from frame `from` until it has faded out at `to`. */
interface Part {
  pad: Pad;
  from: number;
  to: number;
  /** A frame at which the sound is at its own beginning. */
  origin: number;
}

/** A mute group lets only one of its loops play. */
function loopsOf({ pads }: Scene): Pad[] {
  const loops = pads.filter((pad) => pad.mode === 'loop');
  return loops.filter(
    (pad) =>
      pad.muteGroup === 0 ||
      pad === loops.find((other) => other.muteGroup === pad.muteGroup)
  );
}

function partsOf(preset: Preset): Part[] {
  const beat = framesPerBeat(preset.bpm);
  const drop = 4 * beat * Math.round(TOTAL_FRAMES / (8 * beat));
  return preset.scenes.flatMap((scene): Part[] => {
    const [from, to] = scene.index === 0 ? [0, drop] : [drop, TOTAL_FRAMES];
    const loops = loopsOf(scene);
    if (loops.length > 0) {
      return loops.map((pad) => ({ pad, from, to, origin: drop }));
    }
    // A kit with no loops plays its pads in turn, one a beat.
    return Array.from({ length: Math.ceil((to - from) / beat) }, (_, n) => {
      const start = from + n * beat;
      const pad = scene.pads[n % scene.pads.length]!;
      const end = Math.min(to, start + 2 * beat);
      return { pad, from: start, to: end, origin: start };
    });
  });
}

function addPart(mix: Clip, clip: Clip, { pad, from, to, origin }: Part): void {
  const length = frameCount(clip);
  const end = pad.mode === 'loop' ? to : Math.min(to, from + length);
  const offset = (((from - origin) % length) + length) % length;
  const gain = pad.volume / 100;
  mix.channels.forEach((out, channel) => {
    const samples = clip.channels[channel] ?? clip.channels[0]!;
    for (let i = from; i < end; i++) {
      const fade = Math.min(
        1,
        offset > 0 ? (i - from) / CUT_FRAMES : 1,
        (to - i) / CUT_FRAMES,
        (TOTAL_FRAMES - i) / FADE_OUT_FRAMES
      );
      out[i]! += samples[(offset + i - from) % length]! * gain * fade;
    }
  });
}

export function mixPreview(preset: Preset, clips: Map<string, Clip>): Clip {
  const mix: Clip = {
    rateHz: SAMPLE_RATE_HZ,
    channels: silence(TOTAL_FRAMES, 2)
  };
  for (const part of partsOf(preset)) {
    addPart(mix, clips.get(part.pad.sampleFile)!, part);
  }
  if (peakOf(mix.channels) > PEAK) normalise(mix.channels, PEAK);
  return mix;
}
