/** Where unexpected errors go on a phone. */

/** Call once, before the app's other modules load. */
export function startCrashReports(): void {}

/** Records an unexpected error that the app survived. Never throws. */
export function reportError(error: unknown): void {
  console.error(error);
}
