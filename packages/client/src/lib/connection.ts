/**
 * Whether the backend can be reached. The system's word and unanswered requests
 * both take the app offline; only an answer from the backend brings it back.
 */
import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { create } from 'zustand';

import { API_URL } from './settings';

const PROBE_EVERY_MS = 4000;

const useConnection = create<boolean>(() => true);
let probeTimer: ReturnType<typeof setInterval> | undefined;

export const isOnline = useConnection.getState;
export const onConnectionChange = useConnection.subscribe;

export function useIsOnline(): boolean {
  return useConnection();
}

/** A proxy answers 502 to 504 on behalf of a backend that is down. */
export function isBackendAnswer(status: number): boolean {
  return status < 502 || status > 504;
}

function probe(): void {
  axios
    .head(`${API_URL}/tutorials`, {
      timeout: PROBE_EVERY_MS * 2,
      validateStatus: isBackendAnswer
    })
    .then(
      () => noteReachable(true),
      () => undefined
    );
}

export function noteReachable(isReachable: boolean): void {
  if (isReachable === isOnline()) return;
  clearInterval(probeTimer);
  if (!isReachable) probeTimer = setInterval(probe, PROBE_EVERY_MS);
  useConnection.setState(isReachable, true);
}

export function watchConnection(): () => void {
  // Left on, iOS would ping a third party's host every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) noteReachable(false);
    else if (!isOnline()) probe();
  });
}
