/** The preset's BPM, what the pitch makes of it, and the beat within the bar. */
import { pitchedBpm } from 'logic';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Row } from '../../components';
import { StageText } from '../../components/controls/StageText';
import type { Board } from '../../components/PadGrid';
import { RADIUS, SPACE, useTheme } from '../../theme';
import type { Tuning } from './tuning';

const BEATS = [0, 1, 2, 3];
const DOT_PT = 6;

interface TempoProps {
  board: Board;
  tuning: Tuning;
}

function Bpm({ board, tuning }: TempoProps): ReactElement {
  const { t } = useTranslation();
  const { bpm } = board.instrument.preset;
  const pitch = useStore(tuning.effects, (now) => now.pitchSemitones);
  return (
    <StageText testID='bpm' variant='caption' tone='muted' style={styles.bpm}>
      {pitch === 0 ? (
        t('pads.bpm', { bpm })
      ) : (
        <Trans
          i18nKey='pads.pitchedBpm'
          values={{ bpm, pitched: pitchedBpm(bpm, pitch) }}
          components={{
            pitched: <StageText variant='caption' tone='caution' />
          }}
        />
      )}
    </StageText>
  );
}

interface BeatDotProps {
  beat: number;
  current: DerivedValue<number | null>;
}

function BeatDot({ beat, current }: BeatDotProps): ReactElement {
  const { colors } = useTheme();
  const lit = useAnimatedStyle(() => ({
    opacity: current.get() === beat ? 1 : 0.22
  }));
  return (
    <Animated.View
      style={[styles.dot, { backgroundColor: colors.text }, lit]}
    />
  );
}

export function Tempo(props: TempoProps): ReactElement {
  const { lights, nowMs } = props.board;
  const current = useDerivedValue(() => {
    const { clock } = lights.get();
    if (!clock) return null;
    const beats = Math.max(0, nowMs.get() - clock.originMs) / clock.beatMs;
    return Math.floor(beats) % BEATS.length;
  });
  return (
    <Row style={styles.tempo}>
      <Bpm {...props} />
      <View aria-hidden style={styles.dots}>
        {BEATS.map((beat) => (
          <BeatDot key={beat} beat={beat} current={current} />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tempo: { flexWrap: 'wrap', rowGap: 2 },
  bpm: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  dots: { flexDirection: 'row', gap: SPACE.xs },
  dot: { width: DOT_PT, height: DOT_PT, borderRadius: RADIUS.pill }
});
