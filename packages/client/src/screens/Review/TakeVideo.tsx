/** The take's silent video, set going in step with its sound at every play and seek. */
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components';
import { type VideoControl, VideoPlayer } from '../../components/VideoPlayer';
import { VIDEO_TYPE } from '../../data/takes';
import { PALETTES, RADIUS } from '../../theme';
import { useOpenFile } from './useOpenFile';

/** Where the sound was when it last started, stopped or jumped. */
export interface Cue {
  positionMs: number;
  isPlaying: boolean;
}

export interface TakeVideoProps {
  path: string;
  offsetMs: number;
  cue: Cue;
}

export function TakeVideo({
  path,
  offsetMs,
  cue
}: TakeVideoProps): ReactElement | null {
  const { t } = useTranslation();
  const video = useRef<VideoControl>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isRolling, setIsRolling] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const uri = useOpenFile(path, VIDEO_TYPE, () => setHasFailed(true));

  useEffect(() => {
    if (!isLoaded) return;
    const videoMs = cue.positionMs - offsetMs;
    video.current?.seek(Math.max(0, videoMs));
    setIsRolling(cue.isPlaying && videoMs >= 0);
    if (!cue.isPlaying || videoMs >= 0) return;
    const timer = setTimeout(() => setIsRolling(true), -videoMs);
    return () => clearTimeout(timer);
  }, [cue, offsetMs, isLoaded]);

  if (hasFailed) return <Banner message={t('tracks.review.videoFailed')} />;
  return uri === null ? null : (
    <VideoPlayer
      ref={video}
      testID='take-video'
      aria-label={t('tracks.review.video')}
      uri={uri}
      isMuted
      isPaused={!isRolling}
      onLoad={() => setIsLoaded(true)}
      onError={() => setHasFailed(true)}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: PALETTES.dark.canvas
  }
});
