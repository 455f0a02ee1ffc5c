/** The lanes above the pads, each ending in the slot where its notes are due. */
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, useSize } from '../../components';
import { padColors } from '../../components/PadGrid';
import { type Run, RUN_COLUMNS } from '../../components/Run';
import { skiaView } from '../../lib/skiaView';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { type Field, fieldOf, type Lane } from './lanes';

const FallingNotes = skiaView(
  async () => (await import('./FallingNotes')).FallingNotes
);

interface SlotProps {
  lane: Lane;
  field: Field;
  color: string;
}

function Slot({ lane, field, color }: SlotProps): ReactElement {
  const { lineY, noteHeight: height } = field;
  const { x: left, width } = lane;
  const top = lineY - height / 2;
  return (
    <View
      style={[styles.slot, { left, top, width, height, borderColor: color }]}>
      <Icon name={lane.isUpper ? 'up' : 'down'} size={height} color={color} />
    </View>
  );
}

export function Highway({ run }: { run: Run }): ReactElement {
  const { colors } = useTheme();
  const [size, handleLayout] = useSize();
  const { chart } = run.piece;
  const [{ pads }] = run.board.instrument.preset.scenes;
  const field = useMemo(
    () => size && fieldOf(chart, size, RUN_COLUMNS),
    [chart, size]
  );
  return (
    <View testID='level-notes' onLayout={handleLayout} style={styles.highway}>
      {Array.from({ length: RUN_COLUMNS }, (_, column) => (
        <View
          key={column}
          style={[styles.column, { backgroundColor: colors.card }]}
        />
      ))}
      {field &&
        pads.map(({ index, color }) => {
          const lane = field.lanes[index];
          return (
            lane && (
              <Slot
                key={index}
                {...{ lane, field }}
                color={padColors(color).lit}
              />
            )
          );
        })}
      {field && <FallingNotes run={run} field={field} />}
    </View>
  );
}

const styles = StyleSheet.create({
  highway: { flex: 1.6, flexDirection: 'row', gap: SPACE.sm },
  column: { flex: 1, borderRadius: RADIUS.small },
  slot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.small
  }
});
