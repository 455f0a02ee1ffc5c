import { LEVELS } from 'logic';

import { padRect } from '../../../components/PadGrid/geometry';
import { fallenY, fieldOf } from '../lanes';

const SIZE = { width: 296, height: 240 };
/** The grid reaches 4 pt past the lanes on each side. */
const GRID = { width: 304, height: 160, columns: 3 };

it.each(LEVELS)(
  'stands each lane of $id over its pad, clear of the others',
  ({ chart }) => {
    const { lanes } = fieldOf(chart, SIZE, 3);
    for (const { pad } of chart) {
      const { x, width, isUpper } = lanes[pad];
      const cell = padRect(pad, GRID);
      expect(x).toBeGreaterThanOrEqual(cell.x - 4);
      expect(x + width).toBeLessThanOrEqual(cell.x - 4 + cell.width);
      expect(isUpper).toBe(pad > 2);
    }
    const inOrder = Object.values(lanes).sort((a, b) => a.x - b.x);
    const overlaps = inOrder.filter(
      ({ x, width }, at) => x + width > inOrder[at + 1]?.x
    );
    expect(overlaps).toEqual([]);
  }
);

it('brings a note to the line as it is due, and keeps sixteenths apart', () => {
  const field = fieldOf(LEVELS[0].chart, SIZE, 3);
  expect(fallenY(field, 0)).toBe(field.lineY);
  expect(field.lineY - fallenY(field, 123)).toBeGreaterThan(field.noteHeight);
  expect([fallenY(field, 2000), fallenY(field, -500)]).toEqual([null, null]);
});
