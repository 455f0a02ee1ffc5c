/** Plays a take that has no WAV yet, on the pads' engine, so it needs no rendering first. */
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recording } from 'shared';

import type { TakePlayer } from '../../audio';
import { Banner, Button } from '../../components';
import { describeTakeFault, openTake } from '../../data/takes';
import { PlayerCard } from './PlayerCard';

interface Opening {
  player?: TakePlayer;
  bars?: number[];
  fault?: string;
}

export function LogPlayer({
  recording
}: {
  recording: Recording;
}): ReactElement {
  const { t } = useTranslation();
  const [{ player, bars = [], fault }, setOpening] = useState<Opening>({});
  const [isPlaying, setIsPlaying] = useState(false);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const opening = openTake(recording.id).then<Opening, Opening>(
      ({ take, waveform }) => ({
        player: take.createPlayer(setIsPlaying),
        bars: waveform
      }),
      (error: unknown) => ({ fault: describeTakeFault(error) })
    );
    void opening.then(setOpening);
    return () => void opening.then((opened) => opened.player?.close());
  }, [recording.id, attempt]);

  return (
    <>
      <PlayerCard
        {...{ recording, bars, isPlaying }}
        transport={player ?? null}
      />
      {fault !== undefined && (
        <>
          <Banner testID='take-fault' message={fault} />
          <Button
            kind='link'
            isCompact
            label={t('common.retry')}
            onPress={() => setAttempt(attempt + 1)}
          />
        </>
      )}
    </>
  );
}
