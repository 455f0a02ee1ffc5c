/** Turns anything caught into words for a player, and reports what was not expected. */
import { t } from '../i18n';
import { ApiFailure } from './api';
import { reportError } from './crashReports';

export function describeFailure(error: unknown): string {
  if (error instanceof ApiFailure && error.kind === 'unreachable') {
    return t('common.unreachable');
  }
  if (error instanceof ApiFailure && error.retryAfterSeconds) {
    const minutes = Math.ceil(error.retryAfterSeconds / 60);
    return minutes > 60
      ? t('account.waitHours', { count: Math.ceil(minutes / 60) })
      : t('account.waitMinutes', { count: minutes });
  }
  reportError(error);
  return t('common.failed');
}
