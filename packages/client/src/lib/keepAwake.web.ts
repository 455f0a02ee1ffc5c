/** The library does nothing in a browser, which has a wake lock of its own. */
export function keepAwake(): () => void {
  // Missing over plain HTTP, and refused on a low battery: the music plays on.
  const lock = navigator.wakeLock?.request().catch(() => undefined);
  return () => void lock?.then((held) => held?.release());
}
