/** The levels, the sounds that they need, and the way to the latency offset. */
import { useNavigation } from '@react-navigation/native';
import { LEVELS } from 'logic';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STARTER_PACK_ID } from 'shared';

import { Button, Card, OfflineBanner, Page, Text } from '../../components';
import { DownloadButton } from '../../components/DownloadButton';
import { latencyOffsetMs } from '../../data/latency';
import { useCatalogue, usePack } from '../../data/packs';
import { LevelCard } from './LevelCard';

function StarterOffer(): ReactNode {
  const { t } = useTranslation();
  const { pack, installed, isLoading } = usePack(STARTER_PACK_ID);
  const { refetch } = useCatalogue();
  if (installed || isLoading) return null;
  return (
    <Card testID='arcade-starter'>
      <Text variant='title'>{t('arcade.starter.title')}</Text>
      <Text variant='secondary' tone='muted'>
        {t('arcade.starter.hint')}
      </Text>
      <OfflineBanner message={t('library.download.offline')} />
      {pack ? (
        <DownloadButton testID='starter-download' pack={pack} />
      ) : (
        <Button label={t('common.retry')} onPress={() => void refetch()} />
      )}
    </Card>
  );
}

export function ArcadeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offsetMs = latencyOffsetMs.useValue();
  return (
    <Page>
      <Text tone='muted'>
        {t('arcade.about', { coins: LEVELS[0].rewardCoinsPerStar })}
      </Text>
      <StarterOffer />
      {LEVELS.map((level) => (
        <LevelCard key={level.id} level={level} />
      ))}
      <Button
        testID='open-latency'
        kind='secondary'
        icon='metronome'
        isCompact
        label={t('arcade.latency.open', { offsetMs })}
        onPress={() => navigation.navigate('Latency')}
      />
    </Page>
  );
}
