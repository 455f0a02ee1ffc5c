/** The Android settings that the app relies on, which an upgrade could quietly undo. */
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { missingLines, shapeFaults, URL_SCHEME } from './settingRules';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => ['uses-permission', 'intent-filter'].includes(tag)
});

/** Every permission in the manifest, and what happens to it. */
const permissionsSchema = z
  .array(z.object({ name: z.string(), node: z.string().default('ask') }))
  .transform((permissions) =>
    Object.fromEntries(
      permissions.map(({ name, node }) => [
        name.replace('android.permission.', ''),
        node
      ])
    )
  )
  .pipe(
    z.strictObject({
      INTERNET: z.literal('ask'),
      CAMERA: z.literal('ask'),
      RECORD_AUDIO: z.literal('remove'),
      READ_EXTERNAL_STORAGE: z.literal('remove'),
      WRITE_EXTERNAL_STORAGE: z.literal('remove')
    })
  );

const activitySchema = z.object({
  launchMode: z.literal('singleTask'),
  configChanges: z.string().includes('orientation'),
  screenOrientation: z.never('the app turns with the phone').optional(),
  'intent-filter': z
    .array(z.object({ data: z.object({ scheme: z.string() }).optional() }))
    .refine(
      (filters) => filters.some(({ data }) => data?.scheme === URL_SCHEME),
      `expected the scheme ${URL_SCHEME}`
    )
});

const manifestSchema = z.object({
  manifest: z.object({
    'uses-permission': permissionsSchema,
    application: z.object({
      allowBackup: z.literal('false'),
      dataExtractionRules: z.string(),
      // React Native's Gradle plugin makes it false in a release.
      usesCleartextTraffic: z.literal('${usesCleartextTraffic}'),
      activity: activitySchema
    })
  })
});

const REQUIRED_LINES = {
  'android/gradle.properties': [
    'newArchEnabled=true',
    'hermesEnabled=true',
    'disableAudioapiFFmpeg=true',
    'disableAudioapiStaticExternalLibs=true'
  ],
  'android/app/build.gradle': [
    '/dotenv.gradle',
    'signingConfig signingConfigs.release',
    'dependsOn(checkReleaseSettings)'
  ],
  'android/app/src/main/java/com/djbeatmaking/app/MainActivity.kt': [
    'fragmentFactory = RNScreensFragmentFactory()',
    'emitDeviceEvent("headphonesUnplugged")'
  ],
  'android/app/src/main/res/xml/data_extraction_rules.xml': [
    '<exclude domain="file" path="no-backup" />'
  ]
};

export function checkAndroidSettings(clientDir: string): string[] {
  const parse = (xml: string): unknown => parser.parse(xml);
  return [
    ...shapeFaults(clientDir, MANIFEST, parse, manifestSchema),
    ...missingLines(clientDir, REQUIRED_LINES)
  ];
}
