/** Pitch, filter and mix. Pitch gets a row of its own, so that each step can be hit. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SHORTCUTS } from '../../components/controls/shortcuts';
import { SwipeFader, type SwipeFaderProps } from '../../components/SwipeFader';
import { SPACE } from '../../theme';
import { type EffectFader, FILTER, MIX, PITCH } from './effectFaders';
import type { Tuning } from './tuning';

const SEMITONE_PT = 13;

interface EffectProps extends Pick<
  SwipeFaderProps,
  'testID' | 'label' | 'style' | 'leastStepPt' | 'shortcuts'
> {
  tuning: Tuning;
  fader: EffectFader;
}

function Effect({ tuning, fader, ...rest }: EffectProps): ReactElement {
  const [value, setValue] = useState(fader.valueOf(tuning.effects.getState()));
  return (
    <SwipeFader
      {...rest}
      value={value}
      min={-fader.reach}
      max={fader.reach}
      neutral={0}
      stride={fader.stride}
      format={fader.format}
      onChange={(next) => tuning.setEffects(fader.effectsAt(next))}
      onSettle={(next) => {
        setValue(next);
        tuning.keepEffects();
      }}
    />
  );
}

export interface EffectStripProps {
  tuning: Tuning;
  faderHeight: number;
  /** Filter and mix have a row each too. */
  isStacked: boolean;
}

export function EffectStrip({
  tuning,
  faderHeight,
  isStacked
}: EffectStripProps): ReactElement {
  const { t } = useTranslation();
  const tall = { minHeight: faderHeight, flexGrow: 1 };
  const paired = [tall, !isStacked && styles.half];
  return (
    <View style={styles.strip}>
      <Effect
        testID='fx-pitch'
        label={t('pads.pitch')}
        tuning={tuning}
        fader={PITCH}
        leastStepPt={SEMITONE_PT}
        shortcuts={[
          SHORTCUTS.pitchDown,
          SHORTCUTS.pitchReset,
          SHORTCUTS.pitchUp
        ]}
        style={tall}
      />
      <View style={[styles.strip, isStacked ? styles.stack : styles.pair]}>
        <Effect
          testID='fx-filter'
          label={t('pads.filter.label')}
          tuning={tuning}
          fader={FILTER}
          style={paired}
        />
        <Effect
          testID='fx-mix'
          label={t('pads.mix.label')}
          tuning={tuning}
          fader={MIX}
          style={paired}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: SPACE.sm },
  stack: { flexGrow: 2 },
  pair: { flexDirection: 'row' },
  half: { flexBasis: 0 }
});
