/** A scene in miniature, lit where it plays, so the one out of view can be followed. */
import { slotOf } from 'logic';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SceneIndex } from 'shared';

import { useTheme } from '../../theme';
import { type Columns, padRect, type Rect } from './geometry';
import { padColors } from './padColors';
import type { Board } from './useBoard';

const CELL_PT = 8;
const DOT_PT = 6;

interface DotProps {
  lights: Board['lights'];
  slot: number;
  color: string;
  at: Rect;
}

function Dot({ lights, slot, color, at }: DotProps): ReactElement {
  const { colors } = useTheme();
  const lit = useAnimatedStyle(() => {
    const light = lights.get().pads[slot];
    if (!light || light.state === 'idle') return { opacity: 0 };
    return {
      opacity: light.state === 'playing' && !light.isSilenced ? 1 : 0.4
    };
  });
  return (
    <View
      style={[
        styles.dot,
        { left: at.x, top: at.y, backgroundColor: colors.border }
      ]}>
      <Animated.View style={[styles.dot, { backgroundColor: color }, lit]} />
    </View>
  );
}

export interface SceneMapProps {
  board: Board;
  scene: SceneIndex;
  columns: Columns;
}

export const SceneMap = memo(function SceneMap({
  board,
  scene,
  columns
}: SceneMapProps): ReactElement {
  const { colors } = useTheme();
  const { pads } = board.instrument.preset.scenes[scene];
  const size = {
    width: columns * CELL_PT,
    height: (pads.length / columns) * CELL_PT
  };
  return (
    <View style={[styles.well, { backgroundColor: colors.card }]}>
      <View style={size}>
        {pads.map(({ index, color }) => (
          <Dot
            key={index}
            lights={board.lights}
            slot={slotOf(scene, index)}
            color={padColors(color).lit}
            at={padRect(index, { ...size, columns })}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  well: { padding: 1, paddingLeft: 3, paddingTop: 3, borderRadius: 5 },
  dot: { position: 'absolute', width: DOT_PT, height: DOT_PT, borderRadius: 2 }
});
