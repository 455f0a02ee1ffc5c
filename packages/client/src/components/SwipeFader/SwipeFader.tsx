/**
 * A button that is swiped sideways to set a value, and double-tapped to reset it.
 * While the finger moves, React renders only the figure.
 */
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { type StoreApi, useStore } from 'zustand';

import { RADIUS, SPACE, TARGET, useTheme } from '../../theme';
import { adjustProps } from '../controls/assistive';
import { useShortcut } from '../controls/keyboard';
import { KeyCap } from '../controls/KeyCap';
import type { Shortcut } from '../controls/shortcuts';
import { StageText } from '../controls/StageText';
import type { Touch } from '../controls/useTouches';
import { Row } from '../Row';
import type { TextProps } from '../Text';
import { useSize } from '../useSize';
import { FaderTrack } from './FaderTrack';
import { clampValue, type FaderRange, stepLength } from './swipe';
import { type FaderValueProps, useFaderValue } from './useFaderValue';
import { useSwipe } from './useSwipe';
import { ValueBubble } from './ValueBubble';

/** Below this, the label and the figure have little room to grow. */
const NARROW_PT = 170;

export interface SwipeFaderProps extends FaderRange, FaderValueProps {
  label: string;
  format: (value: number) => string;
  /** Where the band grows from, if not from neutral. */
  origin?: number;
  /** The least travel for a step, where each must be hit exactly. */
  leastStepPt?: number;
  /** How far a screen reader or a key moves it. */
  stride?: number;
  shortcuts?: [down: Shortcut, reset: Shortcut, up: Shortcut];
  style?: StyleProp<ViewStyle>;
  testID: string;
}

interface FigureProps extends TextProps {
  heard: StoreApi<number>;
  format: (value: number) => string;
}

function Figure({ heard, format, ...text }: FigureProps): ReactElement {
  return <StageText {...text}>{useStore(heard, format)}</StageText>;
}

export function SwipeFader(props: SwipeFaderProps): ReactElement {
  const { label, value, format, min, max, neutral, shortcuts, testID } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [size, handleLayout] = useSize();
  const range = useMemo(() => ({ min, max, neutral }), [min, max, neutral]);
  const { position, heard, change, settle, jumpTo } = useFaderValue(props);
  const finger = useSharedValue<Touch | null>(null);

  const step = (direction: number): void =>
    jumpTo(
      clampValue(heard.getState() + direction * (props.stride ?? 1), range)
    );
  const reset = { label: t('pads.reset'), onPress: () => jumpTo(neutral) };
  useShortcut(shortcuts?.[0], () => step(-1));
  useShortcut(shortcuts?.[1], reset.onPress);
  useShortcut(shortcuts?.[2], () => step(1));

  const width = size?.width ?? TARGET;
  const isNarrow = width < NARROW_PT;
  const growth = isNarrow && { maxFontSizeMultiplier: 1.1 };
  const stepPt = stepLength(width, range, props.leastStepPt ?? 0);
  const gesture = useSwipe({ position, finger, range, stepPt, change, settle });

  return (
    <View
      onLayout={handleLayout}
      style={[styles.fader, { backgroundColor: colors.card }, props.style]}>
      <GestureDetector gesture={gesture} enableContextMenu={false}>
        <View
          testID={testID}
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={format(value)}
          {...adjustProps(step, reset)}
          style={styles.surface}>
          {size && (
            <FaderTrack
              position={position}
              range={range}
              origin={props.origin ?? neutral}
              width={width}
            />
          )}
          <Row style={[styles.words, isNarrow && styles.narrowWords]}>
            <StageText variant='section' style={styles.label} {...growth}>
              {label}
            </StageText>
            {shortcuts?.map((shortcut) => (
              <KeyCap
                key={shortcut.code}
                shortcut={shortcut}
                style={[
                  styles.key,
                  { borderColor: colors.border, backgroundColor: colors.card }
                ]}
              />
            ))}
            <Figure
              testID={`${testID}-value`}
              variant='figure'
              style={styles.figure}
              {...growth}
              heard={heard}
              format={format}
            />
          </Row>
        </View>
      </GestureDetector>
      <ValueBubble
        testID={`${testID}-bubble`}
        finger={finger}
        faderWidth={width}>
        <Figure variant='heading' tone='canvas' heard={heard} format={format} />
      </ValueBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  fader: { minHeight: TARGET, borderRadius: RADIUS.card },
  surface: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.card },
  words: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.xs,
    pointerEvents: 'none'
  },
  narrowWords: { paddingHorizontal: SPACE.sm },
  label: { flexShrink: 1, marginRight: SPACE.xs, opacity: 0.85 },
  figure: { marginLeft: 'auto', flexShrink: 0 },
  key: {
    position: 'static',
    width: SPACE.lg,
    textAlign: 'center',
    borderWidth: 1,
    borderRadius: SPACE.xs
  }
});
