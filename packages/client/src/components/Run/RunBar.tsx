/** The row above a run: the way out, the score so far, Pause, and how far there is to go. */
import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@xstate/react';
import { runLengthMs } from 'logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, SPACE, useTheme } from '../../theme';
import { SHORTCUTS } from '../controls/shortcuts';
import { StageText } from '../controls/StageText';
import { Fill, Row } from '../Row';
import { StageButton } from '../StageButton';
import type { Run } from './useRun';

function ScoreSoFar({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const text = useSelector(run.actor, ({ context: { score } }) =>
    score.notes + score.strays === 0 ? null : score.percent
  );
  return (
    <StageText testID='run-score' variant='figure'>
      {text !== null && t('arcade.percent', { percent: text })}
    </StageText>
  );
}

function Progress({ run }: { run: Run }): ReactElement {
  const { colors } = useTheme();
  const { timeMs, piece, board } = run;
  const lengthMs = runLengthMs(piece.chart, board.instrument.preset.bpm);
  const done = useAnimatedStyle(() => ({
    transform: [{ scaleX: clamp(timeMs.get() / lengthMs, 0, 1) }]
  }));
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <Animated.View
        style={[styles.done, { backgroundColor: colors.link }, done]}
      />
    </View>
  );
}

export function RunBar(props: { run: Run; title: string }): ReactElement {
  const { run, title } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRunning = useSelector(run.actor, (state) => state.matches('running'));
  return (
    <View style={styles.bar}>
      <Row>
        <StageButton
          testID='run-back'
          icon='back'
          label={t('common.back')}
          actsOnLift
          onPress={() => (isRunning ? run.pause() : navigation.goBack())}
          style={styles.back}
        />
        <Fill>
          <StageText role='heading' variant='title'>
            {title}
          </StageText>
        </Fill>
        <ScoreSoFar run={run} />
        <StageButton
          testID='run-pause'
          icon='pause'
          label={t('arcade.run.pause')}
          shortcut={SHORTCUTS.stopAll}
          disabled={!isRunning}
          onPress={run.pause}
        />
      </Row>
      <Progress run={run} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.sm },
  back: { marginHorizontal: -SPACE.md, backgroundColor: 'transparent' },
  track: { height: SPACE.xs, borderRadius: RADIUS.pill, overflow: 'hidden' },
  done: { flex: 1, transformOrigin: 'left' }
});
