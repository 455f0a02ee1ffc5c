import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { LEVELS } from 'logic';
import { STARTER_PACK_ID } from 'shared';

import { openLevel } from '../../e2e/arcade/steps';
import { launch, stopAll, whenReady } from '../../scripts/__fixtures__/launch';
import { makePackage } from '../../scripts/dev/package';
import {
  download,
  launchChromium,
  openLibrary,
  PHONE
} from '../../e2e/support';

const TUTORIALS_DIR = join(__dirname, '../../packages/studio/tutorials');

/** Runs in the page, and keeps the peak of whatever reaches the speakers. */
function listen() {
  const connect = AudioNode.prototype.connect;
  window.heardPeak = 0;
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode) {
      const analyser = new AnalyserNode(this.context, { fftSize: 32_768 });
      const samples = new Float32Array(analyser.fftSize);
      connect.call(this, analyser);
      setInterval(() => {
        analyser.getFloatTimeDomainData(samples);
        window.heardPeak = Math.max(window.heardPeak, ...samples);
      }, 100);
    }
    return connect.call(this, target, ...rest);
  };
}

async function playStarter(url) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage(PHONE);
    await page.addInitScript(listen);
    await openLibrary(page, url);
    await download(page, STARTER_PACK_ID);
    await page.getByTestId('pack-open').tap();
    const heardPeak = () => page.evaluate(() => window.heardPeak);
    expect(await heardPeak()).toBe(0);
    await expect(async () => {
      await page.getByTestId('pad-0').tap();
      expect(await heardPeak()).toBeGreaterThan(0.05);
    }).toPass();

    // The notes are drawn by CanvasKit, which loads only now.
    await page.reload();
    await page.getByTestId('tab-arcade').tap();
    await openLevel(page, LEVELS[0].id);
  } finally {
    await browser.close();
  }
}

async function expectTutorials(url) {
  const tutorials = await (await fetch(`${url}/tutorials`)).json();
  expect(tutorials).toHaveLength(readdirSync(TUTORIALS_DIR).length);
  for (const { videoUrl } of tutorials.filter(({ kind }) => kind === 'video')) {
    expect((await fetch(url + videoUrl, { method: 'HEAD' })).status).toBe(200);
  }
}

test('the tarball installs in an empty folder, serves, and plays the starter pack', async () => {
  const cwd = mkdtempSync(join(tmpdir(), 'installed '));
  const run = (program, ...args) =>
    launch(program, args, { cwd, env: { DATA_DIR: '' } });
  try {
    writeFileSync(join(cwd, 'package.json'), '{}');
    const installing = run('npm', 'install', '--no-audit', await makePackage());
    expect(await installing.ended).toMatchObject({ code: 0 });
    const program = join(cwd, 'node_modules/.bin/dj-beat-making');
    const { url } = await whenReady(run(program, 'start'));
    expect((await run(program, 'pack:list').ended).out).toContain(
      STARTER_PACK_ID
    );
    await expectTutorials(url);
    await playStarter(url);
  } finally {
    await stopAll();
    rmSync(cwd, { recursive: true });
  }
});
