/**
 * The door to react-native-video. On iOS a player shares the pads' audio
 * session and ends it as it goes. So one exists only while its screen is in
 * front, never manages the session, and tells the engine once it has gone.
 */
import { useIsFocused } from '@react-navigation/native';
import {
  type ReactElement,
  type Ref,
  type RefObject,
  useEffect,
  useImperativeHandle,
  useRef
} from 'react';
import { AppState, StyleSheet, View, type ViewProps } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import useLatestCallback from 'use-latest-callback';

import { sound } from '../audio';

export interface VideoControl {
  seek(positionMs: number): void;
}

interface PlayerProps {
  /** A video, or sound alone. */
  uri: string;
  isPaused?: boolean;
  /** It then leaves Android's audio focus to the app's own sound. */
  isMuted?: boolean;
  /** The system's own play and seek controls. */
  hasControls?: boolean;
  /** Also when its screen comes back to the front, where it starts from 0. */
  onLoad?: () => void;
  /** A few times a second while it plays. */
  onProgress?: (positionMs: number) => void;
  /** Android also reports a wait for more data as not playing. */
  onPlaying?: (isPlaying: boolean) => void;
  /** A call, unplugged headphones or leaving the app has paused its sound. */
  onInterrupted?: () => void;
  onEnd?: () => void;
  onError: () => void;
  ref?: Ref<VideoControl>;
}

export type VideoPlayerProps = PlayerProps &
  Pick<ViewProps, 'style' | 'testID' | 'aria-label'>;

/** Left alone, Android's player carries on through a call, and on the speaker. */
function useInterruption(
  video: RefObject<VideoRef | null>,
  { isMuted, onInterrupted }: PlayerProps
): () => void {
  const interrupt = useLatestCallback(() => {
    if (isMuted) return;
    video.current?.pause();
    onInterrupted?.();
  });
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') interrupt();
    });
    return () => watch.remove();
  }, [interrupt]);
  return interrupt;
}

function Player(props: PlayerProps): ReactElement {
  const { uri, isPaused, isMuted, onProgress, onPlaying } = props;
  const video = useRef<VideoRef>(null);
  useImperativeHandle(props.ref, () => ({
    seek: (positionMs) => video.current?.seek(positionMs / 1000, 0)
  }));
  useEffect(() => () => sound.videoClosed(), []);
  const interrupt = useInterruption(video, props);
  return (
    <Video
      ref={video}
      source={{ uri }}
      paused={isPaused}
      muted={isMuted}
      controls={props.hasControls}
      resizeMode='contain'
      disableAudioSessionManagement
      disableFocus={isMuted}
      onLoad={props.onLoad}
      onProgress={({ currentTime }) => onProgress?.(currentTime * 1000)}
      onPlaybackStateChanged={({ isPlaying, isSeeking }) => {
        if (!isSeeking) onPlaying?.(isPlaying);
      }}
      onAudioBecomingNoisy={interrupt}
      onAudioFocusChanged={({ hasAudioFocus }) => hasAudioFocus || interrupt()}
      onEnd={props.onEnd}
      onError={props.onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Takes its size from `style`. */
export function VideoPlayer({
  style,
  testID,
  'aria-label': label,
  ...player
}: VideoPlayerProps): ReactElement {
  return (
    <View testID={testID} aria-label={label} style={style}>
      {useIsFocused() && <Player {...player} />}
    </View>
  );
}
