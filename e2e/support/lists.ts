/** Reading Library's grid, and pulling any list to refresh it. */
import { expect, type Page } from '@playwright/test';

export function cardIds(page: Page) {
  return page
    .getByTestId(/^pack-card-/)
    .evaluateAll((cards) =>
      cards.map((card) => card.dataset.testid.slice('pack-card-'.length))
    );
}

export const expectCards = (page: Page, ids: string[]) =>
  expect.poll(() => cardIds(page)).toEqual(ids);

/** Drags a finger down a list. */
export async function pull(page: Page, listId = 'pack-grid') {
  const grid = page.getByTestId(listId);
  await expect(grid).toBeVisible();
  await grid.evaluate((list) => (list.scrollTop = 0));
  const { x, y } = await grid.boundingBox();
  const device = await page.context().newCDPSession(page);
  const touch = (type, ...drops) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: drops.map((drop) => ({ x: x + 8, y: y + drop }))
    });
  await touch('touchStart', 10);
  for (const drop of [50, 100, 150, 200]) await touch('touchMove', drop);
  await expect(page.getByRole('progressbar')).toHaveCSS('opacity', '1');
  await touch('touchEnd');
}
