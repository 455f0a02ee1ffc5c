/** Signing in on a test's own backend: as the player does, or as somebody else. */
import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { Session } from 'shared';

/** The backend sends few codes to one address. */
const newAddress = () => `${randomUUID()}@example.com`;

export async function askForCode(page: Page, typed: string) {
  await page.getByTestId('sign-in-email').fill(typed);
  await page.getByTestId('sign-in-send').click();
  await expect(page.getByTestId('sign-in-code')).toBeVisible();
}

export async function enterCode(page: Page, typed: string) {
  await page.getByTestId('sign-in-code').fill(typed);
  await page.getByTestId('sign-in-submit').click();
}

/** Starts on Sign-in, and ends on the screen that asked for it. */
export async function signIn(page: Page, backend, email = newAddress()) {
  await askForCode(page, email);
  await enterCode(page, backend.codeFor(email));
  await expect(page.getByTestId('sign-in')).toHaveCount(0);
}

export async function apiSession(
  backend,
  email = newAddress()
): Promise<Session> {
  const post = (step: string, body: object) =>
    fetch(`${backend.url}/auth/email/${step}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body)
    });
  await post('start', { email });
  return (await post('finish', { email, code: backend.codeFor(email) })).json();
}
