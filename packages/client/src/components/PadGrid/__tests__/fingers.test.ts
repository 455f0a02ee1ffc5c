import fc from 'fast-check';

import { landFinger, liftFinger, moveFinger } from '../fingers';
import { padAt } from '../geometry';

const GRID = { width: 300, height: 400, columns: 3 };

/** Lands on the first point and moves through the rest. */
function slide(first, ...rest) {
  let fingers = landFinger([], 7, padAt(first, GRID), first);
  const entered = [];
  for (const point of rest) {
    const move = moveFinger(fingers, 7, point, GRID);
    fingers = move.fingers;
    if (move.entered !== null) entered.push(move.entered);
  }
  return { finger: fingers[0], entered };
}
const alongBottomRow = (...xs) => xs.map((x) => ({ x, y: 350 }));

it('enters each pad that a finger slides onto, once', () => {
  const path = alongBottomRow(50, 90, 120, 150, 190, 220, 250);
  expect(slide(...path).entered).toEqual([1, 2]);
});

it('enters a pad again when the finger comes back to it', () => {
  expect(slide(...alongBottomRow(50, 150, 50)).entered).toEqual([1, 0]);
});

it('enters nothing while a finger wobbles, wherever it landed', () => {
  const wobble = fc.integer({ min: -3, max: 3 });
  fc.assert(
    fc.property(
      fc.nat(299),
      fc.nat(399),
      fc.array(fc.tuple(wobble, wobble)),
      (x, y, offsets) => {
        const path = offsets.map(([dx, dy]) => ({ x: x + dx, y: y + dy }));
        const { finger, entered } = slide({ x, y }, ...path);
        expect(entered).toEqual([]);
        expect(finger.isStill).toBe(true);
      }
    )
  );
});

it('enters no more when a finger wobbles on the border that it has crossed', () => {
  const path = alongBottomRow(50, 111, 108, 111, 99, 102, 97);
  expect(slide(...path).entered).toEqual([1]);
});

it('lets go of a pad when the finger leaves the grid, and plays on its return', () => {
  expect(slide(...alongBottomRow(50, -30)).finger.pad).toBeNull();
  expect(slide(...alongBottomRow(50, -30, 50)).entered).toEqual([0]);
});

it('no longer counts a finger as still once it has strayed, even if it returns', () => {
  expect(slide(...alongBottomRow(50, 70, 50)).finger.isStill).toBe(false);
});

it('keeps a pad held until the last of its fingers lifts', () => {
  const at = { x: 50, y: 350 };
  const both = landFinger(landFinger([], 1, 0, at), 2, 0, at);
  expect(liftFinger(both, 1)).toMatchObject([{ id: 2, pad: 0 }]);
  expect(liftFinger(liftFinger(both, 1), 2)).toEqual([]);
});

it('ignores the moves of a finger that was cancelled', () => {
  expect(moveFinger([], 1, { x: 150, y: 350 }, GRID).entered).toBeNull();
});
