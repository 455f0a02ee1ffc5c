/** A post's heart and count. It is off for one's own post, and offline. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Post } from 'shared';

import { Icon, Tappable, Text } from '../../components';
import { spaceKeyProps } from '../../components/spaceKey';
import { useLike, useViewerId } from '../../data/posts';
import { useIsOnline } from '../../lib/connection';
import { SPACE } from '../../theme';
import { tapLike } from './postActions';

export function LikeButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { likeCount, likedByMe } = useLike(post);
  const isOwn = useViewerId() === post.authorId;
  const isOff = !useIsOnline() || isOwn;
  const handlePress = (): void => void tapLike(post);
  return (
    <Tappable
      testID='post-like'
      role='checkbox'
      aria-checked={likedByMe}
      aria-label={t('community.post.like', {
        name: post.recordingName,
        count: likeCount
      })}
      disabled={isOff}
      onPress={handlePress}
      {...(!isOff && spaceKeyProps(handlePress))}
      style={styles.button}>
      <Icon
        name='heart'
        tone={likedByMe ? 'danger' : 'muted'}
        isFilled={likedByMe}
      />
      <Text variant='figure'>{likeCount}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm
  }
});
