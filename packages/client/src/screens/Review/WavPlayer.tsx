/** Plays a take's finished WAV. The system's player streams it, so it needs no pack and little memory. */
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components';
import { type VideoControl, VideoPlayer } from '../../components/VideoPlayer';
import {
  AUDIO_TYPE,
  type SavedRecording,
  storedWaveform
} from '../../data/takes';
import { PlayerCard, type Transport } from './PlayerCard';
import { useOpenFile } from './useOpenFile';

/** The player reports a few times a second; in between, the position runs on by itself. */
const LONGEST_GUESS_MS = 500;

export function WavPlayer({
  recording
}: {
  recording: SavedRecording;
}): ReactElement {
  const { id, audioPath, durationMs } = recording;
  const { t } = useTranslation();
  const media = useRef<VideoControl>(null);
  const reported = useRef({ positionMs: 0, atMs: Infinity });
  const [state, setState] = useState<'opening' | 'open' | 'failed'>('opening');
  const [isWanted, setIsWanted] = useState(false);
  const [isPlaying, setIsPlaying] = useState(false);
  const uri = useOpenFile(audioPath, AUDIO_TYPE, () => setState('failed'));
  const bars = useMemo(() => storedWaveform(id), [id]);

  const transport = useMemo<Transport>(() => {
    const positionMs = (): number => {
      const { positionMs: last, atMs } = reported.current;
      return last + Math.min(LONGEST_GUESS_MS, Math.max(0, Date.now() - atMs));
    };
    const seek = (ms: number): void => {
      reported.current = { positionMs: ms, atMs: Infinity };
      media.current?.seek(ms);
    };
    return {
      positionMs,
      seek,
      play() {
        if (positionMs() >= durationMs) seek(0);
        setIsWanted(true);
      },
      pause() {
        reported.current = { positionMs: positionMs(), atMs: Infinity };
        setIsWanted(false);
      }
    };
  }, [durationMs]);

  return (
    <>
      <PlayerCard
        {...{ recording, bars }}
        isPlaying={isWanted}
        transport={state === 'open' ? transport : null}
      />
      {state === 'failed' && (
        <Banner testID='take-fault' message={t('tracks.fault.damaged')} />
      )}
      {uri !== null && (
        <VideoPlayer
          ref={media}
          testID='take-audio'
          uri={uri}
          isPaused={!isWanted}
          onLoad={() => {
            transport.seek(transport.positionMs());
            setState('open');
          }}
          onProgress={(positionMs) => {
            if (isWanted) reported.current = { positionMs, atMs: Date.now() };
          }}
          onPlaying={(isNowPlaying) => {
            if (isPlaying && !isNowPlaying) transport.pause();
            setIsPlaying(isNowPlaying);
          }}
          onInterrupted={() => transport.pause()}
          onEnd={() => {
            reported.current = { positionMs: durationMs, atMs: Infinity };
            setIsWanted(false);
          }}
          onError={() => setState('failed')}
          style={styles.unseen}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 0, height: 0 }
});
