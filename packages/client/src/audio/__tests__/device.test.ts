import { AppState, DeviceEventEmitter } from 'react-native';

import { device } from '../device';

/** The iOS session as the library keeps it: it believes its own record over the system. */
const mockSession = {
  category: 'ambient',
  isActive: false,
  isBelievedActive: false
};
const mockHandlers = {};

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    observeAudioInterruptions() {},
    addSystemEventListener: (name, handler) => (mockHandlers[name] = handler),
    setAudioSessionOptions: ({ iosCategory }) =>
      (mockSession.category = iosCategory),
    async setAudioSessionActivity(isOn) {
      if (isOn !== mockSession.isBelievedActive) mockSession.isActive = isOn;
      mockSession.isBelievedActive = isOn;
    }
  }
}));

async function sessionAtResume() {
  let seen;
  await device.activate({
    suspend: async () => {},
    resume: async () => (seen = { ...mockSession })
  });
  return seen;
}

test('the iOS category is playback before the first sound, so the silent switch mutes nothing', async () => {
  expect(await sessionAtResume()).toMatchObject({
    category: 'playback',
    isActive: true
  });
});

test('a session that a video player ended is activated again', async () => {
  Object.assign(mockSession, { isActive: false, isBelievedActive: true });
  expect(await sessionAtResume()).toMatchObject({ isActive: true });
});

test('calls, unplugging and the background interrupt; plugging in and a pulled-down panel do not', () => {
  const told = [];
  device.observeSession({
    onInterrupted: (reason) => told.push(reason),
    onAvailable: () => told.push('available')
  });
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  const toldOf = (happen) => {
    happen();
    return told.splice(0).join(', ');
  };

  expect([
    toldOf(() => mockHandlers.interruption({ type: 'began' })),
    toldOf(() => mockHandlers.interruption({ type: 'ended' })),
    toldOf(() => mockHandlers.routeChange({ reason: 'OldDeviceUnavailable' })),
    toldOf(() => DeviceEventEmitter.emit('headphonesUnplugged')),
    toldOf(() => mockHandlers.routeChange({ reason: 'NewDeviceAvailable' })),
    toldOf(() => onAppState('inactive')),
    toldOf(() => onAppState('background')),
    toldOf(() => onAppState('active'))
  ]).toEqual([
    'call',
    'available',
    'unplugged, available',
    'unplugged, available',
    '',
    '',
    'background',
    'available'
  ]);
});
