/** A post's picture: its pack's cover, which a video replaces and a sound plays behind. */
import { formatDuration } from 'logic';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import type { Post } from 'shared';

import { Icon, Row, showToast, Tappable, Text } from '../../components';
import { VideoPlayer } from '../../components/VideoPlayer';
import { mediaUrl } from '../../lib/api';
import { useIsOnline } from '../../lib/connection';
import { PALETTES, RADIUS, SPACE, TARGET } from '../../theme';

/** Dark in both schemes, since a cover can be any colour. */
const { canvas, text } = PALETTES.dark;

export interface PostMediaProps {
  post: Post;
  /** The list's, so that a phone on its side shows the picture whole. */
  maxHeight?: number;
  /** Whether this is the one post that has a player, paused or not. */
  isOpen: boolean;
  /** Gives the player to a post, or to none. */
  onOpen: (postId: string | null) => void;
}

interface Playhead {
  /** Null until the file has loaded. */
  positionMs: number | null;
  isPaused: boolean;
}

const START: Playhead = { positionMs: null, isPaused: false };

export function PostMedia({
  post,
  maxHeight,
  isOpen,
  onOpen
}: PostMediaProps): ReactElement {
  const { t } = useTranslation();
  const [{ positionMs, isPaused }, setPlayhead] = useState(START);
  const isPlaying = isOpen && !isPaused;
  const isLoaded = isOpen && positionMs !== null;
  const times = [...(isLoaded ? [positionMs] : []), post.durationMs];
  const moveTo = (ms: number): void =>
    setPlayhead((now) => ({ ...now, positionMs: ms }));

  const handlePress = (): void => {
    setPlayhead(isOpen ? { positionMs, isPaused: !isPaused } : START);
    onOpen(post.id);
  };
  const handleError = (): void => {
    showToast(t('community.post.unplayable'));
    onOpen(null);
  };

  return (
    <Tappable
      testID='post-play'
      aria-label={t(`community.post.${isPlaying ? 'pause' : 'play'}`, {
        name: post.recordingName
      })}
      disabled={!useIsOnline() && !isOpen}
      onPress={handlePress}
      style={[styles.frame, { maxHeight }]}>
      {isOpen && (
        <VideoPlayer
          uri={mediaUrl(post.videoUrl)}
          isPaused={isPaused}
          onLoad={() => moveTo(0)}
          onProgress={moveTo}
          onInterrupted={() =>
            setPlayhead((now) => ({ ...now, isPaused: true }))
          }
          onEnd={() => onOpen(null)}
          onError={handleError}
          style={styles.player}
        />
      )}
      {!(isLoaded && post.hasVideo) && (
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri: mediaUrl(post.thumbnailUrl) }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.pill, styles.disc]}>
        {isPlaying && !isLoaded ? (
          <ActivityIndicator color={text} />
        ) : (
          <Icon
            name={isPlaying ? 'pause' : 'play'}
            size={20}
            color={text}
            isFilled
          />
        )}
      </View>
      <Row style={[styles.pill, styles.time]}>
        {post.hasVideo && <Icon name='camera' size={14} color={text} />}
        <Text testID='post-time' variant='caption' style={styles.digits}>
          {times.map(formatDuration).join(' / ')}
        </Text>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    // Not `width`, which a phone would narrow to keep the ratio under `maxHeight`.
    minWidth: '100%',
    maxWidth: '100%',
    aspectRatio: 4 / 3,
    backgroundColor: canvas
  },
  player: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pill: {
    margin: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: canvas
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET,
    height: TARGET
  },
  time: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs
  },
  digits: { color: text, fontVariant: ['tabular-nums'] }
});
