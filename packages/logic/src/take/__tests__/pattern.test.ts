import fc from 'fast-check';
import { patternSchema } from 'shared';

import {
  blankPattern,
  hasSteps,
  losesSteps,
  withLength,
  withoutSteps,
  withStepToggled
} from '../pattern';

const blank = blankPattern('night', 0);
const cell = fc.tuple(fc.nat(11), fc.nat(15));
const anyPattern = fc
  .array(cell)
  .map((cells) =>
    cells.reduce((pattern, at) => withStepToggled(pattern, ...at), blank)
  );

test('a toggle changes one step, and a second one undoes it', () => {
  fc.assert(
    fc.property(anyPattern, cell, (pattern, [pad, step]) => {
      const toggled = withStepToggled(pattern, pad, step);
      expect(toggled.steps[pad][step]).toBe(!pattern.steps[pad][step]);
      expect(toggled.steps[(pad + 1) % 12]).toBe(pattern.steps[(pad + 1) % 12]);
      expect(withStepToggled(toggled, pad, step)).toEqual(pattern);
    })
  );
});

test('32 steps repeat the 16, so going back loses nothing', () => {
  fc.assert(
    fc.property(anyPattern, (pattern) => {
      const long = patternSchema.parse(withLength(pattern, 32));
      expect(long.steps).toEqual(pattern.steps.map((row) => [...row, ...row]));
      expect(losesSteps(long, 16)).toBe(false);
      expect(withLength(long, 16)).toEqual(pattern);
    })
  );
});

test('a step only in the second half would be lost by shortening', () => {
  const long = withStepToggled(withLength(blank, 32), 3, 20);
  expect(losesSteps(long, 16)).toBe(true);
  expect(losesSteps(long, 32)).toBe(false);
});

test('clearing keeps the length and the swing', () => {
  const empty = { ...withLength(blank, 32), swing: 30 };
  const filled = withStepToggled(empty, 0, 0);
  expect([hasSteps(filled), hasSteps(empty)]).toEqual([true, false]);
  expect(withoutSteps(filled)).toEqual(empty);
});
