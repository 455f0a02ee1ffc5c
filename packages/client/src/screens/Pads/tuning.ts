/**
 * What a player has set on a preset: its effects and its pads' settings. The
 * metronome is not among them, since leaving a preset switches it off.
 */
import { type Effects, NEUTRAL_EFFECTS } from 'logic';
import {
  effectStateSchema,
  type PadSettings,
  padSettingsSchema,
  type Preset
} from 'shared';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Instrument } from '../../audio';
import { showToast } from '../../components';
import { storedCollection, type StoredValue } from '../../data/keyValue';
import { t } from '../../i18n';
import { reportError } from '../../lib/crashReports';

/** By slot, and only the pads that were changed, so that a pack's update reaches the rest. */
type ChangedPads = Record<string, PadSettings | undefined>;

const storedEffects = storedCollection<Effects>({
  key: 'effects',
  version: 1,
  schema: effectStateSchema.omit({ presetId: true, metronomeOn: true })
});

const storedPads = storedCollection<ChangedPads>({
  key: 'pad-settings',
  version: 1,
  schema: z.record(z.string().regex(/^(1?\d|2[0-3])$/), padSettingsSchema)
});

export interface Tuning {
  /** As they are heard. */
  effects: StoreApi<Effects>;
  setEffects: (change: Partial<Effects>) => void;
  keepEffects: () => void;
  /** Undefined for a pad that is as the pack has it. */
  changedPad: (slot: number) => PadSettings | undefined;
  keepPad: (slot: number, settings: PadSettings | undefined) => void;
}

/** Two packs may use one preset id. */
const idOf = ({ packId, id }: Preset): string => `${packId}:${id}`;

function keep<Value>(stored: StoredValue<Value>, value: Value): void {
  try {
    stored.write(value);
  } catch (error) {
    reportError(error);
    showToast(t('pads.notKept'));
  }
}

export function keptEffects(preset: Preset): Effects {
  return storedEffects.at(idOf(preset)).read() ?? NEUTRAL_EFFECTS;
}

/** For an instrument just opened with `keptEffects`. Gives it the kept pad settings. */
export function restoreTuning(instrument: Instrument): Tuning {
  const id = idOf(instrument.preset);
  const effects = createStore(() => keptEffects(instrument.preset));
  const pads = storedPads.at(id).read() ?? {};
  for (const [slot, settings] of Object.entries(pads)) {
    if (settings) instrument.setPadSettings(Number(slot), settings);
  }
  return {
    effects,
    setEffects(change) {
      instrument.setEffects(change);
      effects.setState(change);
    },
    keepEffects: () => keep(storedEffects.at(id), effects.getState()),
    changedPad: (slot) => pads[slot],
    keepPad(slot, settings) {
      pads[slot] = settings;
      keep(storedPads.at(id), pads);
    }
  };
}
