import fc from 'fast-check';

import { CARD_GAP, gridLayout, screenLayout } from '../layout';

test.each([
  [320, 456, 2, false],
  [390, 732, 2, false],
  [844, 278, 2, true],
  [820, 1068, 4, false],
  [820, 660, 4, false],
  [1180, 708, 4, true]
])('%i × %i has %i columns', (width, height, columns, isSidebar) => {
  const layout = screenLayout(width, height);
  expect(layout.isSidebar).toBe(isSidebar);
  expect(gridLayout(layout.gridWidth, 1).columns).toBe(columns);
});

test('large text gets one card a row on a phone, with a taller caption', () => {
  const captionOf = ({ cardHeight, coverHeight }) => cardHeight - coverHeight;
  expect(gridLayout(390, 2).columns).toBe(1);
  expect(captionOf(gridLayout(390, 2))).toBeGreaterThan(
    1.5 * captionOf(gridLayout(390, 1))
  );
});

test('a row always fits between the margins', () => {
  const fontScale = fc.double({ min: 0.8, max: 3.5, noNaN: true });
  fc.assert(
    fc.property(
      fc.integer({ min: 320, max: 1400 }),
      fontScale,
      (width, scale) => {
        const { columns, cardWidth } = gridLayout(width, scale);
        expect(columns * (cardWidth + CARD_GAP) - CARD_GAP).toBeLessThanOrEqual(
          width - 32
        );
      }
    )
  );
});
