/** The steps that the wallet's and the Store's tests share. All start and end on Library. */
import { expect, type Page } from '@playwright/test';

import { signIn } from '../account/signIn';
import { goBack } from '../support';

export const shown = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

export const expectCoins = (page: Page, coins: number) =>
  expect(shown(page, 'open-store')).toHaveText(`${coins}`);

export async function checkOut(page: Page, buttonId: string) {
  await shown(page, 'open-store').click();
  await page.getByTestId(buttonId).click();
  await expect(page.getByTestId('restore-purchases')).toBeEnabled();
  await goBack(page);
}

export async function signInAs(page: Page, backend, email: string) {
  await shown(page, 'open-profile').click();
  await page.getByTestId('profile-sign-in').click();
  await signIn(page, backend, email);
  await goBack(page);
}

export async function signOut(page: Page) {
  await shown(page, 'open-profile').click();
  await page.getByTestId('sign-out').click();
  await expect(page.getByTestId('profile-sign-in')).toBeVisible();
  await goBack(page);
}
