/** The three effects as whole-number faders, and how their values read. */
import { cutoffHz, type Effects, filterAtSweep, sweepOfFilter } from 'logic';
import { MAX_PITCH_SEMITONES } from 'shared';

import { t } from '../../i18n';

export interface EffectFader {
  /** It runs from minus this to plus this, with neutral at 0. */
  reach: number;
  /** One step for a key or a screen reader. */
  stride: number;
  valueOf: (effects: Effects) => number;
  effectsAt: (value: number) => Partial<Effects>;
  format: (value: number) => string;
}

export const PITCH: EffectFader = {
  reach: MAX_PITCH_SEMITONES,
  stride: 1,
  valueOf: (effects) => effects.pitchSemitones,
  effectsAt: (pitchSemitones) => ({ pitchSemitones }),
  format: (value) => (value > 0 ? `+${value}` : value < 0 ? `−${-value}` : '0')
};

function formatHz(hz: number): string {
  const rounded = Number(hz.toPrecision(2));
  return rounded < 1000
    ? String(rounded)
    : t('pads.filter.kilohertz', { value: rounded / 1000 });
}

export const FILTER: EffectFader = {
  reach: 100,
  stride: 10,
  valueOf: (effects) => Math.round(sweepOfFilter(effects) * 100),
  effectsAt: (value) => filterAtSweep(value / 100),
  format(value) {
    if (value === 0) return t('pads.filter.open');
    const { filterType, filterCutoff } = filterAtSweep(value / 100);
    const cutoff = formatHz(cutoffHz(filterCutoff));
    return t(`pads.filter.${filterType}`, { cutoff });
  }
};

const crossfadeAt = (value: number): number => (value + 50) / 100;

export const MIX: EffectFader = {
  reach: 50,
  stride: 10,
  valueOf: (effects) => Math.round(effects.crossfade * 100) - 50,
  effectsAt: (value) => ({ crossfade: crossfadeAt(value) }),
  format(value) {
    if (value === 0) return t('pads.mix.both');
    const letter = t(`pads.sceneLetter.${value < 0 ? 0 : 1}`);
    if (Math.abs(value) === 50) return t('pads.mix.only', { letter });
    return t('pads.mix.toward', { letter, percent: 50 + Math.abs(value) });
  }
};
