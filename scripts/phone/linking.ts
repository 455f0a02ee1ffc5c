/**
 * Runs autolinking and codegen as a phone build would: first as a fresh clone,
 * then with each platform's Firebase file added in turn.
 */
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  NODE_MODULES,
  PLATFORMS,
  reactNative,
  readPackage,
  run,
  withCopy,
  type Platform
} from './project';

const FIREBASE_FILES: Record<Platform, string> = {
  ios: 'ios/GoogleService-Info.plist',
  android: 'android/app/google-services.json'
};

interface Autolinking {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function isNative(name: string): boolean {
  return readdirSync(path.join(NODE_MODULES, name)).some(
    (entry) => entry === 'android' || entry.endsWith('.podspec')
  );
}

async function autolinkingFaults(
  clientDir: string,
  withFirebase: Platform[]
): Promise<string[]> {
  const { dependencies: linked } = JSON.parse(
    await reactNative(['config'], { cwd: clientDir })
  ) as Autolinking;
  const libraries = Object.keys(readPackage(clientDir).dependencies).filter(
    (name) => name !== 'react-native' && isNative(name)
  );

  return libraries.flatMap((name) =>
    PLATFORMS.flatMap((platform) => {
      const isLinked = Boolean(linked[name]?.platforms[platform]);
      const shouldLink =
        !name.startsWith('@react-native-firebase/') ||
        withFirebase.includes(platform);
      if (isLinked === shouldLink) return [];
      return isLinked
        ? `${name} links on ${platform} without ${FIREBASE_FILES[platform]}`
        : `${name} does not link on ${platform}`;
    })
  );
}

async function codegenFaults(
  clientDir: string,
  platform: Platform
): Promise<string[]> {
  const outputDir = path.join(clientDir, `codegen-${platform}`);
  await run(
    process.execPath,
    [
      path.join(
        NODE_MODULES,
        'react-native/scripts/generate-codegen-artifacts.js'
      ),
      `--path=${clientDir}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDir}`,
      // Otherwise part of the output goes into node_modules.
      '--forceOutputPath'
    ],
    // It leaves its working folders behind; this way they go with the copy.
    { cwd: clientDir, env: { ...process.env, TMPDIR: clientDir } }
  );
  const files = readdirSync(outputDir, { recursive: true, encoding: 'utf8' });
  return files.some((file) => file.includes('rnaudioapi'))
    ? []
    : [`Codegen for ${platform} left out the audio library`];
}

export function checkLinking(clientDir: string): Promise<string[]> {
  return withCopy(clientDir, async (copyDir) => {
    const withFirebase: Platform[] = [];
    const faults = await autolinkingFaults(copyDir, withFirebase);
    for (const platform of PLATFORMS) {
      writeFileSync(path.join(copyDir, FIREBASE_FILES[platform]), '');
      withFirebase.push(platform);
      faults.push(
        ...(await autolinkingFaults(copyDir, withFirebase)),
        ...(await codegenFaults(copyDir, platform))
      );
    }
    return faults;
  });
}
