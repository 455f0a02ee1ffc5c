/** Finding a pack: the filter above the grid, or beside it where there is room. */
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  Fill,
  OfflineBanner,
  Row,
  useSize
} from '../../components';
import { useIsOnline } from '../../lib/connection';
import { SPACE } from '../../theme';
import { ContinueBar } from './ContinueBar';
import { FilterBar } from './FilterBar';
import { screenLayout, SIDEBAR_WIDTH } from './layout';
import { PackGrid } from './PackGrid';
import { stopPreview, usePreview, usePreviewsEndOnLeaving } from './preview';
import { type Library, useLibrary } from './useLibrary';

function Notice({ library }: { library: Library }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline() && !library.isStale) return null;
  return (
    <Row style={styles.notice}>
      <Fill>
        <OfflineBanner message={t('library.offline')} />
        {library.isStale && <Banner message={t('library.stale')} />}
      </Fill>
      {library.isStale && (
        <Button
          testID='library-retry'
          kind='link'
          isCompact
          isBusy={library.isRefreshing}
          label={t('common.retry')}
          onPress={library.refresh}
        />
      )}
    </Row>
  );
}

export function LibraryScreen(): ReactElement {
  const library = useLibrary();
  const [size, handleLayout] = useSize();
  const layout = size && screenLayout(size.width, size.height);
  const { packs } = library;

  usePreviewsEndOnLeaving();
  useEffect(() => {
    // A card that is filtered away takes its stop button with it.
    const playing = usePreview.getState()?.packId;
    if (playing && !packs.some(({ id }) => id === playing)) stopPreview();
  }, [packs]);

  return (
    <Fill
      onLayout={handleLayout}
      style={layout?.isSidebar && styles.sideBySide}>
      {layout && (
        <>
          <View style={[styles.filter, layout.isSidebar && styles.sidebar]}>
            <FilterBar library={library} layout={layout} />
          </View>
          <Fill style={layout.isSidebar && styles.besideSidebar}>
            <Notice library={library} />
            <PackGrid library={library} width={layout.gridWidth} />
            {!layout.isSidebar && <ContinueBar />}
          </Fill>
        </>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  filter: { flexShrink: 1, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs },
  sidebar: { width: SIDEBAR_WIDTH },
  besideSidebar: { paddingTop: SPACE.xs },
  notice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md }
});
