// Each test breaks one thing in a copy of the real native projects.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { checkAndroidSettings } from '../androidSettings';
import { missingFeatures, strayModules } from '../bundles';
import { checkIosSettings } from '../iosSettings';
import { checkLinking } from '../linking';
import { checkPaths } from '../paths';
import { CLIENT_DIR, withCopy } from '../project';

const GRADLE = 'android/app/build.gradle';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const PLIST = 'ios/DjBeatMaking/Info.plist';
const XCODE = 'ios/DjBeatMaking.xcodeproj/project.pbxproj';

const edit = (file, from, to) => (dir) => {
  const target = path.join(dir, file);
  writeFileSync(target, readFileSync(target, 'utf8').replace(from, to));
};
const remove = (file) => (dir) => rmSync(path.join(dir, file));

const faultsAfter = (damage, check) =>
  withCopy(CLIENT_DIR, (dir) => {
    damage(dir);
    return check(dir);
  });

function itFinds(check, cases) {
  it.each(Object.entries(cases))(
    'finds the fault in %s',
    async (word, damage) => {
      expect(await faultsAfter(damage, check)).toEqual([
        expect.stringContaining(word)
      ]);
    }
  );
}

describe('the path check', () => {
  itFinds(checkPaths, {
    'gradle-plugin': edit('android/settings.gradle', '../../../', '../'),
    'cli.js': edit(GRADLE, /..\/..\/(node_modules\/react-native\/cli)/, '$1'),
    'dotenvs.gradle': edit(GRADLE, 'dotenv.', 'dotenvs.'),
    'set_up.rb': edit('ios/Podfile', 'setup.rb', 'set_up.rb'),
    'with-env.sh': edit(XCODE, 'with-environment', 'with-env'),
    'SceneDelegate.swift': remove('ios/DjBeatMaking/SceneDelegate.swift'),
    'copy_firebase_config.sh': remove('ios/scripts/copy_firebase_config.sh'),
    'AppIcon.png': remove(
      'ios/DjBeatMaking/Images.xcassets/AppIcon.appiconset/AppIcon.png'
    ),
    'drawable/splash': remove('android/app/src/main/res/drawable/splash.xml')
  });
});

describe('the iOS settings check', () => {
  itFinds(checkIosSettings, {
    'closing tag': edit(PLIST, '</array>', ''),
    NSMicrophoneUsageDescription: edit(
      PLIST,
      '<dict>',
      '<dict><key>NSMicrophoneUsageDescription</key><string>x</string>'
    ),
    NSAllowsArbitraryLoads: edit(PLIST, /(Loads<\/key>\s*)<false/, '$1<true'),
    UISupportedInterfaceOrientations: edit(PLIST, /.*LandscapeLeft.*/, ''),
    setup_permissions: edit('ios/Podfile', /^setup_/m, '# setup_'),
    '15.1': edit(XCODE, 'TARGET = 15.5', 'TARGET = 15.1'),
    'SceneDelegate.swift': edit(
      XCODE,
      /.*SceneDelegate.swift in Sources \*\/,/,
      ''
    )
  });
});

describe('the Android settings check', () => {
  itFinds(checkAndroidSettings, {
    RECORD_AUDIO: edit(MANIFEST, 'tools:node="remove"', ''),
    allowBackup: edit(MANIFEST, 'Backup="false"', 'Backup="true"'),
    usesCleartextTraffic: edit(MANIFEST, '${usesCleartextTraffic}', 'true'),
    djbeatmaking: edit(MANIFEST, /<data .*/, ''),
    'signingConfigs.release': edit(GRADLE, 'Configs.release', 'Configs.debug')
  });
});

it('the linking check finds Firebase linked without its file', async () => {
  const faults = await faultsAfter(
    remove('react-native.config.js'),
    checkLinking
  );
  expect(faults).toContain(
    '@react-native-firebase/app links on ios without ios/GoogleService-Info.plist'
  );
}, 180_000);

it('the bundle check picks out what is meant for the preview or for tests', () => {
  const stray = [
    '/app/packages/client/src/data/files.web.ts',
    '/app/packages/client/web/main.tsx',
    '/app/packages/client/src/testing/render.tsx'
  ];
  const sources = [
    '/app/packages/client/src/data/files.ts',
    '/app/node_modules/@babel/runtime/helpers/extends.js',
    '/app/node_modules/react-native/index.js',
    '/app/node_modules/idb/build/index.js',
    ...stray
  ];
  expect(
    strayModules(sources, ['@babel/runtime', 'idb', 'react-native-web'])
  ).toEqual([...stray, 'idb']);
});

it('the bundle check finds what a phone lacks in our own source only', () => {
  const files = {
    'logic/a.ts': 'list.toSorted(); new Intl.DateTimeFormat();',
    'client/b.ts': 'new URL(link).host; new Intl.PluralRules();',
    'node_modules/i18next/index.js': 'new Intl.PluralRules();'
  };
  expect(
    missingFeatures({
      sources: Object.keys(files),
      sourcesContent: Object.values(files)
    })
  ).toEqual([
    expect.stringContaining('a.ts uses .toSorted('),
    expect.stringContaining('b.ts uses new URL('),
    expect.stringContaining('b.ts uses Intl.PluralRules')
  ]);
});
