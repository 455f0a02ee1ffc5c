/** Builds the browser preview when its sources have changed. */
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { run } from '../lib/child';
import { PREVIEW_DIR, ROOT } from '../lib/paths';
import { hashSources, sourceFiles } from '../lib/sources';
import { tool } from './tool';

const SOURCES = [
  'packages/client',
  'packages/logic',
  'packages/shared',
  'yarn.lock'
];
/** Inside the build, so that whatever empties the folder takes the stamp too. */
const STAMP_FILE = path.join(PREVIEW_DIR, '.sources');
const COMPRESSIBLE = /\.(html|js|css|json|svg|wasm)$/;
/** The highest level takes half a minute on Skia's WebAssembly. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } };

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

export async function buildPreview(signal?: AbortSignal): Promise<void> {
  const stamp = hashSources(SOURCES.map((source) => path.join(ROOT, source)));
  const built = await readFile(STAMP_FILE, 'utf8').catch(() => undefined);
  if (built === stamp) return;

  console.error('Building the browser preview…');
  await rm(STAMP_FILE, { force: true });
  await run([...tool('vite'), 'build'], {
    cwd: path.join(ROOT, 'packages/client'),
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
    signal
  });
  const files = sourceFiles(PREVIEW_DIR).filter((file) =>
    COMPRESSIBLE.test(file)
  );
  await Promise.all(files.map(precompress));
  await writeFile(STAMP_FILE, stamp);
}
