import { expect } from '@playwright/test';

import { test } from './support';

async function swipe(page, fromX, toX) {
  const device = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x) => ({ x, y: 300 }))
    });
  await touch('touchStart', fromX);
  for (let step = 1; step <= 6; step++) {
    await touch('touchMove', fromX + ((toX - fromX) * step) / 6);
  }
  // The finger rests before it lifts: Chromium's momentum can carry past a card when frames are late.
  await page.waitForTimeout(200);
  await touch('touchEnd');
}

const expectCard = (page, name) =>
  expect(page.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });

test.beforeEach(({ page, catalogue }) => page.goto(catalogue.url));

test('three cards swipe both ways, and Start leads to Library for good', async ({
  page
}) => {
  await expectCard(page, 'Tap three loops');
  await swipe(page, 340, 40);
  await expectCard(page, 'Make it yours');
  await swipe(page, 40, 340);
  await expectCard(page, 'Tap three loops');
  await swipe(page, 340, 40);
  await expectCard(page, 'Make it yours');
  await expect(page.getByTestId('onboarding-start')).toHaveCount(0);
  await swipe(page, 340, 40);
  await expectCard(page, 'Learn, win, share');

  await page.getByTestId('onboarding-start').tap();
  await expect(page.getByTestId('pack-card-first-light')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('pack-card-first-light')).toBeVisible();
});

test('the card survives a turn of the phone, and the cards return until Start is pressed', async ({
  page
}) => {
  await page.getByTestId('onboarding-next').tap();
  await expectCard(page, 'Make it yours');
  await page.setViewportSize({ width: 844, height: 390 });
  const cards = page.getByTestId('onboarding-cards');
  await expect.poll(() => cards.evaluate((view) => view.scrollLeft)).toBe(844);
  await expectCard(page, 'Make it yours');

  await page.reload();
  await expectCard(page, 'Tap three loops');
});
