/** Runs code in the page. Playwright's own calls count as a gesture, which would start audio. */
import type { CDPSession } from '@playwright/test';

export async function inPage(device: CDPSession, expression: string) {
  const { result, exceptionDetails } = await device.send('Runtime.evaluate', {
    expression,
    awaitPromise: true,
    returnByValue: true
  });
  if (exceptionDetails) throw new Error(result.description);
  return result.value;
}
