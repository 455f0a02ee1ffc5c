/**
 * Every pad of every pack, measured. The work runs in a child process, from
 * the render cache, because Jest's sandbox slows sample loops several times.
 */
import { execFileSync } from 'node:child_process';

import { MASTER_GAIN } from 'logic';

import { differenceDb, NEAR_COPY_DB } from '../../measure/likeness';
import { planPresets } from '../../score/plan';
import { RECIPES } from '..';

const presets = RECIPES.flatMap(planPresets);
let reports;

beforeAll(() => {
  const cli = require.resolve('../../measure/cli');
  const output = execFileSync(process.execPath, ['--import', 'tsx', cli, '--json'], {
    encoding: 'utf8',
    maxBuffer: Infinity
  });
  reports = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}, 900_000);

describe.each(presets.map(({ id }) => id))('%s', (id) => {
  const report = () => reports.find((candidate) => candidate.id === id);

  it('has 24 pads, each within the ranges for its role', () => {
    const { pads } = report();
    expect(pads).toHaveLength(24);
    expect(pads.flatMap(({ file, missed }) => missed.map((miss) => `${file}: ${miss}`))).toEqual([]);
  });

  it('stays under 0.7 after the master gain, with six loops and four pads playing', () => {
    expect(Math.max(...report().playingPeaks) * MASTER_GAIN).toBeLessThan(0.7);
  });
});

it('holds no two pads that are near-copies', () => {
  const pads = reports.flatMap((report) => report.pads);
  const copies = pads.flatMap((pad, n) =>
    pads
      .slice(0, n)
      .filter((other) => differenceDb(pad.fingerprint, other.fingerprint) < NEAR_COPY_DB)
      .map((other) => `${pad.file} and ${other.file}`)
  );
  expect(copies).toEqual([]);
});
