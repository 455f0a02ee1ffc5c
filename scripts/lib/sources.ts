/** Tells whether source files changed, by their content rather than their dates. */
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const NOT_SOURCE =
  /^(node_modules|__tests__|__fixtures__|ios|android|vendor|\..*|.*\.tsbuildinfo)$/;

/** The files at or under `entry`, in a fixed order, without tests and native projects. */
export function sourceFiles(entry: string): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(path.join(entry, name)));
}

export function hashSources(entries: string[]): string {
  const hash = createHash('sha256');
  for (const entry of entries) {
    for (const file of sourceFiles(entry)) {
      hash.update(path.relative(entry, file)).update(readFileSync(file));
    }
  }
  return hash.digest('hex').slice(0, 16);
}
