/** The iOS settings that the app relies on, which an upgrade could quietly undo. */
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { parse as parsePlist } from '@expo/plist/build/parse';
import { z } from 'zod';

import { readXcodeObjects } from './project';
import { missingLines, shapeFaults, URL_SCHEME } from './settingRules';

const DEPLOYMENT_TARGET = '15.5';
const INFO_PLIST = 'ios/DjBeatMaking/Info.plist';

const purpose = z.string().min(1);
const orientations = z
  .array(z.string())
  .refine(
    (names) =>
      ['Portrait', 'LandscapeLeft', 'LandscapeRight'].every((way) =>
        names.includes(`UIInterfaceOrientation${way}`)
      ),
    'expected upright and both sides'
  );

const infoSchema = z.object({
  CADisableMinimumFrameDurationOnPhone: z.literal(true),
  CFBundleDisplayName: z.literal('Dj Beat Making'),
  CFBundleURLTypes: z.tuple([
    z.object({ CFBundleURLSchemes: z.tuple([z.literal(URL_SCHEME)]) })
  ]),
  NSAppTransportSecurity: z.strictObject({
    NSAllowsArbitraryLoads: z.literal(false),
    NSAllowsLocalNetworking: z.boolean()
  }),
  NSCameraUsageDescription: purpose,
  NSMicrophoneUsageDescription: z.never('the app has no microphone').optional(),
  NSPhotoLibraryAddUsageDescription: purpose,
  NSPhotoLibraryUsageDescription: purpose,
  UIApplicationSceneManifest: z.object({ UISceneConfigurations: z.object() }),
  UISupportedInterfaceOrientations: orientations,
  'UISupportedInterfaceOrientations~ipad': orientations
});

const REQUIRED_LINES = {
  'ios/Podfile': [
    `platform :ios, '${DEPLOYMENT_TARGET}'`,
    "setup_permissions(['Camera'])",
    "ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'",
    "ENV['DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'] = '1'"
  ],
  'ios/DjBeatMaking/AppDelegate.swift': [
    'setCategory(.playback',
    'setPreferredIOBufferDuration(',
    'setIsAudioSessionManagementDisabled(true)'
  ],
  'ios/DjBeatMaking/SceneDelegate.swift': ['RCTLinkingManager.application('],
  'ios/DjBeatMaking.xcodeproj/project.pbxproj': [
    'scripts/check_api_url.rb',
    'scripts/copy_firebase_config.sh',
    'TARGETED_DEVICE_FAMILY = "1,2"'
  ]
};

function projectFaults(clientDir: string): string[] {
  const objects = readXcodeObjects(clientDir);
  const compiled = Object.values(objects)
    .filter(({ isa }) => isa === 'PBXSourcesBuildPhase')
    .flatMap(({ files }) => files ?? [])
    .map((id) => objects[objects[id]?.fileRef ?? '']?.path);
  const uncompiled = readdirSync(path.join(clientDir, 'ios/DjBeatMaking'))
    .filter((file) => file.endsWith('.swift'))
    .filter((file) => !compiled.includes(`DjBeatMaking/${file}`));
  const otherTargets = Object.values(objects)
    .flatMap(({ buildSettings }) => (buildSettings ? [buildSettings] : []))
    .map((settings) => String(settings.IPHONEOS_DEPLOYMENT_TARGET))
    .filter((target) => target !== DEPLOYMENT_TARGET);
  return [
    ...uncompiled.map((file) => `The Xcode project does not compile ${file}`),
    ...otherTargets.map(
      (target) =>
        `The Xcode project targets ${target}, not ${DEPLOYMENT_TARGET}`
    )
  ];
}

export function checkIosSettings(clientDir: string): string[] {
  return [
    ...shapeFaults(clientDir, INFO_PLIST, parsePlist, infoSchema),
    ...missingLines(clientDir, REQUIRED_LINES),
    ...projectFaults(clientDir)
  ];
}
