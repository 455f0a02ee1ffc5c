/** How a take's length and name are written. */

/** `m:ss`, in whole seconds gone by. */
export function formatDuration(ms: number): string {
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Numbers a new take after the others, under a name that none of them has. */
export function nextTakeName(
  names: readonly string[],
  numbered: (number: number) => string
): string {
  const taken = new Set(names);
  let number = names.length + 1;
  while (taken.has(numbered(number))) number++;
  return numbered(number);
}
