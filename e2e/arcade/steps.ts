/** The steps that the arcade's tests and its benchmark share. */
import { expect, type Page } from '@playwright/test';
import { LEVELS, starEntries, walletOf } from 'logic';

export async function openLevel(page: Page, id: string) {
  await page.getByTestId(id).click();
  await expect(page.getByTestId('level-notes').locator('canvas')).toBeVisible();
}

/** As if the first `count` levels had each been passed with one star. Ends on Arcade. */
export async function passLevels(page: Page, count: number) {
  const data = LEVELS.slice(0, count).flatMap((level) =>
    starEntries(walletOf([]), level, 1)
  );
  await page.evaluate(
    (wallet) => localStorage.setItem('beats\\wallet/guest', wallet),
    JSON.stringify({ v: 1, data })
  );
  await page.reload();
  await page.getByTestId('tab-arcade').click();
}
