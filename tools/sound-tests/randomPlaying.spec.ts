import fc from 'fast-check';
import { MASTER_GAIN, MAX_VOICES, type Lights } from 'logic';

import '../seedProperties';
import type { Props } from './rig/rehearse';
import { BEAT, differences, pattern, peak, SECOND, wave } from './rig/signals';
import { expect, test } from './rig/test';

const RUNS = 20;

/** A plateau with soft edges: any sharp corner in the output is the engine's doing. */
const plateau = (frames: number, level: number) =>
  wave(frames, (frame) => {
    const edge = Math.min(1, frame / 480, (frames - 1 - frame) / 480);
    return (level * (1 - Math.cos(Math.PI * edge))) / 2;
  });

function kit(levels: (slot: number) => [left: number, right: number]) {
  return Array.from({ length: 24 }, (_, slot) => {
    const isLoop = slot % 3 === 0;
    const frames = isLoop ? BEAT * (1 + (slot % 4)) : 12_000 + 5000 * slot;
    const [wave, right] = levels(slot).map((level) => plateau(frames, level));
    return {
      wave,
      right,
      isLoop,
      muteGroup: slot % 5 === 0 ? 1 + (slot % 2) : 0,
      inCrossfade: slot % 2 === 0
    };
  });
}

const slot = fc.nat(23);
const unit = fc.nat(20).map((at) => at / 20);
const call = (
  weight: number,
  name: string,
  ...args: fc.Arbitrary<unknown>[]
) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...args)
});
const patterns = fc
  .tuple(
    fc.array(fc.array(fc.nat(15), { maxLength: 5 }), { maxLength: 12 }),
    fc.nat(50),
    fc.constantFrom(0, 1)
  )
  .map(([rows, swing, sceneIndex]) => pattern(rows, { swing, sceneIndex }));

const PLAYING = [
  call(40, 'hit', slot),
  call(4, 'slideOnto', slot),
  call(3, 'rejoin', slot),
  call(
    8,
    'setEffects',
    fc.record({ pitchSemitones: fc.integer({ min: -12, max: 12 }) })
  ),
  call(3, 'setPattern', patterns),
  call(3, 'setSequencer', fc.boolean()),
  call(1, 'stopAll')
];
const SHAPING = [
  call(5, 'setEffects', fc.record({ crossfade: unit })),
  call(
    5,
    'setPadSettings',
    slot,
    fc.record({
      volume: fc.nat(100),
      muteGroup: fc.nat(2),
      inCrossfade: fc.boolean()
    })
  )
];

const sets = (calls: typeof PLAYING) =>
  fc.array(
    fc.tuple(fc.constantFrom(0, 0, 2, 5, 15, 40, 150), fc.oneof(...calls)),
    {
      maxLength: 200,
      size: 'max'
    }
  );

type Move = [waitMs: number, call: [string, ...unknown[]]];

/** Notes the lights as last announced, which is all that a screen knows. */
async function playSet({ pads, clock, input }: Props<Move[]>) {
  let lights = pads.lights();
  pads.on('lights', (changed) => (lights = changed));
  const seen: { frame: number; lights: Lights }[] = [];
  for (const [waitMs, [name, ...args]] of input) {
    pads[name](...args);
    await clock.wait(waitMs);
    if (waitMs >= 40) seen.push({ frame: clock.frame, lights });
  }
  pads.stopAll();
  const stopFrame = clock.frame;
  await clock.wait(800);
  return {
    seen,
    stopFrame,
    isLit: lights.isSounding,
    timers: clock.timerCount
  };
}

const secondsOf = (moves: Move[]) =>
  1 + moves.reduce((sum, [ms]) => sum + ms + 3, 0) / 1000;

test('in random playing the lights agree with the sound, and never more than 16 pads sound', async ({
  play
}) => {
  // Each pad is one bit of its scene's channel, so the output says which pads sound.
  const BIT = 1 / 4096;
  const pads = kit((slot) =>
    slot < 12 ? [BIT * 2 ** slot, 0] : [0, BIT * 2 ** (slot - 12)]
  );
  const counts: number[] = [];
  const property = fc.asyncProperty(sets(PLAYING), async (input: Move[]) => {
    const { left, right, value } = await play(
      { seconds: secondsOf(input), pads, input },
      playSet
    );
    const bitsAt = (frame: number) =>
      [left, right].reduce(
        (sum, side, scene) =>
          sum + Math.round(side[frame] / MASTER_GAIN / BIT) * 4096 ** scene,
        0
      );
    for (const { frame, lights } of value.seen) {
      // A light may be one tick behind, and an edge or a fade is no whole bit.
      const around = Array.from({ length: 190 }, (_, at) =>
        bitsAt(frame - 1400 + 8 * at)
      );
      if (new Set(around).size > 1) continue;
      const lit = lights.pads.flatMap(({ state }, slot) =>
        state === 'playing' ? [slot] : []
      );
      const sounding = [...pads.keys()].filter(
        (slot) => (bitsAt(frame) >> slot) & 1
      );
      // A queued loop's pad may still be playing a step.
      const unqueued = sounding.filter(
        (slot) => lights.pads[slot].state !== 'queued'
      );
      expect(unqueued).toEqual(lit);
      counts.push(sounding.length);
    }
  });
  await fc.assert(property, { numRuns: RUNS, endOnFailure: true });
  expect(counts.length).toBeGreaterThan(100);
  expect(Math.max(...counts)).toBe(MAX_VOICES);
});

test('in random playing nothing clicks, and Stop all leaves silence, no light and no timer', async ({
  play
}) => {
  const LEVEL = 0.04;
  const pads = kit(() => [LEVEL, LEVEL]);
  const property = fc.asyncProperty(
    sets([...PLAYING, ...SHAPING]),
    async (input: Move[]) => {
      const { left, value } = await play(
        { seconds: secondsOf(input), pads, input },
        playSet
      );
      // Sixteen fades that begin together bend the wave this much; one hard cut, ten times more.
      expect(peak(differences(differences(left)))).toBeLessThan(LEVEL / 10);
      expect(peak(left, value.stopFrame + 0.01 * SECOND)).toBe(0);
      expect(value).toMatchObject({ isLit: false, timers: 0 });
    }
  );
  await fc.assert(property, { numRuns: RUNS, endOnFailure: true });
});
