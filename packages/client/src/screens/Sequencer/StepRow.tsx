/** One pad's steps. A step that is on is filled and has a dot; each beat's first is numbered. */
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Pad } from 'shared';

import { Tappable } from '../../components';
import { StageText } from '../../components/controls/StageText';
import { padColors } from '../../components/PadGrid';
import { spaceKeyProps } from '../../components/spaceKey';
import { RADIUS, SPACE, useTheme } from '../../theme';

const STEPS_PER_BEAT = 4;

interface StepRowProps {
  pad: Pad;
  steps: boolean[];
  onToggle: (pad: number, step: number) => void;
}

interface StepProps extends Omit<StepRowProps, 'steps'> {
  step: number;
  isOn: boolean;
  color: string;
}

const Step = memo(function Step(props: StepProps): ReactElement {
  const { pad, step, isOn, color, onToggle } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isEvenBeat = Math.floor(step / STEPS_PER_BEAT) % 2 === 0;
  const ground = isEvenBeat ? colors.card : colors.canvas;
  const handlePress = (): void => onToggle(pad.index, step);
  return (
    <Tappable
      testID={`step-${pad.index}-${step}`}
      role='checkbox'
      aria-checked={isOn}
      aria-label={t('tracks.sequencer.step', {
        pad: pad.name,
        number: step + 1
      })}
      onPress={handlePress}
      {...spaceKeyProps(handlePress)}
      style={styles.step}>
      <View
        style={[
          styles.face,
          isOn
            ? { backgroundColor: color, borderColor: color }
            : { backgroundColor: ground, borderColor: colors.border }
        ]}>
        {isOn && (
          <View style={[styles.dot, { backgroundColor: colors.canvas }]} />
        )}
        {!isOn && step % STEPS_PER_BEAT === 0 && (
          <StageText variant='caption' tone='muted'>
            {step + 1}
          </StageText>
        )}
      </View>
    </Tappable>
  );
});

export const StepRow = memo(function StepRow({
  pad,
  steps,
  onToggle
}: StepRowProps): ReactElement {
  const color = useMemo(() => padColors(pad.color).lit, [pad.color]);
  return (
    <View style={styles.row}>
      {steps.map((isOn, step) => (
        <Step key={step} {...{ pad, step, isOn, color, onToggle }} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  step: { flex: 1, padding: 2 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.small
  },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill }
});
