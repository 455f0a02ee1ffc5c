/** The browser's twin of the file door, on a page of its own. */
import path from 'node:path';
import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import fc from 'fast-check';

import { test } from './support';

const [{ text: twin }] = buildSync({
  entryPoints: [
    path.join(__dirname, '../packages/client/src/data/files/files.web.ts')
  ],
  bundle: true,
  write: false,
  globalName: 'door',
  footer: { js: 'window.files = door.files;' }
}).outputFiles;

test.beforeEach(async ({ page, catalogue }) => {
  await page.addInitScript(twin);
  await page.goto(`${catalogue.url}/tutorials`);
});

test('any run of appends and patches reads back as one file', async ({
  page
}) => {
  const steps = fc.array(
    fc.tuple(
      fc.stringMatching(/^[a-z]{0,9}$/),
      fc.option(fc.nat(), { freq: 2 })
    )
  );
  for (const run of fc.sample(steps, { numRuns: 60, seed: 1 })) {
    let expected = 'start';
    const writes = run.map(([text, place]) => {
      const offset =
        place === null ? expected.length : place % (expected.length + 1);
      expected =
        expected.slice(0, offset) + text + expected.slice(offset + text.length);
      return [text, place === null ? null : offset];
    });
    const written = await page.evaluate(async (all) => {
      await files.write('file', 'start');
      for (const [text, offset] of all) {
        if (offset === null) await files.append('file', text);
        else
          await files.writeAt('file', new TextEncoder().encode(text), offset);
      }
      return [await files.readText('file'), await files.size('file')];
    }, writes);
    expect(written).toEqual([expected, expected.length]);
  }
});

test('a folder moves and goes without its neighbours, across a reload', async ({
  page
}) => {
  await page.evaluate(async () => {
    for (const name of ['a/1', 'a/b/2', 'a0', 'a.x/3', 'to/old', 'gone/4']) {
      await files.write(`top/${name}`, name);
    }
    await files.move('top/a', 'top/to');
    await files.remove('top/gone');
  });
  await page.reload();
  const found = await page.evaluate(async () => [
    await files.list('top'),
    await files.list('top/to'),
    await (
      await fetch((await files.open('top/to/b/2', 'text/plain')).uri)
    ).text(),
    await files.size('top/a/1')
  ]);
  expect(found).toEqual([['a.x', 'a0', 'to'], ['1', 'b'], 'a/b/2', null]);
});
