/** What the server is built from, and hands on to its routes. */
import type { ShowCode } from './accounts/codeSender';
import type { Settings } from './settings';
import type { Store } from './store/store';

export interface ServerOptions {
  store: Store;
  settings: Settings;
  /** A built browser preview to serve at `/`. Its `assets/` are cached for ever. */
  previewDir?: string;
  /** Gets each sign-in code when no SMTP_URL is set. By default they are printed. */
  showCode?: ShowCode;
}
