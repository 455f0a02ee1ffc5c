/** Why an upload failed, in words for the player. */
import { ERROR_STATUS } from 'shared';

import { describeTakeFault } from '../data/takes';
import { t } from '../i18n';
import { ApiFailure } from '../lib/api';

export function describeShareFault(error: unknown): string {
  if (!(error instanceof ApiFailure)) return describeTakeFault(error);
  const { kind, status } = error;
  // These words stay after the connection is back. The offline banner says the rest.
  if (kind === 'unreachable') return t('tracks.share.cutOff');
  // By status, since a proxy refuses a large body without the backend's code.
  if (status === ERROR_STATUS.too_large) return t('tracks.share.tooLarge');
  if (status === ERROR_STATUS.invalid_video) return t('tracks.share.unusable');
  return describeTakeFault(error);
}
