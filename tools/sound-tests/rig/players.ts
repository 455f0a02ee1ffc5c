/** Starts either engine, and sends it scripts to play. */
import { fork } from 'node:child_process';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { build } from 'esbuild';

import { launchChromium } from '../../../e2e/support/chromium';
import type { Heard, Script, Setup } from './rehearse';

export type EngineName = 'phone' | 'chromium';

export type Play = <Value, Input = undefined>(
  setup: Setup<Input>,
  script: Script<Input, Value>
) => Promise<Heard<Value>>;

export interface EnginePlayer {
  play: Play;
  stop(): Promise<void> | void;
}

function startPhone(): EnginePlayer {
  const child = fork(path.join(__dirname, 'inPhone.ts'), {
    execArgv: ['--import', 'tsx', '--expose-gc'],
    // Has glibc hand freed samples back to the system, so that memory can be measured.
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: '65536' },
    serialization: 'advanced'
  });
  const play: Play = (setup, script) =>
    new Promise((resolve, reject) => {
      const onExit = (code, signal) =>
        reject(new Error(`The phone's engine crashed: ${signal ?? code}`));
      child.once('exit', onExit);
      child.once('message', ({ heard, error }) => {
        child.off('exit', onExit);
        return heard ? resolve(heard) : reject(error);
      });
      child.send([setup, String(script)]);
    });
  return { play, stop: () => void child.kill('SIGKILL') };
}

/** Bundles a module, with the library's web build, into a page. */
export async function runInPage(page: Page, entry: string): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.ts', '.ts', '.web.js', '.js'],
    logLevel: 'error'
  });
  await page.addScriptTag({ content: outputFiles[0].text });
}

async function startChromium(): Promise<EnginePlayer> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  await runInPage(page, path.join(__dirname, 'inBrowser.ts'));
  let sentPads;
  const play: Play = async ({ pads, ...rest }, script) => {
    // Samples cross into a page slowly, so a kit that is played again stays there.
    if (pads !== sentPads) {
      await page.evaluate((kit) => void (globalThis.pads = kit), pads);
      sentPads = pads;
    }
    return page.evaluate(
      ([setup, text]) =>
        globalThis.rehearse({ ...setup, pads: globalThis.pads }, text),
      [rest, String(script)] as const
    );
  };
  return { play, stop: () => browser.close() };
}

export async function startEngine(name: EngineName): Promise<EnginePlayer> {
  return name === 'phone' ? startPhone() : startChromium();
}
