/** A post's heart and count. It is off for one's own post, and offline. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Post } from 'shared';

import { IconButton, Row, Text } from '../../components';
import { spaceKeyProps } from '../../components/spaceKey';
import { useLike, useViewerId } from '../../data/posts';
import { useIsOnline } from '../../lib/connection';
import { tapLike } from './postActions';

export function LikeButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { likeCount, likedByMe } = useLike(post);
  const isOwn = useViewerId() === post.authorId;
  const isOff = !useIsOnline() || isOwn;
  const handlePress = (): void => void tapLike(post);
  return (
    <Row style={styles.like}>
      <IconButton
        testID='post-like'
        role='checkbox'
        aria-checked={likedByMe}
        icon='heart'
        tone={likedByMe ? 'danger' : 'muted'}
        isFilled={likedByMe}
        label={t('community.post.like', { name: post.recordingName })}
        disabled={isOff}
        onPress={handlePress}
        {...(!isOff && spaceKeyProps(handlePress))}
      />
      <Text
        testID='post-like-count'
        variant='figure'
        aria-label={t('community.profile.likes', { count: likeCount })}>
        {likeCount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ like: { gap: 0 } });
