/**
 * Makes a phone's release bundle and compiles it to Hermes bytecode. The
 * browser preview accepts imports and syntax that either step can refuse.
 */
import path from 'node:path';

import {
  NODE_MODULES,
  reactNative,
  read,
  readPackage,
  run,
  withScratchDir,
  type Platform
} from './project';

/** The builds of the compiler that React Native ships. There is none for Linux on Arm. */
const HERMESC: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe'
};

/** Babel compiles calls to its helpers into every bundle. */
const SHIPPED_TOOLS = ['@babel/runtime'];

const PREVIEW_OR_TEST_SOURCE =
  /\/packages\/client\/(web\/|src\/testing\/|src\/.*(\.web\.tsx?$|__(tests|fixtures)__))/;

/** The bundled files that are meant for the preview or for tests. */
export function strayModules(
  sources: string[],
  devDependencies: string[]
): string[] {
  const packages = [...devDependencies, 'canvaskit-wasm'].filter(
    (name) => !SHIPPED_TOOLS.includes(name)
  );
  const files = sources.map((file) => file.replaceAll('\\', '/'));
  return [
    ...files.filter((file) => PREVIEW_OR_TEST_SOURCE.test(file)),
    ...packages.filter((name) =>
      files.some((file) => file.includes(`/node_modules/${name}/`))
    )
  ];
}

/**
 * What the types promise but Hermes lacks, and React Native's URL classes, which
 * parse only part of an address. The type check keeps out the rest.
 */
const MISSING_ON_PHONES =
  /\.toSorted\(|\bnew URL(SearchParams)?\(|\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)[A-Z]\w+/g;

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

/** Libraries are left out: they test for such things before using them. */
export function missingFeatures({
  sources,
  sourcesContent
}: SourceMap): string[] {
  return sources.flatMap((file, index) => {
    if (file.includes('node_modules')) return [];
    const uses = sourcesContent[index]?.match(MISSING_ON_PHONES) ?? [];
    return uses.map((use) => `${file} uses ${use}, which a phone lacks`);
  });
}

async function compile(dir: string): Promise<void> {
  const machine = `${process.platform}-${process.arch}`;
  const binary = HERMESC[machine];
  if (binary === undefined) {
    console.log(`skip Bytecode: there is no hermesc for ${machine}`);
    return;
  }
  await run(
    path.join(NODE_MODULES, 'hermes-compiler/hermesc', binary),
    ['-emit-binary', '-O', '-w', '-out=app.hbc', 'app.js'],
    { cwd: dir }
  );
}

export function checkBundle(
  clientDir: string,
  platform: Platform
): Promise<string[]> {
  return withScratchDir(async (dir) => {
    await reactNative(
      [
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        // As in the real builds: Hermes has no use for minified source.
        '--minify=false',
        `--bundle-output=${path.join(dir, 'app.js')}`,
        `--sourcemap-output=${path.join(dir, 'app.map')}`
      ],
      { cwd: clientDir }
    );

    await compile(dir);

    const map = JSON.parse(read(dir, 'app.map')) as SourceMap;
    const { devDependencies } = readPackage(clientDir);
    const strays = strayModules(map.sources, Object.keys(devDependencies));
    return [
      ...strays.map((name) => `${name} does not belong on a phone`),
      ...missingFeatures(map)
    ];
  });
}
