// Firebase's and React Native's own JavaScript run here, over a stand-in for
// the native side that keeps whatever it would send.
import firebaseJson from '../../../firebase.json';

const SECRETS = ['q7Zx91k', 'sam@example.com', 'For Sam', '/takes/'];
const leakyError = () =>
  Object.assign(
    new Error('Bearer q7Zx91k of sam@example.com: /data/takes/For Sam.wav'),
    { code: 'ENOSPC' }
  );
const settled = () => new Promise((resolve) => setImmediate(resolve));

function nativeFirebase(phone, isConfigured) {
  const app = { appConfig: { name: '[DEFAULT]' }, options: {} };
  return {
    NativeRNFBTurboApp: {
      getConstants: () => ({
        NATIVE_FIREBASE_APPS: isConfigured ? [app] : [],
        FIREBASE_RAW_JSON: '{}'
      }),
      addListener() {},
      removeListeners() {}
    },
    NativeRNFBTurboCrashlytics: {
      getConstants: () => ({
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled:
          firebaseJson['react-native']
            .crashlytics_javascript_exception_handler_chaining_enabled
      }),
      setAttribute: async () => null,
      logPromise: async (line) => phone.logs.push(line),
      recordErrorPromise: async (report) => phone.nonFatals.push(report),
      crashWithStackPromise: async (report) => phone.crashes.push(report)
    }
  };
}

function launch({
  isLinked = true,
  isConfigured = true,
  isDebug = false
} = {}) {
  jest.resetModules();
  global.__DEV__ = isDebug;
  const phone = { nonFatals: [], crashes: [], logs: [] };

  const modules = isLinked ? nativeFirebase(phone, isConfigured) : {};
  const { TurboModuleRegistry } = require('react-native');
  const builtIn = TurboModuleRegistry.get;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => modules[name] ?? builtIn(name));
  jest.doMock('react-native/Libraries/Core/NativeExceptionsManager', () => ({
    default: {
      reportException: (data) => data.isFatal && phone.crashes.push(data)
    }
  }));

  const manager = require('react-native/Libraries/Core/ExceptionsManager');
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    manager.default.handleException(error, isFatal)
  );
  global.HermesInternal = {
    enablePromiseRejectionTracker(tracker) {
      phone.reject = (reason) => tracker.onUnhandled(1, reason);
    }
  };

  const { startCrashReports, reportError } = require('../crashReports');
  startCrashReports();
  return Object.assign(phone, { reportError });
}

function expectNoSecrets(phone) {
  for (const secret of SECRETS) {
    expect(JSON.stringify(phone)).not.toContain(secret);
  }
}

let localLog;
beforeEach(() => {
  localLog = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

describe('with Firebase', () => {
  it.each([
    ['a reported error', (phone) => phone.reportError(leakyError())],
    ['an unhandled rejection', (phone) => phone.reject(leakyError())],
    ['an uncaught non-fatal error', () => ErrorUtils.reportError(leakyError())]
  ])('%s is recorded once, redacted, and the app lives', async (_, fail) => {
    const phone = launch();
    fail(phone);
    await settled();

    expect(phone.nonFatals).toMatchObject([{ message: 'Error ENOSPC' }]);
    expect(phone.nonFatals[0].frames[0].fn).toBe('leakyError');
    expect(phone.crashes).toEqual([]);
    expectNoSecrets(phone);
  });

  it.each([
    ['an uncaught error', leakyError()],
    ['a thrown string', leakyError().message]
  ])('%s is one redacted crash', async (_, thrown) => {
    const phone = launch();
    ErrorUtils.reportFatalError(thrown);
    await settled();

    expect(phone.crashes).toHaveLength(1);
    expect(phone.nonFatals).toEqual([]);
    expectNoSecrets(phone);
  });
});

it.each([
  ['without Firebase linked', { isLinked: false }],
  ['with Firebase linked but not configured', { isConfigured: false }],
  ['in a debug build', { isDebug: true }]
])('%s, the app starts and logs errors in full', async (_, build) => {
  const phone = launch(build);
  const error = leakyError();
  phone.reportError(error);
  await settled();

  expect(localLog).toHaveBeenCalledWith(error);
  expect(phone.nonFatals).toEqual([]);
});
