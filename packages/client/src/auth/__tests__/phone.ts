/** Accounts and sharing on a fake phone, which can be started again on the same storage. */
import { disk } from '../../testing/disk';
import { fakeNetwork } from '../../testing/network';
import stored from '../__fixtures__/stored-v1.json';

export const ADA = stored.session.data;
export const BO = {
  token: 'new-token',
  user: { id: 'u2', handle: 'bo_b', avatarUrl: null }
};

export const settle = () => jest.advanceTimersByTimeAsync(0);

export const phone = { storage: null };

/** `keys` name the fixture's values that an earlier launch left. */
export function newPhone(...keys) {
  jest.useFakeTimers();
  disk.reset();
  phone.storage = jest.requireActual('react-native-mmkv').createMMKV();
  for (const key of keys) phone.storage.set(key, JSON.stringify(stored[key]));
}

function fakeNavigation() {
  const listeners = new Set();
  let routes = [{ name: 'Library' }];
  const show = (next) => {
    routes = next;
    listeners.forEach((listener) => listener());
  };
  const navigate = (name, params?) =>
    routes.at(-1).name === name || show([...routes, { name, params }]);
  return {
    navigate,
    dispatch: ({ payload }) => navigate(payload.name, payload.params),
    goBack: () => show(routes.slice(0, -1)),
    isReady: () => true,
    getRootState: () => ({ routes }),
    getCurrentRoute: () => routes.at(-1),
    addListener(_event, listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
}

/** Everything in memory is lost. `link` is the one that starts the app. */
export function launch(link = null) {
  jest.resetModules();
  jest.clearAllTimers();
  const calls = fakeNetwork();
  const navigationRef = fakeNavigation();
  const showToast = jest.fn();
  const createMMKV = jest.fn(() => phone.storage);
  jest.doMock('react-native-mmkv', () => ({ createMMKV }));
  jest.doMock('../../components', () => ({ showToast }));
  jest.doMock('../../navigation/navigationRef', () => ({ navigationRef }));
  jest.doMock('../../lib/crashReports', () => ({ reportError: jest.fn() }));
  const { Linking } = require('react-native');
  Linking.getInitialURL.mockResolvedValue(link);
  const auth = require('..');
  auth.attachToken();
  const { request } = require('../../lib/api');

  /** Resolves with the call as the native side gets it, and with its outcome. */
  async function get(url) {
    const outcome = request(require('zod').z.unknown(), { url }).catch(
      (error) => error
    );
    await settle();
    return { ...calls.at(-1), outcome };
  }

  async function answer(status, json?) {
    await settle();
    calls.at(-1).answer(status, json);
    await settle();
  }

  return {
    ...auth,
    ...{ calls, navigationRef, showToast, createMMKV, Linking, get, answer },
    screen: () => navigationRef.getCurrentRoute().name,
    signInAs: (session) =>
      Promise.all([
        auth.signInWithCode('a@b.c', '123456'),
        answer(200, session)
      ])
  };
}
