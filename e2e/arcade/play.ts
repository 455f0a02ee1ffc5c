/** Plays levels and lessons by touches that are timed inside the page. */
import path from 'node:path';
import type { Page } from '@playwright/test';
import {
  beatLengthMs,
  type Chart,
  COUNT_IN_BEATS,
  LEVEL_BPM,
  sceneChanges
} from 'logic';

export interface TimedTouch {
  testId: string;
  timeMs: number;
}

export interface Playing {
  /** The button that starts the count-in. */
  button?: string;
  /** From the first click to time 0. */
  leadMs?: number;
  /** After a pause, only the backing says where in the piece the run is. */
  followsLoop?: boolean;
}

/** Presses the button, and returns after the last touch. */
export async function playTouches(
  page: Page,
  touches: TimedTouch[],
  {
    button = 'run-start',
    followsLoop = false,
    leadMs = followsLoop ? 0 : COUNT_IN_BEATS * beatLengthMs(LEVEL_BPM)
  }: Playing = {}
) {
  await page.addScriptTag({ path: path.join(__dirname, 'player.js') });
  await page.evaluate('player.listen()');
  await page.getByTestId(button).waitFor();
  await Promise.all([
    page.evaluate(
      ([timed, options]) => window.player.play(timed, options),
      [touches.toSorted((a, b) => a.timeMs - b.timeMs), { leadMs, followsLoop }]
    ),
    page.getByTestId(button).click()
  ]);
}

/** Every note on its pad, and every change of scene on its button. */
export function touchesOf(chart: Chart, lateMs = 0): TimedTouch[] {
  return [
    ...chart.map(({ pad, timeMs }) => ({ testId: `pad-${pad}`, timeMs })),
    ...sceneChanges(chart).map(({ scene, timeMs }) => ({
      testId: `scene-${'ab'[scene]}`,
      timeMs
    }))
  ].map((touch) => ({ ...touch, timeMs: touch.timeMs + lateMs }));
}

export function playChart(
  page: Page,
  chart: Chart,
  { lateMs = 0, ...playing }: Playing & { lateMs?: number } = {}
) {
  return playTouches(page, touchesOf(chart, lateMs), playing);
}
