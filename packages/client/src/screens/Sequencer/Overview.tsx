/**
 * The whole pattern in small, with a frame around the steps on show. A touch or a
 * drag moves the frame, which is also how a mouse reaches the later steps.
 */
import type { ReactElement } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle
} from 'react-native-reanimated';
import type { Pad, Pattern } from 'shared';

import { padColors } from '../../components/PadGrid';
import { RADIUS, SPACE, TARGET, useTheme } from '../../theme';
import { Playhead } from './Playhead';

const MARK_HEIGHT = 3;

export interface OverviewProps {
  pads: Pad[];
  pattern: Pattern;
  playhead: SharedValue<number | null>;
  width: number;
  /** The first step on show and how many are, both with fractions. */
  firstShown: SharedValue<number>;
  shownCount: number;
  onShowFrom: (step: number) => void;
}

function Marks({ pads, pattern, width }: OverviewProps): ReactElement[] {
  const stepWidth = width / pattern.length;
  return pads.flatMap(({ index, color }) =>
    (pattern.steps[index] ?? []).flatMap((isOn, step) =>
      isOn ? (
        <View
          key={`${index}-${step}`}
          style={[
            styles.mark,
            {
              top: SPACE.xs + index * MARK_HEIGHT,
              left: step * stepWidth + 1,
              width: stepWidth - 2,
              backgroundColor: padColors(color).lit
            }
          ]}
        />
      ) : (
        []
      )
    )
  );
}

export function Overview(props: OverviewProps): ReactElement {
  const { pattern, playhead, width, firstShown, shownCount } = props;
  const { colors } = useTheme();
  const stepWidth = width / pattern.length;
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: firstShown.get() * stepWidth }]
  }));
  const handleTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    props.onShowFrom(nativeEvent.locationX / stepWidth - shownCount / 2);

  return (
    <View
      testID='sequencer-overview'
      // A screen reader or a keyboard scrolls the steps by moving through them.
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={[styles.overview, { width, backgroundColor: colors.card }]}>
      <Playhead
        step={playhead}
        stepWidth={stepWidth}
        style={{ backgroundColor: colors.border }}
      />
      <Marks {...props} />
      <Animated.View
        style={[
          styles.frame,
          { width: shownCount * stepWidth, borderColor: colors.link },
          place
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: {
    alignSelf: 'flex-end',
    height: TARGET,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
    cursor: 'pointer',
    pointerEvents: 'box-only'
  },
  mark: {
    position: 'absolute',
    height: MARK_HEIGHT,
    borderRadius: RADIUS.pill
  },
  frame: { height: TARGET, borderWidth: 2, borderRadius: RADIUS.small }
});
