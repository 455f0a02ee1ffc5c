/**
 * Everything that narrows the grid, with the count of what is left. Each part
 * follows only its own choices, so a keystroke redraws only what it changes.
 */
import { isFiltering, limitsBpm } from 'logic';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, IconButton, Row, Text, Toggle } from '../../components';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { choose, clearFilters, useChoices } from './filterState';
import { GenreChips } from './GenreChips';
import type { ScreenLayout } from './layout';
import { RefineSheet } from './RefineSheet';
import { SearchBox } from './SearchBox';
import type { Library } from './useLibrary';

const SearchRow = memo(function SearchRow({
  onRefine
}: {
  onRefine: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRefined = useChoices(
    (choices) => limitsBpm(choices) || choices.sort !== 'newest'
  );
  return (
    <Row style={styles.search}>
      <SearchBox />
      <IconButton
        testID='refine'
        icon='sliders'
        label={t('library.refine.title')}
        tone={isRefined ? 'onAccent' : 'link'}
        onPress={onRefine}
        style={[
          styles.refine,
          isRefined
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.card, borderColor: colors.border }
        ]}
      />
    </Row>
  );
});

const Switches = memo(function Switches({
  isNarrow
}: Pick<ScreenLayout, 'isNarrow'>): ReactElement {
  const { t } = useTranslation();
  const canClear = useChoices(isFiltering);
  const isOn = useChoices((choices) => choices.isDownloadedOnly);
  return (
    <>
      {canClear && (
        <Button
          testID='clear-filters'
          kind='link'
          isCompact
          label={t(`library.filter.${isNarrow ? 'clearShort' : 'clear'}`)}
          aria-label={t('library.filter.clear')}
          onPress={clearFilters}
        />
      )}
      <Toggle
        testID='downloaded-only'
        label={t('library.filter.downloadedOnly')}
        isOn={isOn}
        onChange={(isDownloadedOnly) => choose({ isDownloadedOnly })}
        style={styles.toggle}
      />
    </>
  );
});

export interface FilterBarProps {
  library: Library;
  layout: ScreenLayout;
}

export function FilterBar({
  library,
  layout: { hasRoom, isNarrow }
}: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isRefining, setIsRefining] = useState(false);
  const handleRefine = useCallback(() => setIsRefining(true), []);
  const count = library.packs.length;
  const isLoading = count === 0 && library.absence === 'loading';
  const isClose = count > 0 && library.isForgiving;
  return (
    <>
      <SearchRow onRefine={handleRefine} />
      <ScrollView
        keyboardShouldPersistTaps='handled'
        style={styles.chips}
        contentContainerStyle={styles.chipsContent}>
        <GenreChips
          counts={isLoading ? undefined : library.counts}
          hasRoom={hasRoom}
        />
      </ScrollView>
      <Row style={styles.status}>
        <Text
          testID='pack-count'
          role='status'
          aria-live='polite'
          variant='secondary'
          tone='muted'>
          {!isLoading &&
            t(isClose ? 'library.closeCount' : 'library.count', { count })}
        </Text>
        <Switches isNarrow={isNarrow} />
      </Row>
      {isRefining && (
        <RefineSheet count={count} onClose={() => setIsRefining(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { alignItems: 'stretch', marginBottom: SPACE.sm },
  refine: { width: 48, borderWidth: 1, borderRadius: RADIUS.card },
  chips: { flexGrow: 0, marginRight: -SPACE.lg },
  chipsContent: { paddingRight: SPACE.lg },
  status: { flexWrap: 'wrap', gap: 0 },
  toggle: { marginLeft: 'auto' }
});
