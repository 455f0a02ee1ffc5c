/** The line under a take's name: its preset and when it was played. */
import type { Recording } from 'shared';

import { t } from '../../i18n';

/** Made once: making one costs far more than using it. */
const WHEN = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric'
});

export function describeTake({
  presetName,
  createdAt
}: Pick<Recording, 'presetName' | 'createdAt'>): string {
  const date = WHEN.format(new Date(createdAt));
  return t('tracks.detail', { preset: presetName, date });
}
