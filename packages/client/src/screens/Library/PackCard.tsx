/** One pack in the grid. Its preview button is a sibling, as buttons must not nest. */
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Pack } from 'shared';

import { Card, Fill, Text } from '../../components';
import { Cover } from '../../components/Cover';
import { RADIUS, SPACE, TARGET, useTheme } from '../../theme';
import { Badges, useBadges } from './Badges';
import type { GridLayout } from './layout';
import { PreviewButton } from './PreviewButton';

export interface PackCardProps {
  pack: Pack;
  layout: GridLayout;
}

export const PackCard = memo(function PackCard({
  pack,
  layout: { cardWidth, cardHeight, coverHeight, isStacked }
}: PackCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badges = useBadges(pack);
  const genre = t(`library.genres.${pack.genre}`);
  const tempo = t('library.tempo', { bpm: pack.bpm });
  const states = badges.map(({ label, spoken }) => spoken ?? label);
  return (
    <View style={{ width: cardWidth }}>
      <Card
        testID={`pack-card-${pack.id}`}
        aria-label={[pack.name, genre, tempo, ...states].join(', ')}
        onPress={() => navigation.navigate('PackDetail', { packId: pack.id })}
        style={[styles.card, { height: cardHeight }]}>
        <Cover pack={pack} style={{ height: coverHeight }}>
          <Badges badges={badges} />
        </Cover>
        <Fill style={styles.caption}>
          <Text variant='title' numberOfLines={1}>
            {pack.name}
          </Text>
          <View style={!isStacked && styles.meta}>
            <Text
              variant='secondary'
              tone='muted'
              numberOfLines={1}
              style={styles.genre}>
              {t(`library.shortGenres.${pack.genre}`, genre)}
            </Text>
            <Text variant='secondary' tone='muted' style={styles.tempo}>
              {isStacked ? tempo : ` · ${tempo}`}
            </Text>
          </View>
        </Fill>
      </Card>
      <PreviewButton
        pack={pack}
        testID={`preview-${pack.id}`}
        style={{ top: coverHeight - TARGET - SPACE.sm, right: SPACE.sm }}
      />
    </View>
  );
});

/** A card's outline, shown while the catalogue loads. */
export function PlaceholderCard({
  layout: { cardWidth, cardHeight, coverHeight }
}: Pick<PackCardProps, 'layout'>): ReactElement {
  const fill = { backgroundColor: useTheme().colors.border };
  return (
    <Card
      style={[
        styles.card,
        styles.faint,
        { width: cardWidth, height: cardHeight }
      ]}>
      <View style={[fill, { height: coverHeight }]} />
      <Fill style={[styles.caption, { gap: SPACE.sm }]}>
        <View style={[fill, styles.line, { width: '70%' }]} />
        <View style={[fill, styles.line, { width: '45%' }]} />
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  caption: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.md - 2
  },
  meta: { flexDirection: 'row' },
  genre: { flexShrink: 1 },
  tempo: { flexShrink: 0 },
  faint: { opacity: 0.55 },
  line: { height: SPACE.md, borderRadius: RADIUS.pill }
});
