/** The app's wallet, session and API client on a fake phone, over a line that a test can spoil. */
const DEPENDENCIES = ['axios', 'logic', 'shared', 'zod', 'zustand'].map(
  (name) => [name, require(name)]
);

function newDisk() {
  const values = new Map();
  return {
    values,
    getString: (key) => values.get(key),
    set: (key, text) => void values.set(key, text),
    remove: (key) => values.delete(key)
  };
}

/** Everything in memory is lost; `disk` stays. */
export function launch(url, disk = newDisk()) {
  jest.resetModules();
  const AppState = { currentState: 'active', addEventListener: jest.fn() };
  const sound = { instrument: () => null };
  const line = { isOnline: true, onChange: undefined };
  const mocks = [
    ...DEPENDENCIES,
    ['react-native', { AppState }],
    ['react-native-mmkv', { createMMKV: () => disk }],
    ['../../../audio', { sound }],
    ['../../../auth/social', {}],
    ['../../../components', { showToast: jest.fn() }],
    ['../../../i18n', { t: String }],
    ['../../../lib/crashReports', { reportError: jest.fn() }],
    ['../../../lib/settings', { API_URL: url }],
    [
      '../../../lib/connection',
      {
        isOnline: () => line.isOnline,
        onConnectionChange: (listener) => (line.onChange = listener),
        isBackendAnswer: () => true,
        noteReachable: jest.fn()
      }
    ],
    [
      '../../../navigation/navigationRef',
      { navigationRef: { isReady: () => false } }
    ],
    ['../../files', { files: { unbackedFolder: String } }]
  ];
  for (const [name, module] of mocks) jest.doMock(name, () => module);

  const axios = require('axios');
  const deliver = axios.getAdapter('http');
  const auth = require('../../../auth');
  const { changeSession } = require('../../../auth/session');
  const device = {
    ...require('..'),
    ...require('../schedule'),
    ...require('../sync'),
    ...auth,
    AppState,
    sound,
    disk,
    /** Each as `METHOD /path`. */
    requests: [],
    /** Stands between the app and the backend: `send()` gets the answer. */
    carry: (send) => send(),
    setOnline(isOnline) {
      line.isOnline = isOnline;
      line.onChange();
    },
    signIn: ({ token, id, handle }) =>
      changeSession(
        { token, user: { id, handle, avatarUrl: null } },
        'signedIn'
      )
  };
  require('../../../lib/api').http.defaults.adapter = (config) => {
    const name = `${config.method.toUpperCase()} ${config.url}`;
    device.requests.push(name);
    return device.carry(() => deliver({ ...config, proxy: false }), name);
  };
  auth.attachToken();
  device.keepWalletSynced();
  return device;
}

export function lost() {
  throw new (require('axios').AxiosError)('Network Error');
}
