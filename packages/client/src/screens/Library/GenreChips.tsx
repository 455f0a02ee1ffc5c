/**
 * The 14 genres. Folded, the chosen ones are pinned in front of a rail of the
 * others, so they never scroll out of sight. Unfolded, all lie in fixed places.
 */
import { ANY_BPM, type Browsed, limitsBpm } from 'logic';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type Genre, GENRES } from 'shared';

import { Chip, IconButton } from '../../components';
import { RADIUS, SPACE, useTheme } from '../../theme';
import { choose, toggleGenre, useChoices } from './filterState';
import { refocus } from './refocus';

/** The rail gets a line of its own when less than this is left beside the chosen. */
const MIN_RAIL_WIDTH = 88;
const CHIP_GAP = 6;

interface GenreChipProps {
  genre: Genre;
  /** Unknown while the catalogue loads. */
  count?: number;
  isSelected: boolean;
}

/** A chip is built anew as it is pinned or let go, so it takes the focus back. */
let lastPressed: Genre | undefined;

const GenreChip = memo(function GenreChip({
  genre,
  count,
  isSelected
}: GenreChipProps): ReactElement {
  const { t } = useTranslation();
  const chip = useRef<View>(null);
  const label = t(`library.genres.${genre}`);
  useEffect(() => {
    if (lastPressed !== genre || !chip.current) return;
    lastPressed = undefined;
    refocus(chip.current);
  }, [genre, isSelected]);
  return (
    <Chip
      ref={chip}
      testID={`genre-${genre}`}
      label={label}
      aria-label={
        count === undefined
          ? label
          : t('library.filter.genre', { genre: label, count })
      }
      count={count}
      isSelected={isSelected}
      onPress={() => {
        lastPressed = genre;
        toggleGenre(genre);
      }}
    />
  );
});

export interface GenreChipsProps {
  counts?: Browsed['counts'];
  /** With room for all of them, there is no rail. */
  hasRoom: boolean;
}

export function GenreChips({ counts, hasRoom }: GenreChipsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { genres, minBpm, maxBpm } = useChoices();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const showsAll = hasRoom || isUnfolded;
  const others = GENRES.filter((genre) => !genres.includes(genre)).sort(
    (a, b) => Math.sign(counts?.[b] ?? 0) - Math.sign(counts?.[a] ?? 0)
  );
  const rail = useRef<ScrollView>(null);
  const railOrder = others.join();
  useEffect(() => {
    rail.current?.scrollTo({ x: 0, animated: false });
  }, [railOrder]);

  const chipOf = (genre: Genre): ReactElement => (
    <GenreChip
      key={genre}
      genre={genre}
      count={counts?.[genre]}
      isSelected={genres.includes(genre)}
    />
  );
  return (
    <View
      role='group'
      aria-label={t('library.filter.genres')}
      style={styles.wrap}>
      {!hasRoom && (
        <IconButton
          testID='all-genres'
          icon={isUnfolded ? 'up' : 'down'}
          label={t('library.filter.allGenres')}
          aria-expanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={[styles.fold, { backgroundColor: colors.wash }]}
        />
      )}
      {(showsAll ? GENRES : genres).map(chipOf)}
      {limitsBpm({ minBpm, maxBpm }) && (
        <Chip
          testID='chosen-tempo'
          label={t('library.refine.chosenRange', { minBpm, maxBpm })}
          isSelected
          onPress={() => choose(ANY_BPM)}
        />
      )}
      {!showsAll && (
        <ScrollView
          ref={rail}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps='handled'
          style={styles.rail}
          contentContainerStyle={styles.railContent}>
          {others.map(chipOf)}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP },
  // The rail runs through the screen's margin, which shows that it goes on.
  rail: { flexGrow: 1, width: MIN_RAIL_WIDTH, marginRight: -SPACE.lg },
  railContent: { gap: CHIP_GAP, paddingRight: SPACE.lg },
  fold: { borderRadius: RADIUS.pill }
});
