/** The door to react-native-audio-api and the system's audio session, in both its builds. */
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import {
  AudioContext,
  AudioManager,
  decodeAudioData,
  OfflineAudioContext
} from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from 'shared';

import type { AudioPlatform } from './platform';

export const device: AudioPlatform = {
  createContext: () => new AudioContext({ sampleRate: SAMPLE_RATE_HZ }),
  createOfflineContext: (frames) =>
    new OfflineAudioContext(2, frames, SAMPLE_RATE_HZ),
  decode: (bytes) => decodeAudioData(bytes, SAMPLE_RATE_HZ),

  async activate(context) {
    // On Android this is also the request for audio focus.
    AudioManager.observeAudioInterruptions(true);
    if (Platform.OS === 'ios') {
      // A video player ends the session behind the library's back, and the
      // library activates only a session that it believes to be inactive.
      await context.suspend();
      await AudioManager.setAudioSessionActivity(false).catch(() => undefined);
      // Playback is the category that the silent switch does not mute.
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default'
      });
      await AudioManager.setAudioSessionActivity(true);
    }
    await context.resume();
  },

  observeSession(listener) {
    const onUnplugged = () => {
      listener.onInterrupted('unplugged');
      listener.onAvailable();
    };
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') listener.onInterrupted('call');
      else if (AppState.currentState !== 'background') listener.onAvailable();
    });
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') onUnplugged();
    });
    // The library reports no route on Android, so our MainActivity does.
    DeviceEventEmitter.addListener('headphonesUnplugged', onUnplugged);
    AppState.addEventListener('change', (state) => {
      if (state === 'background') listener.onInterrupted('background');
      if (state === 'active') listener.onAvailable();
    });
  },

  setTimer(onDue, delayMs) {
    const timer = setTimeout(onDue, delayMs);
    return () => clearTimeout(timer);
  },
  nowMs: () => Date.now()
};
