/** Where things are, in a checkout and in the installed package alike. */
import { existsSync } from 'node:fs';
import path from 'node:path';
import { readSettings } from 'backend';

export const ROOT = path.resolve(__dirname, '../..');
export const IS_CHECKOUT = existsSync(path.join(ROOT, 'yarn.lock'));
export const PREVIEW_DIR = path.join(ROOT, 'dist/preview');
export const STUDIO_DIR = path.dirname(require.resolve('studio/package.json'));

/** An installed package's own folder may be read-only. */
export function cacheDir(): string {
  return IS_CHECKOUT
    ? path.join(ROOT, '.cache')
    : path.join(readSettings(process.env).dataDir, 'cache');
}

/** `npm run` moves to the project's root, and keeps the user's folder in INIT_CWD. */
export function typedPath(typed: string): string {
  const { INIT_CWD = '', npm_lifecycle_event: script } = process.env;
  return path.resolve(script === process.argv[2] ? INIT_CWD : '', typed);
}
