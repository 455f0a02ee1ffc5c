/**
 * Twelve rows of steps. A step is never smaller than a thumb, so on a phone the
 * steps scroll sideways past the pads' names, under an overview of the pattern.
 */
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { Pad, Pattern } from 'shared';

import { Fill, useSize } from '../../components';
import { StageText } from '../../components/controls/StageText';
import { padColors } from '../../components/PadGrid';
import { RADIUS, SPACE, TARGET, useTheme } from '../../theme';
import { Overview } from './Overview';
import { Playhead } from './Playhead';
import { StepRow } from './StepRow';

const NAME_WIDTH = 76;
const MAX_ROW_HEIGHT = 80;

export interface StepGridProps {
  pads: Pad[];
  pattern: Pattern;
  playhead: SharedValue<number | null>;
  onToggle: (pad: number, step: number) => void;
}

/** If they do not all fit, the last one shown is cut in half, to say that more follow. */
function stepWidthIn(width: number, length: number): number {
  const fitting = width / TARGET;
  return width / (fitting >= length ? length : Math.floor(fitting - 0.5) + 0.5);
}

function PadName({ pad }: { pad: Pad }): ReactElement {
  return (
    <View style={styles.name}>
      <StageText
        variant='caption'
        numberOfLines={2}
        style={{ color: padColors(pad.color).lit }}>
        {pad.name}
      </StageText>
    </View>
  );
}

export function StepGrid(props: StepGridProps): ReactElement {
  const { pads, pattern, playhead, onToggle } = props;
  const { colors } = useTheme();
  const [size, handleLayout] = useSize();
  const steps = useRef<ScrollView>(null);
  const firstShown = useSharedValue(0);
  if (!size) return <Fill onLayout={handleLayout} />;

  const shownWidth = size.width - NAME_WIDTH;
  const stepWidth = stepWidthIn(shownWidth, pattern.length);
  const isCut = shownWidth < TARGET * pattern.length;
  const rowsHeight = size.height - (isCut ? TARGET + SPACE.xs : 0);
  const fitted = Math.floor(rowsHeight / pads.length);
  const height =
    pads.length * Math.min(MAX_ROW_HEIGHT, Math.max(TARGET, fitted));
  return (
    <Fill onLayout={handleLayout} style={styles.grid}>
      {isCut && (
        <Overview
          {...{ pads, pattern, playhead, firstShown }}
          width={shownWidth}
          shownCount={shownWidth / stepWidth}
          onShowFrom={(step) =>
            steps.current?.scrollTo({
              x: Math.max(0, step) * stepWidth,
              animated: false
            })
          }
        />
      )}
      <ScrollView>
        <View style={[styles.rows, { height }]}>
          <View style={styles.names}>
            {pads.map((pad) => (
              <PadName key={pad.index} pad={pad} />
            ))}
          </View>
          <ScrollView
            ref={steps}
            horizontal
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              firstShown.set(nativeEvent.contentOffset.x / stepWidth)
            }>
            <View style={{ width: stepWidth * pattern.length }}>
              {pads.map((pad) => (
                <StepRow
                  key={pad.index}
                  pad={pad}
                  steps={pattern.steps[pad.index] ?? []}
                  onToggle={onToggle}
                />
              ))}
              <Playhead
                testID='sequencer-playhead'
                step={playhead}
                stepWidth={stepWidth}
                style={{ ...styles.column, borderColor: colors.text }}
              />
            </View>
          </ScrollView>
        </View>
      </ScrollView>
    </Fill>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACE.xs },
  rows: { flexDirection: 'row' },
  names: { width: NAME_WIDTH },
  name: { flex: 1, justifyContent: 'center', paddingRight: SPACE.xs },
  column: { borderWidth: 2, borderRadius: RADIUS.small }
});
