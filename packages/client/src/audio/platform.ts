/**
 * What the audio code needs from its surroundings. It is handed in, so the same
 * code runs on a phone, in a browser, and under test on a clock moved by hand.
 */
import type {
  AudioBuffer,
  AudioContext,
  OfflineAudioContext
} from 'react-native-audio-api';

import type { Interruption } from './contract';

export interface SessionListener {
  onInterrupted(reason: Interruption): void;
  /** The interruption is over, and the output may be started again. */
  onAvailable(): void;
}

export interface AudioPlatform {
  /** Contexts are stereo and, like decoded audio, at `SAMPLE_RATE_HZ`. */
  createContext(): AudioContext;
  createOfflineContext(frames: number): OfflineAudioContext;
  decode(bytes: ArrayBuffer): Promise<AudioBuffer>;
  /** Takes the system's audio session, whoever had it, and resumes the context. */
  activate(context: AudioContext): Promise<void>;
  observeSession(listener: SessionListener): void;
  /** Returns the way to cancel it. */
  setTimer(onDue: () => void, delayMs: number): () => void;
  nowMs(): number;
}
