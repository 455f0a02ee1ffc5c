/** The video, the waveform, play and the times, for a take from either of its sources. */
import { useIsFocused } from '@react-navigation/native';
import { formatDuration } from 'logic';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Recording } from 'shared';

import type { TakePlayer } from '../../audio';
import { Card, IconButton, Row, Text } from '../../components';
import { skiaView } from '../../lib/skiaView';
import { useEveryFrame } from '../../lib/useEveryFrame';
import { RADIUS, useTheme } from '../../theme';
import { type Cue, TakeVideo } from './TakeVideo';

const Waveform = skiaView(async () => (await import('./Waveform')).Waveform);

const BUTTON_SIZE = 56;

export type Transport = Omit<TakePlayer, 'close'>;

export interface PlayerCardProps {
  recording: Recording;
  bars: number[];
  /** Null until the take can play. */
  transport: Transport | null;
  isPlaying: boolean;
}

export function PlayerCard(props: PlayerCardProps): ReactElement {
  const { recording, bars, transport, isPlaying } = props;
  const { durationMs, videoPath, videoOffsetMs } = recording;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const positionMs = useSharedValue(0);
  const isDragging = useRef(false);
  const [shownMs, setShownMs] = useState(0);
  const [cue, setCue] = useState<Cue>({ positionMs: 0, isPlaying });

  const show = (ms: number): void => {
    positionMs.set(Math.min(ms, durationMs));
    setShownMs(ms - (ms % 1000));
  };
  const handleDrag = (ms: number): void => {
    isDragging.current = true;
    show(ms);
  };
  const handleSeek = (ms: number): void => {
    isDragging.current = false;
    transport?.seek(ms);
    show(ms);
    setCue({ positionMs: ms, isPlaying });
  };

  useEveryFrame(isPlaying, () => {
    if (transport && !isDragging.current) show(transport.positionMs());
  });
  useEffect(() => {
    setCue({ positionMs: transport?.positionMs() ?? 0, isPlaying });
  }, [transport, isPlaying]);
  useEffect(() => {
    if (!isFocused) transport?.pause();
  }, [transport, isFocused]);

  const action = isPlaying ? 'pause' : 'play';
  return (
    <Card>
      {videoPath !== null && (
        <TakeVideo path={videoPath} offsetMs={videoOffsetMs} cue={cue} />
      )}
      <Waveform
        {...{ bars, durationMs, positionMs, shownMs }}
        onDrag={handleDrag}
        onSeek={handleSeek}
      />
      <Row style={styles.times}>
        <Text testID='take-position' variant='figure' tone='muted'>
          {formatDuration(shownMs)}
        </Text>
        <IconButton
          testID='take-play'
          icon={action}
          isFilled
          tone='onAccent'
          label={t(`tracks.review.${action}`)}
          disabled={!transport}
          onPress={() => transport?.[action]()}
          style={[styles.play, { backgroundColor: colors.accent }]}
        />
        <Text testID='take-duration' variant='figure'>
          {formatDuration(durationMs)}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { justifyContent: 'space-between' },
  play: { width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: RADIUS.pill }
});
