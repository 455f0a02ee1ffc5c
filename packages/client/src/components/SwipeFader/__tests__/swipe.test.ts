import fc from 'fast-check';

import { beginSwipe, moveSwipe, stepLength } from '../swipe';

const PITCH = { min: -12, max: 12, neutral: 0 };
const FILTER = { min: -100, max: 100, neutral: 0 };

/** The value after each move, from a finger that landed at x = 0. */
function valuesAlong(from, xs, range = PITCH, stepPt = 13) {
  let swipe = beginSwipe({ id: 0, x: 0 }, from, range, stepPt);
  return xs.map((x) => (swipe = moveSwipe(swipe, x, range, stepPt)).value);
}
const upTo = (last) => Array.from({ length: last + 1 }, (_, x) => x);

it('never changes a value for a touch that only trembles', () => {
  const tremble = fc.array(fc.integer({ min: -4, max: 4 }));
  fc.assert(
    fc.property(fc.integer(FILTER), tremble, (from, xs) => {
      expect(valuesAlong(from, xs, FILTER, 0.7)).toEqual(xs.map(() => from));
    })
  );
});

it('gives each of the 25 pitch steps at least 12 pt of travel', () => {
  const values = valuesAlong(-12, upTo(400));
  for (let step = -12; step <= 12; step++) {
    const travelPt = values.filter((value) => value === step).length;
    expect(travelPt).toBeGreaterThanOrEqual(12);
  }
});

it('holds neutral for longer than any other step', () => {
  const values = valuesAlong(-3, upTo(90));
  const travelOf = (step) => values.filter((value) => value === step).length;
  expect(travelOf(0)).toBeGreaterThanOrEqual(travelOf(1) + 9);
  expect(values.some((value) => Object.is(value, -0))).toBe(false);
});

it('does not flutter when a finger rests between two steps', () => {
  const edge = valuesAlong(0, upTo(200)).indexOf(5);
  const resting = [edge, edge - 2, edge + 1, edge - 3, edge];
  expect(valuesAlong(0, resting)).toEqual([5, 5, 5, 5, 5]);
});

it('answers at once when a finger turns back from far past the end', () => {
  expect(valuesAlong(0, [900, 887])).toEqual([12, 11]);
});

it('reaches either end from the centre within the fader’s own width', () => {
  const stepPt = stepLength(140, FILTER, 0);
  expect(valuesAlong(0, [70], FILTER, stepPt)).toEqual([100]);
  expect(valuesAlong(0, [-70], FILTER, stepPt)).toEqual([-100]);
});

it('stays whole, in range, and moves only the way the finger does', () => {
  const path = fc.array(fc.integer({ min: -500, max: 500 }), { minLength: 2 });
  fc.assert(
    fc.property(fc.integer(PITCH), path, (from, xs) => {
      valuesAlong(from, xs).forEach((value, move, values) => {
        expect(Number.isInteger(value) && Math.abs(value) <= 12).toBe(true);
        const change = value - (values[move - 1] ?? from);
        expect(change * (xs[move] - (xs[move - 1] ?? 0))).not.toBeLessThan(0);
      });
    })
  );
});
