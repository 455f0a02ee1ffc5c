import sharp from 'sharp';

import { drawCover } from '..';

it('draws the same square picture for an id every time, and another for another id', async () => {
  const [first, again, other] = await Promise.all(
    ['dawn', 'dawn', 'dusk'].map((id) => drawCover(id))
  );
  expect(again.equals(first)).toBe(true);
  expect(other.equals(first)).toBe(false);
  expect(await sharp(first).metadata()).toMatchObject({
    format: 'png',
    width: 720,
    height: 720
  });
  expect((await sharp(first).stats()).channels[0].stdev).toBeGreaterThan(10);
});
