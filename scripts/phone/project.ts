/** What the phone checks share: where the app is, and how to read and run it. */
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { parse } from '@bacons/xcode/json';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Looks at the app in a folder, and returns a line for each fault. */
export type Check = (clientDir: string) => string[] | Promise<string[]>;

const ROOT = path.resolve(__dirname, '../..');
export const NODE_MODULES = path.join(ROOT, 'node_modules');
export const CLIENT_DIR = path.join(ROOT, 'packages/client');

/** Left by a real build or holding a publisher's own files; never copied. */
const LOCAL_ONLY =
  /^(node_modules|src|vendor|build|Pods|\.cxx|\.gradle|google-services\.json|GoogleService-Info\.plist)$/;

export function read(clientDir: string, file: string): string {
  return readFileSync(path.join(clientDir, file), 'utf8');
}

type Dependencies = Record<string, string>;

export function readPackage(clientDir: string): {
  dependencies: Dependencies;
  devDependencies: Dependencies;
} {
  return JSON.parse(read(clientDir, 'package.json')) as ReturnType<
    typeof readPackage
  >;
}

/** The fields that the checks read, from any kind of object in the project. */
export interface XcodeObject {
  isa: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  shellScript?: string;
  buildSettings?: Record<string, unknown>;
}

export function readXcodeObjects(
  clientDir: string
): Record<string, XcodeObject> {
  const text = read(clientDir, 'ios/DjBeatMaking.xcodeproj/project.pbxproj');
  return parse(text).objects as Record<string, XcodeObject>;
}

/** Resolves with the program's output, or rejects with its errors. */
export async function run(
  program: string,
  args: string[],
  options: { cwd: string; env?: NodeJS.ProcessEnv }
): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, {
    ...options,
    maxBuffer: Infinity
  });
  return stdout;
}

export function reactNative(
  args: string[],
  options: Parameters<typeof run>[2]
): Promise<string> {
  const cli = path.join(NODE_MODULES, 'react-native/cli.js');
  return run(process.execPath, [cli, ...args], options);
}

export async function withScratchDir<T>(
  work: (dir: string) => Promise<T>
): Promise<T> {
  const dir = await mkdtemp(path.join(tmpdir(), 'phone-check-'));
  try {
    return await work(dir);
  } finally {
    await rm(dir, { recursive: true, force: true });
  }
}

/** Lends a copy of the native projects as a fresh clone has them, free to change. */
export function withCopy<T>(
  clientDir: string,
  work: (copyDir: string) => T | Promise<T>
): Promise<T> {
  const appSource = path.join(clientDir, 'android/app/src');
  return withScratchDir(async (root) => {
    const copyDir = path.join(root, 'packages/client');
    await cp(clientDir, copyDir, {
      recursive: true,
      filter: (file) =>
        file === appSource || !LOCAL_ONLY.test(path.basename(file))
    });
    await symlink(NODE_MODULES, path.join(root, 'node_modules'), 'junction');
    return work(copyDir);
  });
}
