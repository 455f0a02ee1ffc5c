import { expect, type Page } from '@playwright/test';

import { apiSession, askForCode, enterCode, signIn } from './account/signIn';
import {
  endSessions,
  expectPublished,
  latestPosts,
  openProfile,
  share,
  test
} from './account/test';
import { goBack, openLibrary } from './support';

const EMAIL = 'ada@example.com';

const refusal = (page: Page) => page.getByTestId('sign-in').getByRole('alert');
const handle = (page: Page) => page.getByTestId('profile-handle');

async function openSignIn(page: Page, catalogue) {
  await openLibrary(page, catalogue.url);
  await openProfile(page);
  await page.getByTestId('profile-sign-in').click();
}

async function continueAs(page: Page, person: string) {
  await page.setExtraHTTPHeaders({ 'x-person': person });
  await page.getByRole('button', { name: 'Continue with Club' }).click();
}

test.describe('by email', () => {
  test.beforeEach(({ page, catalogue }) => openSignIn(page, catalogue));

  test('each slip is explained beside its field, and the session outlives a relaunch', async ({
    page,
    catalogue
  }) => {
    await page.getByTestId('sign-in-email').fill('ada@example');
    await page.getByTestId('sign-in-email').press('Enter');
    await expect(refusal(page)).toContainText('name@example.com');
    await askForCode(page, 'ad@example.com');
    await page.getByTestId('sign-in-change-address').click();
    await expect(page.getByTestId('sign-in-email')).toHaveValue(/^ad@/);
    await askForCode(page, ' Ada@Example.com ');
    await expect(page.getByTestId('sign-in-sent')).toContainText(
      `${EMAIL} is in the backend’s console`
    );

    await enterCode(page, '123');
    await expect(refusal(page)).toContainText('6 digits');
    const first = catalogue.codeFor(EMAIL);
    await page.getByTestId('sign-in-resend').click();
    await expect(page.getByTestId('toast')).toContainText('A new code');
    await enterCode(page, first);
    await expect(refusal(page)).toContainText('isn’t right');
    await enterCode(page, catalogue.codeFor(EMAIL).replace(/.../, '$& '));

    const shown = await handle(page).innerText();
    await page.reload();
    await openProfile(page);
    await expect(handle(page)).toHaveText(shown);
  });

  test('too many codes are refused with the time to wait', async ({
    page,
    catalogue
  }) => {
    for (let sent = 0; sent < 5; sent++) await apiSession(catalogue, EMAIL);
    await page.getByTestId('sign-in-email').fill(EMAIL);
    await page.getByTestId('sign-in-send').click();
    await expect(refusal(page)).toHaveText(/Try again in 1\d minutes/);
  });

  test('a backend that stays silent gives a toast, and keeps the address', async ({
    page
  }) => {
    await page.route('**/auth/email/start', () => undefined, { times: 1 });
    await page.getByTestId('sign-in-email').fill(EMAIL);
    await page.getByTestId('sign-in-send').click();
    await expect(page.getByTestId('toast')).toHaveText(/can’t be reached/, {
      timeout: 30_000
    });
    await page.getByTestId('sign-in-send').click();
    await expect(page.getByTestId('sign-in-sent')).toContainText(EMAIL);
  });

  test('a 401 on the feed opens Sign-in, which returns to the feed', async ({
    page,
    catalogue
  }) => {
    await signIn(page, catalogue);
    await expect(handle(page)).toBeVisible();
    await goBack(page);
    await page.getByTestId('tab-community').click();
    await expect(page.getByTestId('feed-top')).toBeVisible();
    await endSessions(catalogue);
    await page.getByTestId('feed-top').dispatchEvent('click');
    await expect(page.getByTestId('toast')).toContainText('signed out');
    await signIn(page, catalogue);
    await expect(page.getByTestId('feed-top')).toBeVisible();
  });
});

test.describe('at a provider', () => {
  test.beforeEach(({ provider }) => void provider);

  test('a verified address joins its account, back on the screen that asked', async ({
    page,
    catalogue
  }) => {
    const { user } = await apiSession(catalogue, EMAIL);
    await openSignIn(page, catalogue);
    await continueAs(page, 'ada');
    await expect(handle(page)).toContainText(user.handle);
    expect(page.url()).toBe(`${catalogue.url}/`);
  });

  test('a share waits through a cancelled sign-in, and is published after the next', async ({
    page,
    catalogue,
    onReview: _
  }) => {
    await share(page);
    await continueAs(page, '');
    await expect(page.getByTestId('toast')).toContainText('cancelled');
    await continueAs(page, 'ada');
    await expectPublished(page);
    expect(await latestPosts(catalogue)).toHaveLength(1);
  });
});
