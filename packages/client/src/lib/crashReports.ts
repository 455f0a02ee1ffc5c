/**
 * The door to Firebase Crashlytics. Every error passes through `redactError`
 * on its way out. Debug builds, and builds made without Firebase's config
 * file, send nothing and log in full on the phone.
 */
import { TurboModuleRegistry } from 'react-native';

import { redactError } from './redactError';

/* eslint-disable @typescript-eslint/no-require-imports --
   Firebase throws on import where it is not linked. */

type FirebaseApp = typeof import('@react-native-firebase/app');
type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** React Native ships no type for this. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

let record = (error: unknown): void => console.error(error);

function hasFirebase(): boolean {
  return (
    TurboModuleRegistry.get('NativeRNFBTurboApp') !== null &&
    (require('@react-native-firebase/app') as FirebaseApp).getApps().length > 0
  );
}

/** Call once, before the app's other modules load. */
export function startCrashReports(): void {
  if (__DEV__ || !hasFirebase()) return;

  const { getCrashlytics, recordError } =
    require('@react-native-firebase/crashlytics') as Crashlytics;
  const crashlytics = getCrashlytics();
  record = (error) => recordError(crashlytics, redactError(error));

  // Crashlytics has just installed its handler, which treats every error as
  // fatal. By firebase.json it then ends the app itself, for a single report.
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    isFatal ? crash(redactError(error), true) : reportError(error)
  );

  // Crashlytics watches only the promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason)
  });
}

/** Records an unexpected error that the app survived. */
export function reportError(error: unknown): void {
  record(error);
}
