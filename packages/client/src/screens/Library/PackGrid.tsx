/**
 * The cards, in rows of one known height. Only the rows near the screen are
 * mounted, and rows are keyed by place, so a keystroke refills the cards that
 * are there instead of building new ones.
 */
import { useScrollToTop } from '@react-navigation/native';
import { isFiltering } from 'logic';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { PixelRatio, StyleSheet, View, VirtualizedList } from 'react-native';
import type { Pack } from 'shared';

import { useSize } from '../../components';
import { AdSlot, usePromotedPack } from '../../components/AdSlot';
import { PullToRefresh } from '../../components/PullToRefresh';
import { SPACE } from '../../theme';
import { useChoices } from './filterState';
import { CARD_GAP, gridLayout } from './layout';
import { NoPacks } from './NoPacks';
import { PackRow } from './PackRow';
import type { Library } from './useLibrary';

/** The ad follows this row, and never interrupts filtered results. */
const AD_ROW = 1;

export interface PackGridProps {
  library: Library;
  width: number;
}

export function PackGrid({ library, width }: PackGridProps): ReactElement {
  const choices = useChoices();
  const list = useRef<VirtualizedList<Pack[]>>(null);
  const [size, handleLayout] = useSize();
  const [adSize, handleAdLayout] = useSize();
  const fontScale = PixelRatio.getFontScale();
  const layout = useMemo(
    () => gridLayout(width, fontScale),
    [width, fontScale]
  );
  const { columns } = layout;
  const promoted = usePromotedPack();
  const hasAd = promoted !== undefined && !isFiltering(choices);
  const adHeight = hasAd ? (adSize?.height ?? 0) : 0;
  const rowHeight = layout.cardHeight + CARD_GAP;
  const firstScreenRows = size ? Math.ceil(size.height / rowHeight) : Infinity;

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [choices]);

  return (
    <VirtualizedList<Pack[]>
      ref={list}
      testID='pack-grid'
      onLayout={handleLayout}
      data={library.packs}
      getItemCount={(packs: Pack[]) => Math.ceil(packs.length / columns)}
      getItem={(packs: Pack[]) => packs}
      keyExtractor={(_packs, row) => `${row}`}
      getItemLayout={(_packs, index) => ({
        index,
        length: rowHeight + (index === AD_ROW ? adHeight : 0),
        offset: rowHeight * index + (index > AD_ROW ? adHeight : 0)
      })}
      renderItem={({ item, index }) => (
        <>
          <PackRow
            packs={item}
            row={index}
            layout={layout}
            isOnFirstScreen={index < firstScreenRows}
          />
          {hasAd && index === AD_ROW && (
            <View onLayout={handleAdLayout} style={styles.ad}>
              <AdSlot pack={promoted} />
            </View>
          )}
        </>
      )}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={3}
      ListEmptyComponent={<NoPacks library={library} layout={layout} />}
      refreshControl={
        <PullToRefresh
          refreshing={library.isRefreshing}
          onRefresh={library.refresh}
        />
      }
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg },
  ad: { paddingBottom: CARD_GAP }
});
