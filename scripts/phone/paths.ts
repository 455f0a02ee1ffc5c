/**
 * Every file that the native projects name must exist. Only a real build
 * would otherwise notice a path that hoisting or a rename has broken.
 */
import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { read, readXcodeObjects, type XcodeObject } from './project';

const GRADLE_PATH = /\b(?:file|includeBuild)\(["']([^"']+)["']\)(?!\.exists)/g;

/** Each file, with the pattern of the paths that it gives relative to itself. */
const RELATIVE_PATHS: [file: string, pattern: RegExp][] = [
  ['android/settings.gradle', GRADLE_PATH],
  ['android/app/build.gradle', GRADLE_PATH],
  ['ios/scripts/check_api_url.rb', /require_relative '([^']+)'/g]
];

const ANDROID_MAIN = 'android/app/src/main';

function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join('/'));
}

function filesUnder(clientDir: string, folder: string): string[] {
  return readdirSync(path.join(clientDir, folder), {
    recursive: true,
    encoding: 'utf8'
  }).map((file) => path.posix.join(folder, ...file.split(path.sep)));
}

/** A package's file, as Node finds it from the app; otherwise as it was given. */
function inPackage(clientDir: string, file: string): string {
  const folders = createRequire(path.join(clientDir, 'index.js')).resolve.paths(
    file
  );
  return folders?.map((dir) => path.join(dir, file)).find(existsSync) ?? file;
}

function packageFiles(clientDir: string, xcode: XcodeObject[]): string[] {
  const phases = xcode.map((object) => object.shellScript ?? '').join('\n');
  return [
    ...captures(read(clientDir, 'ios/Podfile'), /node_require\('([^']+)'\)/g),
    ...captures(
      read(clientDir, 'android/app/build.gradle'),
      /project\(":([^"]+)"\)\.projectDir.*"\/([^"]+)"/g
    ).map((file) => file.replace('/', '/android/')),
    ...captures(phases, /\$REACT_NATIVE_PATH\/([^"]+)/g).map(
      (file) => `react-native/${file}`
    )
  ].map((file) => inPackage(clientDir, file));
}

/** The rest of the project's references are made by CocoaPods or the SDK. */
function xcodeFiles(xcode: XcodeObject[]): string[] {
  return xcode
    .flatMap((object) => [
      ...captures(object.path ?? '', /^(DjBeatMaking\/.+)/g),
      ...captures(object.shellScript ?? '', /\$SRCROOT\/([^"]+)/g)
    ])
    .map((file) => `ios/${file}`);
}

function catalogueImages(clientDir: string): string[] {
  return filesUnder(clientDir, 'ios/DjBeatMaking/Images.xcassets')
    .filter((file) => file.endsWith('Contents.json'))
    .flatMap((file) =>
      captures(read(clientDir, file), /"filename" ?: "([^"]+)"/g).map((image) =>
        path.join(file, '..', image)
      )
    );
}

/** Resources, such as `xml/data_extraction_rules`, that are used but not defined. */
function missingAndroidResources(clientDir: string): string[] {
  const files = filesUnder(clientDir, ANDROID_MAIN);
  const xml = files
    .filter((file) => file.endsWith('.xml'))
    .map((file) => read(clientDir, file))
    .join('\n');
  const defined = new Set([
    ...captures(files.join('\n'), /\/res\/([a-z]+)[^/\n]*\/(\w+)\./g),
    ...captures(xml, /<(color|string|style) name="(\w+)"/g)
  ]);
  // Names that start with abc_ are AppCompat's.
  return captures(xml, /@([a-z]+)\/(?!abc_)(\w+)/g).filter(
    (resource) => !defined.has(resource)
  );
}

export function checkPaths(clientDir: string): string[] {
  const xcode = Object.values(readXcodeObjects(clientDir));
  const named = [
    ...RELATIVE_PATHS.flatMap(([file, pattern]) =>
      captures(read(clientDir, file), pattern).map((target) =>
        path.join(file, '..', target)
      )
    ),
    ...packageFiles(clientDir, xcode),
    ...xcodeFiles(xcode),
    ...catalogueImages(clientDir)
  ];
  return [
    ...named.filter((file) => !existsSync(path.resolve(clientDir, file))),
    ...missingAndroidResources(clientDir)
  ].map((file) => `${file} is named but does not exist`);
}
