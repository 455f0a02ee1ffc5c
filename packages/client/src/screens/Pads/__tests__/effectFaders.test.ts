import { NEUTRAL_EFFECTS } from 'logic';
import { effectStateSchema } from 'shared';

import { FILTER, MIX, PITCH } from '../effectFaders';

it.each([
  [PITCH, 5, '+5'],
  [PITCH, 0, '0'],
  [PITCH, -12, '−12'],
  [FILTER, 0, 'Open'],
  [FILTER, -50, 'LP 630'],
  [FILTER, -32, 'LP 2.2k'],
  [FILTER, 100, 'HP 20k'],
  [MIX, 0, 'A + B'],
  [MIX, -20, 'A 70%'],
  [MIX, 50, 'B only']
])('names a value as a player would (%#)', (fader, value, text) => {
  expect(fader.format(value)).toBe(text);
});

describe.each(Object.entries({ PITCH, FILTER, MIX }))('%s', (_name, fader) => {
  it('is neutral at its centre', () => {
    expect(NEUTRAL_EFFECTS).toMatchObject(fader.effectsAt(0));
  });

  it('returns to every value from the effects that it stores', () => {
    for (let value = -fader.reach; value <= fader.reach; value++) {
      const effects = { ...NEUTRAL_EFFECTS, ...fader.effectsAt(value) };
      expect(effectStateSchema.partial().safeParse(effects).success).toBe(true);
      expect(fader.valueOf(effects)).toBe(value);
    }
  });
});
