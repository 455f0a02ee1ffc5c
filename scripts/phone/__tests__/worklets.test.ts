import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { withScratchDir } from '../project';
import { checkWorklets } from '../worklets';

const RULES = `
export function marked(n) { 'worklet'; return n; }
export function plain(n) { return n; }
export const SIZES = { pad: 44 };
export const BOARD = { size: 1, hit() {} };
`;

const faultsOf = (screen) =>
  withScratchDir(async (dir) => {
    const files = {
      'logic/src/rules.ts': RULES,
      'logic/src/index.ts': "export * from './rules';",
      'client/src/screen.ts': `
        import { BOARD, marked, plain, SIZES } from '../../logic/src';
        import { colord } from 'colord';
        import { useDerivedValue, withTiming } from 'react-native-reanimated';
        import { scheduleOnRN } from 'react-native-worklets';
        ${screen}`
    };
    for (const [file, text] of Object.entries(files)) {
      mkdirSync(path.join(dir, file, '..'), { recursive: true });
      writeFileSync(path.join(dir, file), text);
    }
    const faults = checkWorklets(path.join(dir, 'client'));
    return faults.map((fault) => fault.replace(/.*a worklet names /, ''));
  });

it('passes a worklet that names only what can cross to the UI thread', async () => {
  const screen = `useDerivedValue(() => {
    scheduleOnRN(plain, { plain: 1 }.plain);
    return withTiming(Math.max(...[SIZES.pad].map(marked)));
  });`;
  expect(await faultsOf(screen)).toEqual([]);
}, 60_000);

it('finds each mistake that only a phone would show', async () => {
  const screen = `
    useDerivedValue(() => plain(1));
    useDerivedValue(() => colord('red'));
    useDerivedValue(() => BOARD.size);
    function first() { 'worklet'; return second(); }
    function second() { 'worklet'; return 1; }`;
  expect(await faultsOf(screen)).toEqual([
    'plain, which is no worklet',
    'colord, which comes from colord',
    'BOARD, which holds functions',
    'second, which is declared after it'
  ]);
}, 60_000);
