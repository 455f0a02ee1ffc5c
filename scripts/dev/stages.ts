/** The stages of `npm test`, quickest first. All of them run, so one run shows every failure. */
import { availableParallelism } from 'node:os';
import { RECIPES } from 'studio';

import { run } from '../lib/child';
import { messageOf } from '../lib/output';
import { buildPreview } from './preview';
import { sideBySide } from './sideBySide';
import { requirePackages, type SystemPackage } from './systemPackages';
import { tool } from './tool';

const TYPE_PROJECTS = [
  '.',
  'packages/client',
  'packages/client/tsconfig.web.json'
];
/** Twins give each platform its own import graph. Node's code is checked with the first. */
const CYCLE_FOLDERS = {
  android: ['backend', 'bench', 'e2e', 'packages', 'scripts', 'tools'],
  ios: ['packages/client'],
  web: ['packages/client']
};

interface Stage {
  needs?: SystemPackage[];
  check: () => Promise<void>;
}

const playwright = (args: string[]): Promise<void> =>
  run([...tool('@playwright/test', 'playwright'), 'test', ...args]);

export async function runBrowserTests(args: string[] = []): Promise<void> {
  await buildPreview();
  await playwright([
    '--reporter=list,./e2e/support/acceptanceReporter.ts',
    ...args
  ]);
}

async function runUnitTests(): Promise<void> {
  // Several test files need every pack, and would each render it at the same time.
  await sideBySide(
    RECIPES.map(({ id }) => ({
      command: [
        ...tool('tsx'),
        'packages/studio/src/measure/cli.ts',
        '--render-only',
        id
      ]
    }))
  );
  // Jest would leave a core idle, which on two cores doubles the wait.
  await run([...tool('jest'), `--maxWorkers=${availableParallelism()}`]);
}

const STAGES: Record<string, Stage> = {
  lint: {
    check: () =>
      sideBySide([
        { command: [...tool('eslint'), '.'] },
        { command: [...tool('prettier'), '--check', '.'] },
        { command: tool('knip') },
        ...Object.entries(CYCLE_FOLDERS).map(([PLATFORM, folders]) => ({
          command: [...tool('dependency-cruiser', 'depcruise'), ...folders],
          env: { PLATFORM }
        }))
      ])
  },
  types: {
    check: () =>
      sideBySide(
        TYPE_PROJECTS.map((project) => ({
          command: [...tool('typescript', 'tsc'), '-p', project]
        }))
      )
  },
  unit: { needs: ['ffmpeg', 'postgresql'], check: runUnitTests },
  sound: {
    needs: ['chromium', 'cmake', 'g++', 'make'],
    check: () => playwright(['--config', 'tools/sound-tests'])
  },
  phone: { check: () => run([...tool('tsx'), 'scripts/phone/check.ts']) },
  browser: { needs: ['chromium'], check: runBrowserTests },
  package: {
    needs: ['chromium'],
    check: () => playwright(['--config', 'tools/package-test'])
  }
};

export const STAGE_NAMES = Object.keys(STAGES);

export async function runStages(names: string[]): Promise<void> {
  const chosen = Object.entries(STAGES).filter(
    ([name]) => names.length === 0 || names.includes(name)
  );
  await requirePackages(chosen.flatMap(([, { needs = [] }]) => needs));
  const summary: string[] = [];
  for (const [name, { check }] of chosen) {
    console.log(`\n== ${name} ==`);
    const startMs = performance.now();
    let result = 'passed';
    await check().catch((error: unknown) => {
      console.error(messageOf(error));
      result = 'FAILED';
      process.exitCode = 1;
    });
    const seconds = Math.round((performance.now() - startMs) / 1000);
    summary.push(`${name} ${result} in ${seconds} s`);
  }
  console.log(['', ...summary].join('\n'));
}
