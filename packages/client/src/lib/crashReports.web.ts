/**
 * Crash reports in the browser preview. Crashlytics has no web build, so
 * errors go to the console and nothing leaves the machine.
 */

/** The browser already logs uncaught errors and unhandled rejections. */
export function startCrashReports(): void {}

export function reportError(error: unknown): void {
  console.error(error);
}
