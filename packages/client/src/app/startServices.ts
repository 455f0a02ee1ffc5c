/** Everything that runs for the life of the app, started once before the first screen. */
import { attachToken, resumeSignIn } from '../auth';
import { scanPacks } from '../data/packs';
import { watchViewer } from '../data/posts';
import { recoverTakes } from '../data/takes';
import { keepWalletSynced } from '../data/wallet/schedule';
import { watchConnection } from '../lib/connection';
import { reportError } from '../lib/crashReports';
import { refreshQueriesWithApp } from '../lib/queries';
import { watchShares } from '../state/sharing';

const SERVICES: (() => unknown)[] = [
  // First, so that no request goes without it.
  attachToken,
  resumeSignIn,
  watchConnection,
  refreshQueriesWithApp,
  watchViewer,
  keepWalletSynced,
  scanPacks,
  watchShares,
  recoverTakes
];

/** A service that fails is reported, and never keeps the app or the others from starting. */
export function startServices(): void {
  for (const start of SERVICES) {
    new Promise((resolve) => resolve(start())).catch(reportError);
  }
}
