/** The whole screen of a level or a lesson. They differ in their guide and their result. */
import { useSelector } from '@xstate/react';
import { type Score, targetsAt } from 'logic';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { READING_WIDTH, SPACE, useTheme } from '../../theme';
import { gridColumns, PAD_INSET, PadGrid, SceneButtons } from '../PadGrid';
import { Fill, Row } from '../Row';
import { useSize } from '../useSize';
import { RunBar } from './RunBar';
import { RunPrompt } from './RunPrompt';
import type { Run } from './useRun';

/** Notes fall onto three columns, whichever way the phone is held. */
export const RUN_COLUMNS = 3;
const ONE_SHOT_ROWS = 2;

export interface RunStageProps {
  run: Run;
  title: string;
  /** What to do, shown with Start. */
  intro: string;
  /** Stands above the one-shots, in place of the loop pads. */
  guide?: ReactNode;
  result: (score: Score) => ReactNode;
}

export function RunStage(props: RunStageProps): ReactElement {
  const { run, title, intro, guide, result } = props;
  const { board, timeMs, hitAtMs } = run;
  const { chart } = run.piece;
  const { colors } = useTheme();
  const [size, handleLayout] = useSize();
  const targets = useDerivedValue(() =>
    targetsAt(chart, hitAtMs.get(), timeMs.get())
  );
  const score = useSelector(run.actor, (state) =>
    state.matches('finished') ? state.context.score : null
  );

  const isWide = size !== null && gridColumns(size) === 4;
  const prompt = <RunPrompt run={run} intro={intro} />;
  const scenes = chart.some(({ scene }) => scene === 1) && (
    <Row>
      <SceneButtons board={board} targets={targets} />
    </Row>
  );
  return (
    <Fill onLayout={handleLayout}>
      <SafeAreaView aria-hidden={score !== null} style={styles.screen}>
        <View style={[styles.stage, isWide ? styles.wide : styles.upright]}>
          <View style={[styles.stack, isWide && styles.side]}>
            <RunBar run={run} title={title} />
            {isWide && <Fill>{prompt}</Fill>}
            {isWide && scenes}
          </View>
          <Fill style={styles.stack}>
            {guide}
            <PadGrid
              board={board}
              columns={RUN_COLUMNS}
              onHit={run.judge}
              targets={targets}
              areLoopsLocked
              rows={guide ? ONE_SHOT_ROWS : undefined}
              style={styles.pads}
            />
            {!isWide && scenes}
            {!isWide && <View style={styles.over}>{prompt}</View>}
          </Fill>
        </View>
      </SafeAreaView>
      {score && (
        <SafeAreaView
          edges={['top', 'left', 'right']}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.screen }]}>
          {result(score)}
        </SafeAreaView>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  stage: {
    flex: 1,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm
  },
  upright: { alignSelf: 'center', width: '100%', maxWidth: READING_WIDTH },
  wide: { flexDirection: 'row', gap: SPACE.md },
  stack: { gap: SPACE.sm },
  side: { width: '40%' },
  pads: { margin: -PAD_INSET },
  over: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' }
});
