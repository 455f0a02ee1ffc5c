/**
 * The door to react-native-video. On iOS a player shares the pads' audio
 * session and ends it as it goes. So one exists only while its screen is in
 * front, never manages the session, and tells the engine once it has gone.
 */
import { useIsFocused } from '@react-navigation/native';
import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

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
  posterUri?: string;
  /** Also when its screen comes back to the front, where it starts from 0. */
  onLoad?: () => void;
  /** A few times a second while it plays. */
  onProgress?: (positionMs: number) => void;
  /** The system may pause it too, as for a call. */
  onPlaying?: (isPlaying: boolean) => void;
  onEnd?: () => void;
  onError: () => void;
  ref?: Ref<VideoControl>;
}

export type VideoPlayerProps = PlayerProps &
  Pick<ViewProps, 'style' | 'testID' | 'aria-label'>;

function Player(props: PlayerProps): ReactElement {
  const { uri, isPaused, isMuted, posterUri, onProgress, onPlaying } = props;
  const video = useRef<VideoRef>(null);
  useImperativeHandle(props.ref, () => ({
    seek: (positionMs) => video.current?.seek(positionMs / 1000, 0)
  }));
  useEffect(() => () => sound.videoClosed(), []);
  return (
    <Video
      ref={video}
      source={{ uri }}
      paused={isPaused}
      muted={isMuted}
      controls={props.hasControls}
      poster={posterUri ? { source: { uri: posterUri } } : undefined}
      resizeMode='contain'
      disableAudioSessionManagement
      disableFocus={isMuted}
      onLoad={props.onLoad}
      onProgress={({ currentTime }) => onProgress?.(currentTime * 1000)}
      onPlaybackStateChanged={({ isPlaying, isSeeking }) => {
        if (!isSeeking) onPlaying?.(isPlaying);
      }}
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
