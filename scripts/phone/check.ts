/** Everything about the phone builds that can be checked without a phone SDK. */
import { checkAndroidSettings } from './androidSettings';
import { checkBundle } from './bundles';
import { checkIosSettings } from './iosSettings';
import { checkLinking } from './linking';
import { checkPaths } from './paths';
import { CLIENT_DIR, type Check } from './project';
import { checkWorklets } from './worklets';

const CHECKS: Record<string, Check> = {
  'Paths in the native projects': checkPaths,
  'iOS settings': checkIosSettings,
  'Android settings': checkAndroidSettings,
  'Autolinking and codegen': checkLinking,
  'iOS release bundle': (dir) => checkBundle(dir, 'ios'),
  'Android release bundle': (dir) => checkBundle(dir, 'android'),
  // Last, since it holds this thread while the programs above run.
  Worklets: checkWorklets
};

async function faultsOf(check: Check): Promise<string[]> {
  try {
    return await check(CLIENT_DIR);
  } catch (error) {
    // Metro and codegen give their reasons on standard output.
    const { stdout = '' } = error as { stdout?: string };
    return [`${String(error)}\n${stdout}`.trim()];
  }
}

async function main(): Promise<void> {
  // Side by side, since much of each is a wait for one single-threaded program.
  const running = Object.entries(CHECKS).map(
    ([title, check]) => [title, faultsOf(check)] as const
  );
  for (const [title, result] of running) {
    const faults = new Set(await result);
    console.log(`${faults.size === 0 ? 'ok  ' : 'FAIL'} ${title}`);
    for (const fault of faults) console.log(`     ${fault}`);
    if (faults.size > 0) process.exitCode = 1;
  }
}

void main();
