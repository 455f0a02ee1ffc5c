/** Hats, rides and shakers: clashing square waves and noise, high-passed. */
import { clamp01 } from '../synth/curves';
import { bandpass, lowpass, steepHighpass } from '../synth/filter';
import { noise, oscillator } from '../synth/oscillator';
import { amplify, fadeOut, normalise, sum } from '../synth/signal';
import { RING } from './drums';
import type { Instrument } from './note';

/** Ratios that share no harmonics, so that together they have no pitch. */
const CLASH = [1, 1.342, 1.617, 1.927, 2.503, 2.664];

/** A closed hat decays in about 0.02 s, an open one in 0.08, a ride in 0.25. */
export function hat({
  decayS = 0.022,
  hz = 8500,
  metalHz = 320,
  metal = 0.6
} = {}): Instrument {
  return ({ random, velocity }) => {
    const ringS = decayS * (0.6 + 0.5 * velocity);
    const seconds = ringS * RING;
    const squares = CLASH.map((ratio) =>
      oscillator('square', metalHz * ratio, seconds, random())
    );
    const plate = sum(
      amplify(sum(...squares), metal),
      amplify(noise(seconds, random), 1 - metal)
    );
    lowpass(steepHighpass(bandpass(plate, hz, 0.9), hz * 0.6), 14_000);
    amplify(plate, (t) => Math.exp(-t / ringS) + 0.6 * Math.exp(-t / 0.004));
    return fadeOut(normalise(plate), 0.005);
  };
}

export function shaker({
  hz = 7000,
  attackS = 0.012,
  decayS = 0.025
} = {}): Instrument {
  return ({ random }) => {
    const beads = bandpass(noise(attackS + decayS * RING, random), hz, 1.6);
    return amplify(
      lowpass(steepHighpass(beads, hz / 2), 13_000),
      (t) => clamp01(t / attackS) * Math.exp(-Math.max(0, t - attackS) / decayS)
    );
  };
}

/** The dust on a record. */
export const crackle: Instrument = ({ heldS, random }) => {
  const dust = noise(heldS, random).map((channel) =>
    channel.map((x) => (random() < 0.0008 ? x : 0.03 * x))
  );
  return lowpass(steepHighpass(dust, 2500), 9000);
};
