/** What a level earned, and the ways on from it. */
import { useNavigation } from '@react-navigation/native';
import { type ArcadeLevel, isLevelOpen, levelAfter, type Score } from 'logic';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ARCADE_PACK_ID } from 'shared';

import { Banner, Button, Icon, Row, Text } from '../../components';
import { RunResult } from '../../components/Run';
import { useWallet } from '../../data/wallet';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme';
import type { Reward } from './useReward';

type Navigation = ScreenProps<'Level'>['navigation'];

export interface LevelResultProps {
  level: ArcadeLevel;
  score: Score;
  reward: Reward;
  onClaim: (score: Score) => void;
  onReplay: () => void;
}

function Earnings({ score, reward, onClaim }: LevelResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  if (reward.isUnsaved) {
    return (
      <>
        <Banner message={t('arcade.result.unsaved')} />
        <Button label={t('common.retry')} onPress={() => onClaim(score)} />
      </>
    );
  }
  if (score.stars === 0) {
    return (
      <Button
        testID='level-latency'
        kind='link'
        isCompact
        label={t('arcade.result.latency')}
        onPress={() => navigation.navigate('Latency')}
      />
    );
  }
  return (
    <View style={styles.earnings}>
      <Row testID='level-coins' style={styles.centered}>
        {reward.coins > 0 && <Icon name='coin' tone='coin' isFilled />}
        <Text
          variant={reward.coins > 0 ? 'heading' : 'body'}
          tone={reward.coins > 0 ? 'coin' : 'muted'}
          isCentered>
          {reward.coins > 0
            ? t('arcade.result.coins', { count: reward.coins })
            : t('arcade.result.noCoins')}
        </Text>
      </Row>
      {reward.hasWonPrize && (
        <Button
          testID='level-prize'
          kind='secondary'
          icon='star'
          label={t('arcade.result.prize')}
          onPress={() =>
            navigation.replace('PackDetail', { packId: ARCADE_PACK_ID })
          }
        />
      )}
    </View>
  );
}

export function LevelResult(props: LevelResultProps): ReactElement {
  const { level, score, onReplay } = props;
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const { arcadeProgress } = useWallet();
  const next = levelAfter(level);
  const leadsOn = next !== undefined && isLevelOpen(next, arcadeProgress);
  const leaveFor = (screen: 'Arcade' | 'Library'): ReactElement => (
    <Button
      testID={`level-to-${screen.toLowerCase()}`}
      kind='secondary'
      isCompact
      label={t(`common.screens.${screen}`)}
      onPress={() => navigation.popTo('Tabs', { screen })}
      style={styles.half}
    />
  );

  return (
    <RunResult score={score}>
      <Earnings {...props} />
      {leadsOn && (
        <Button
          testID='level-next'
          label={t('arcade.result.next')}
          onPress={() => navigation.setParams({ levelId: next.id })}
        />
      )}
      <Button
        testID='level-replay'
        kind={leadsOn ? 'secondary' : 'primary'}
        icon='loop'
        label={t('arcade.result.replay')}
        onPress={onReplay}
      />
      <Row>
        {leaveFor('Arcade')}
        {leaveFor('Library')}
      </Row>
    </RunResult>
  );
}

const styles = StyleSheet.create({
  earnings: { gap: SPACE.md, paddingBottom: SPACE.md },
  centered: { justifyContent: 'center' },
  half: { flex: 1 }
});
