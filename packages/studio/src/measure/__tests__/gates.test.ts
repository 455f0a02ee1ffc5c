/** The gates are only worth passing if a bad sound fails them. */
import * as band from '../../instruments';
import { RECIPES } from '../../recipes';
import { hit, play } from '../../score';
import { mixDown } from '../../score/mixdown';
import { planPresets } from '../../score/plan';
import { addInto, amplify, lengthOf, silence } from '../../synth/signal';
import { measure } from '../figures';
import { missedGates } from '../gates';
import { differenceDb, fingerprint, NEAR_COPY_DB } from '../likeness';

const [{ pads, track }] = planPresets(RECIPES[0]);
const padIn = (slot) => pads.find((pad) => pad.slot === slot);
const missed = (pad, sound = mixDown(pad)) =>
  missedGates(pad, measure(sound, track.key)).map((line) => line.split(' ')[0]);

it('catches a kick that is late, quiet or cut short', () => {
  const pad = padIn('kick');
  const kick = mixDown(pad);
  expect(missed(pad, kick)).toEqual([]);
  expect(missed(pad, addInto(silence(lengthOf(kick) + 96), kick, 96))).toEqual([
    'onsetMs'
  ]);
  expect(missed(pad, [kick[0].slice(0, 9000)])).toContain('lastSample');
  expect(missed(pad, amplify(kick, 0.7))).toEqual(['lufs']);
});

it.each([0.2, 1])('catches a stab that is %s semitones sharp', (semitones) => {
  const stab = (shift) => ({
    ...padIn('stab'),
    stages: [play(band.transposed(band.piano(), shift), 'X... A4')]
  });
  expect(missed(stab(0))).not.toContain('centsOff');
  expect(missed(stab(semitones))).toContain('centsOff');
});

it('catches a bass that a phone cannot play, and a loop that is cut mid-note', () => {
  const pad = {
    ...padIn('bass'),
    bars: 1,
    stages: [play(band.chip({ wave: 'sine' }), 'x R')]
  };
  const [sine] = mixDown(pad);
  expect(missed(pad, [sine])).toContain('phoneLossLu');
  expect(missed(pad, [sine.slice(0, 48_218)])).toEqual(
    expect.arrayContaining(['frames', 'seamStep'])
  );
});

it('counts a reseeded hit, and a loop at another tempo, as near-copies', () => {
  const difference = (pad, changes) =>
    differenceDb(
      ...[pad, { ...pad, ...changes }].map((each) =>
        fingerprint(mixDown(each), Boolean(pad.bars))
      )
    );
  expect(difference(padIn('kick'), { file: 'another seed' })).toBeLessThan(
    NEAR_COPY_DB
  );
  expect(
    difference(padIn('bass'), { track: { ...track, bpm: 126 } })
  ).toBeLessThan(NEAR_COPY_DB);
  expect(
    difference(padIn('kick'), {
      stages: [hit(band.kick({ seconds: 0.45, punchHz: 400 }))]
    })
  ).toBeGreaterThan(NEAR_COPY_DB);
});
