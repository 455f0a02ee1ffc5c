/** A level in the list: its best stars, or the lock and what opens it. */
import { useNavigation } from '@react-navigation/native';
import { type ArcadeLevel, isLevelOpen } from 'logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sound } from '../../audio';
import { Card, Fill, Icon, Text } from '../../components';
import { Stars } from '../../components/Run';
import { useWallet } from '../../data/wallet';
import { SPACE, useTheme } from '../../theme';

export function LevelCard({ level }: { level: ArcadeLevel }): ReactElement {
  const { id, order, prizePresetId } = level;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { arcadeProgress } = useWallet();
  const stars = arcadeProgress[id] ?? 0;
  const isOpen = isLevelOpen(level, arcadeProgress);

  function play(): void {
    sound.wake();
    navigation.navigate('Level', { levelId: id });
  }

  return (
    <Card
      testID={id}
      // Not dimmed like other disabled controls, since it says how to open it.
      accessible
      role='button'
      aria-disabled={!isOpen}
      onPress={isOpen ? play : undefined}
      style={[
        styles.card,
        isOpen && stars === 0 && { borderColor: colors.link }
      ]}>
      <Text
        variant='heading'
        tone={isOpen ? 'link' : 'muted'}
        isCentered
        style={styles.order}>
        {order}
      </Text>
      <Fill>
        <Text variant='title'>{t(`arcade.levels.${id}.name`)}</Text>
        <Text variant='secondary' tone='muted'>
          {isOpen
            ? t(`arcade.levels.${id}.summary`)
            : t('arcade.locked', { order: order - 1 })}
        </Text>
        {prizePresetId !== undefined && (
          <Text variant='caption' tone='coin'>
            {t(stars > 0 ? 'arcade.prizeWon' : 'arcade.prize')}
          </Text>
        )}
      </Fill>
      {isOpen ? <Stars count={stars} /> : <Icon name='lock' tone='muted' />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  order: { minWidth: SPACE.xxl }
});
