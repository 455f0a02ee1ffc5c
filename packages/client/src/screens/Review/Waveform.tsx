/** A take's bars, coloured up to its position. A tap or a sideways drag seeks. */
import { Canvas, Group, Path, Rect } from '@shopify/react-native-skia';
import { formatDuration, WAVEFORM_BARS } from 'logic';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture
} from 'react-native-gesture-handler';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { type Size, useSize } from '../../components';
import { adjustProps } from '../../components/controls/assistive';
import { SPACE, useTheme } from '../../theme';

const HEIGHT = 96;
const CURSOR_WIDTH = 2;
const STEP_MS = 5000;

export interface WaveformProps {
  /** Empty draws a flat line. */
  bars: number[];
  durationMs: number;
  positionMs: SharedValue<number>;
  /** The position in whole seconds, for a screen reader. */
  shownMs: number;
  /** The finger is still moving. */
  onDrag: (positionMs: number) => void;
  onSeek: (positionMs: number) => void;
}

function barsPath(bars: number[], { width, height }: Size): string {
  const pitch = width / WAVEFORM_BARS;
  return Array.from({ length: WAVEFORM_BARS }, (_, bar) => {
    const length = Math.max(0.1, (bars[bar] ?? 0) * (height - pitch));
    return `M${(bar + 0.5) * pitch} ${(height - length) / 2}v${length}`;
  }).join('');
}

function Drawing(props: WaveformProps & { size: Size }): ReactElement {
  const { bars, durationMs, positionMs, size } = props;
  const { colors } = useTheme();
  const path = useMemo(() => barsPath(bars, size), [bars, size]);
  const x = useDerivedValue(
    () => (positionMs.get() / durationMs) * (size.width - CURSOR_WIDTH)
  );
  const played = useDerivedValue(() => ({
    x: 0,
    y: 0,
    width: x.get(),
    height: HEIGHT
  }));
  const pen = {
    path,
    style: 'stroke',
    strokeCap: 'round',
    strokeWidth: (0.6 * size.width) / WAVEFORM_BARS
  } as const;
  return (
    <Canvas style={{ ...size, pointerEvents: 'none' }}>
      <Path {...pen} color={colors.muted} />
      <Group clip={played}>
        <Path {...pen} color={colors.link} />
      </Group>
      <Rect
        x={x}
        y={0}
        width={CURSOR_WIDTH}
        height={HEIGHT}
        color={colors.text}
      />
    </Canvas>
  );
}

export function Waveform(props: WaveformProps): ReactElement {
  const { durationMs, shownMs, onDrag, onSeek } = props;
  const { t } = useTranslation();
  const [size, handleLayout] = useSize();
  const within = (ms: number): number => Math.min(durationMs, Math.max(0, ms));
  const timeAt = (x: number): number =>
    within((x / (size?.width ?? 1)) * durationMs);

  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-SPACE.sm, SPACE.sm],
      onUpdate: ({ x }) => onDrag(timeAt(x)),
      onDeactivate: ({ x }) => onSeek(timeAt(x))
    }),
    useTapGesture({
      disableReanimated: true,
      maxDistance: SPACE.sm,
      onActivate: ({ x }) => onSeek(timeAt(x))
    })
  );

  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View
        testID='take-waveform'
        aria-label={t('tracks.review.position')}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={shownMs}
        aria-valuetext={formatDuration(shownMs)}
        {...adjustProps((way) => onSeek(within(shownMs + way * STEP_MS)), {
          label: t('tracks.review.rewind'),
          onPress: () => onSeek(0)
        })}
        onLayout={handleLayout}
        style={styles.waveform}>
        {size && <Drawing {...props} size={size} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ waveform: { height: HEIGHT } });
