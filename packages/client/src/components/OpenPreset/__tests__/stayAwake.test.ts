import { EventEmitter } from 'node:events';

import { stayAwake } from '../stayAwake';

const mockScreen = { isAwake: false, calls: 0 };
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake() {
    mockScreen.isAwake = true;
    mockScreen.calls++;
  },
  deactivateKeepAwake: () => (mockScreen.isAwake = false)
}));
jest.useFakeTimers();

let events;
let leave;
const sounds = (isSounding) => events.emit('lights', { isSounding });

beforeEach(() => {
  events = new EventEmitter();
  mockScreen.calls = 0;
  leave = stayAwake({
    on(name, listener) {
      events.on(name, listener);
      return () => events.off(name, listener);
    }
  });
});
afterEach(() => leave());

it('keeps the screen awake for as long as sound runs, and no longer', () => {
  sounds(true);
  jest.advanceTimersByTime(600_000);
  expect(mockScreen.isAwake).toBe(true);
  sounds(false);
  jest.advanceTimersByTime(10_000);
  expect(mockScreen.isAwake).toBe(false);
});

it('asks the system once for a run of separate hits', () => {
  for (let hit = 0; hit < 100; hit++) {
    sounds(true);
    sounds(false);
    jest.advanceTimersByTime(500);
  }
  expect(mockScreen).toEqual({ isAwake: true, calls: 1 });
});

it('lets the screen sleep as soon as the player leaves', () => {
  sounds(true);
  leave();
  expect(mockScreen.isAwake).toBe(false);
});
