/** Why an upload failed, in words for the player. */
import { ERROR_STATUS } from 'shared';

import { describeTakeFault } from '../data/takes';
import { t } from '../i18n';
import { ApiFailure } from '../lib/api';

export function describeShareFault(error: unknown): string {
  // By status, since a proxy refuses a large body without the backend's code.
  const status = error instanceof ApiFailure ? error.status : undefined;
  if (status === ERROR_STATUS.too_large) return t('tracks.share.tooLarge');
  if (status === ERROR_STATUS.invalid_video) return t('tracks.share.unusable');
  return describeTakeFault(error);
}
