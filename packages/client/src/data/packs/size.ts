/** A size on disk, as a player reads it. Rounded up, so nothing is "0 MB". */
import { t } from '../../i18n';

export function formatSize(bytes: number): string {
  return t('library.megabytes', { size: Math.ceil(bytes / 100_000) / 10 });
}
