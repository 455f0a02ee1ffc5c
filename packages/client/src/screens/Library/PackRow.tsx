/** One row of the grid. Its cards are keyed by place, so new results refill them. */
import { type ReactElement, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pack } from 'shared';

import { CARD_GAP, type GridLayout } from './layout';
import { PackCard } from './PackCard';

export interface PackRowProps {
  /** All results: unlike a slice, they stay the same value while the list scrolls. */
  packs: Pack[];
  row: number;
  layout: GridLayout;
  /** New results show from the top, so the rows below are refilled after the repaint. */
  isOnFirstScreen: boolean;
}

export function PackRow({
  packs,
  row,
  layout,
  isOnFirstScreen
}: PackRowProps): ReactElement {
  const { columns, cardHeight } = layout;
  const deferred = useDeferredValue(packs);
  return (
    <View style={[styles.row, { height: cardHeight + CARD_GAP }]}>
      {(isOnFirstScreen ? packs : deferred)
        .slice(row * columns, (row + 1) * columns)
        .map((pack, column) => (
          <PackCard key={column} pack={pack} layout={layout} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP }
});
