import fc from 'fast-check';

import { gridColumns, padAt, padRect, padsIn } from '../geometry';

const grids = fc.record({
  width: fc.integer({ min: 200, max: 1400 }),
  height: fc.integer({ min: 200, max: 1400 }),
  columns: fc.constantFrom(3, 4)
});

it('is three wide upright and four wide on its side', () => {
  expect(gridColumns({ width: 390, height: 844 })).toBe(3);
  expect(gridColumns({ width: 844, height: 390 })).toBe(4);
});

it('puts the first pad bottom left and the last top right', () => {
  const grid = { width: 300, height: 400, columns: 3 };
  expect(padRect(0, grid)).toEqual({ x: 0, y: 300, width: 100, height: 100 });
  expect(padRect(11, grid)).toMatchObject({ x: 200, y: 0 });
});

it('gives every point of the grid to the pad whose cell holds it', () => {
  const share = fc.double({ min: 0, max: 0.9999, noNaN: true });
  fc.assert(
    fc.property(grids, share, share, (grid, across, down) => {
      const point = { x: across * grid.width, y: down * grid.height };
      const { x, y, width, height } = padRect(padAt(point, grid), grid);
      expect(Math.abs(point.x - x - width / 2)).toBeLessThan(width / 2 + 1e-6);
      expect(Math.abs(point.y - y - height / 2)).toBeLessThan(
        height / 2 + 1e-6
      );
    })
  );
});

it('spreads the bottom rows over the whole height when asked for fewer', () => {
  const grid = { width: 300, height: 400, columns: 3, rows: 2 };
  expect(padsIn(grid)).toEqual([0, 1, 2, 3, 4, 5]);
  expect(padRect(0, grid)).toEqual({ x: 0, y: 200, width: 100, height: 200 });
  expect(padAt({ x: 299, y: 0 }, grid)).toBe(5);
});

it('has no pad outside the grid', () => {
  const grid = { width: 300, height: 400, columns: 3 };
  expect(padAt({ x: -1, y: 10 }, grid)).toBeNull();
  expect(padAt({ x: 10, y: 400 }, grid)).toBeNull();
});
