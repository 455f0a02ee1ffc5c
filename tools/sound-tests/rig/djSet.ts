/** A busy set that uses everything at once, for the tests and benchmarks of takes. */
import type { Pattern } from 'shared';

import type { Kit } from './kit';
import type { Play } from './players';
import type { Props } from './rehearse';
import { BEAT, differenceDb, pattern, SECOND, wave } from './signals';

/** A bass note, a lead and a bright partial, so that every filter setting shows. */
const tone = (hz: number, frames: number, fall: number) =>
  wave(frames, (frame) => {
    const phase = (2 * Math.PI * hz * frame) / SECOND;
    const partials =
      Math.sin(phase) + Math.sin(8 * phase) / 2 + Math.sin(61 * phase) / 4;
    return 0.12 * partials * (1 - frame / frames) ** fall;
  });

/** Slots 0 to 3 of each scene are one-shots, and 4 to 6 loops. */
export const DJ_KIT: Kit = {
  pads: Object.fromEntries(
    [0, 12].flatMap((first) =>
      [0, 1, 2, 3, 4, 5, 6].map((pad) => {
        const [slot, isLoop] = [first + pad, pad > 3];
        const frames = isLoop ? 2 ** (pad - 2) * BEAT : (pad + 1) * 9000;
        const channel = (hz: number) =>
          tone(hz + 4 * slot, frames, isLoop ? 0 : 2);
        const right = pad % 2 ? undefined : channel(60);
        const muteGroup = pad === 1 || pad === 2 ? 1 : 0;
        return [
          slot,
          {
            wave: channel(50),
            right,
            isLoop,
            muteGroup,
            volume: 100 - slot,
            inCrossfade: pad > 0
          }
        ];
      })
    )
  )
};

export const DJ_PATTERN = pattern(
  { 0: [0, 4, 8, 12], 1: [2, 6, 10, 14], 2: [7, 15] },
  { swing: 20 }
);

/** Records a take that begins while loops run. The filter and the mix never rest. */
export async function recordSet({
  pads,
  clock,
  input,
  record
}: Props<{ pattern: Pattern; seconds: number }>) {
  pads.setPattern(input.pattern);
  pads.setEffects({ pitchSemitones: 3 });
  [4, 5, 17, 18].forEach(pads.hit);
  pads.setSequencer(true);
  await clock.wait(1300);

  const take = record(input.seconds * 48_000);
  for (let move = 0; take.ends.length === 0; move++) {
    const sweep = Math.sin(move / 50);
    pads.setEffects({
      filterType: sweep > 0 ? 'highpass' : 'lowpass',
      filterCutoff: sweep > 0 ? 0.7 * sweep : 1 + 0.8 * sweep,
      crossfade: move % 300 < 20 ? 1 : 0.5 + 0.5 * Math.sin(move / 37)
    });
    if (move % 23 === 0)
      pads.setEffects({ pitchSemitones: (((move / 23) * 7) % 25) - 12 });
    if (move % 17 === 0) pads.hit([3, 12, 13, 14, 15][(move / 17) % 5]);
    if (move % 190 === 0) pads.hit([6, 16, 4][(move / 190) % 3]);
    await clock.wait(16);
  }
  return take;
}

/** The set, live and rendered: their largest difference in decibels, and the take. */
export async function compareWithLive(play: Play) {
  const input = { pattern: DJ_PATTERN, seconds: 30 };
  const live = await play({ ...DJ_KIT, seconds: 32, input }, recordSet);
  const take = live.value;
  const { value: rendered } = await play(
    { ...DJ_KIT, seconds: 1, input: take },
    ({ render, input }) => render(input)
  );
  const sides = (['left', 'right'] as const).map((side) =>
    differenceDb(rendered[side], live[side].subarray(take.startFrame))
  );
  return { take, borders: rendered.borders, differenceDb: Math.max(...sides) };
}
