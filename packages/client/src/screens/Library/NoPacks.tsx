/** What stands in for the grid while it loads, or when it has nothing to show. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components';
import { clearFilters } from './filterState';
import { CARD_GAP, type GridLayout } from './layout';
import { PlaceholderCard } from './PackCard';
import type { Library } from './useLibrary';

const PLACEHOLDER_ROWS = 4;
const ICONS = { offline: 'offline', failed: 'alert', bare: 'library' } as const;

export interface NoPacksProps {
  library: Library;
  layout: GridLayout;
}

export function NoPacks({ library, layout }: NoPacksProps): ReactElement {
  const { t } = useTranslation();
  const { absence, refresh, isRefreshing } = library;
  if (absence === 'loading') {
    return (
      <View
        accessible
        testID='pack-placeholders'
        role='progressbar'
        aria-label={t('common.loading')}
        style={styles.placeholders}>
        {Array.from({ length: PLACEHOLDER_ROWS * layout.columns }, (_, at) => (
          <PlaceholderCard key={at} layout={layout} />
        ))}
      </View>
    );
  }
  if (absence === 'noMatch') {
    return (
      <EmptyState
        icon='search'
        title={t('library.empty.noMatch')}
        action={{ label: t('library.empty.showAll'), onPress: clearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon={ICONS[absence]}
      title={t(`library.empty.${absence}`)}
      hint={t(`library.empty.${absence}Hint`)}
      action={{
        testID: 'library-retry',
        label: t('common.retry'),
        isBusy: isRefreshing,
        onPress: refresh
      }}
    />
  );
}

const styles = StyleSheet.create({
  placeholders: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP }
});
