/** The steps that tests and benchmarks of every feature share. */
import { expect, type Page } from '@playwright/test';

/** The one way into the app. Ends on Library, past Onboarding on a first visit. */
export async function openLibrary(page: Page, url: string) {
  await page.goto(url);
  const next = page.getByTestId('onboarding-next');
  const search = page.getByTestId('library-search');
  await next.or(search).waitFor();
  if (await next.isVisible()) {
    await next.click();
    await next.click();
    await page.getByTestId('onboarding-start').click();
  }
  await expect(search).toBeVisible();
}

export const goBack = (page: Page) =>
  page
    .getByLabel(/\bback$/i)
    .filter({ visible: true })
    .click();

/** Ends on Pack detail. */
export async function download(page: Page, id: string) {
  await page.getByTestId(`pack-card-${id}`).click();
  await page.getByTestId('pack-download').click();
  await expect(page.getByTestId('pack-open')).toBeVisible();
}
