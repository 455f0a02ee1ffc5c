/** The presets that the player has opened, so that Open returns to the last one. */
import { z } from 'zod';

import { reportError } from '../../lib/crashReports';
import { storedValue } from '../keyValue';
import { storedState } from '../storedState';

const used = storedState(
  storedValue({ key: 'used-presets', version: 1, schema: z.array(z.string()) }),
  []
);

/** The latest first. */
export const useUsedPresetIds = used.useValue;

export function notePresetUsed(presetId: string): void {
  try {
    used.set([presetId, ...used.get().filter((id) => id !== presetId)]);
  } catch (error) {
    // A full disk must not keep the preset from opening.
    reportError(error);
  }
}
