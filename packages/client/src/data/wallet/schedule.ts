/** Keeps the wallet with the account, and decides when it syncs: never under a player's fingers. */
import { AppState } from 'react-native';

import { type InstrumentStatus, sound } from '../../audio';
import { onAccountChange } from '../../auth';
import { ApiFailure } from '../../lib/api';
import { onConnectionChange } from '../../lib/connection';
import { reportError } from '../../lib/crashReports';
import { canSync, syncWallet } from './sync';
import {
  adoptGuestWallet,
  forgetWallet,
  onWalletChange,
  showWalletInUse
} from './walletStore';

/** Brings what another device did, and repeats a sync that failed. */
const SYNC_EVERY_MS = 60_000;

let timer: ReturnType<typeof setTimeout> | undefined;

function syncIn(delayMs: number): void {
  clearTimeout(timer);
  if (canSync()) timer = setTimeout(syncUnlessPlaying, delayMs);
}

export function syncWalletSoon(): void {
  syncIn(0);
}

function syncOnceClosed(status: InstrumentStatus): void {
  if (status === 'closed') syncWalletSoon();
}

function syncUnlessPlaying(): void {
  if (AppState.currentState !== 'background') {
    const instrument = sound.instrument();
    if (instrument) return void instrument.on('status', syncOnceClosed);
    syncIn(SYNC_EVERY_MS);
  }
  syncWallet().catch((error: unknown) => {
    if (!(error instanceof ApiFailure)) reportError(error);
  });
}

export function keepWalletSynced(): void {
  onAccountChange(({ previous, reason }) => {
    showWalletInUse();
    if (previous && reason === 'deleted') forgetWallet(previous.id);
    adoptGuestWallet();
  });
  onWalletChange(syncWalletSoon);
  onConnectionChange(syncWalletSoon);
  AppState.addEventListener('change', syncWalletSoon);
  syncWalletSoon();
  // Finishes a sign-in that the app did not outlive.
  adoptGuestWallet();
}
