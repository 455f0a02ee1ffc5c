/** One post: who made it, what plays, and its likes. */
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Fill, IconButton, Row, Tappable, Text } from '../../components';
import { useViewerId } from '../../data/posts';
import { useIsOnline } from '../../lib/connection';
import { SPACE } from '../../theme';
import { describeTake } from '../Review/describeTake';
import { Avatar } from './Avatar';
import { LikeButton } from './LikeButton';
import { askToDeletePost, askToReport } from './postActions';
import { PostMedia, type PostMediaProps } from './PostMedia';

export const PostCard = memo(function PostCard(
  props: PostMediaProps
): ReactElement {
  const { post } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { authorId: userId, authorHandle: handle, recordingName: name } = post;
  const isOwn = useViewerId() === userId;
  return (
    <Card testID={`post-card-${post.id}`} style={styles.card}>
      <Row style={styles.head}>
        <Tappable
          testID='post-author'
          role='link'
          aria-label={t('community.post.author', { handle })}
          onPress={() =>
            navigation.navigate('Profile', isOwn ? undefined : { userId })
          }
          style={styles.author}>
          <Avatar url={post.authorAvatarUrl} />
          <Fill>
            <Text variant='strong' numberOfLines={1}>
              @{handle}
            </Text>
          </Fill>
        </Tappable>
        <IconButton
          testID={isOwn ? 'post-delete' : 'post-report'}
          icon={isOwn ? 'trash' : 'more'}
          tone='muted'
          label={t(`community.${isOwn ? 'post.delete' : 'report.open'}`, {
            name
          })}
          disabled={!useIsOnline()}
          onPress={() => void (isOwn ? askToDeletePost : askToReport)(post)}
        />
      </Row>
      <PostMedia {...props} />
      <Row style={styles.foot}>
        <Fill style={styles.words}>
          <Text variant='title'>{name}</Text>
          <Text variant='secondary' tone='muted'>
            {describeTake(post)}
          </Text>
        </Fill>
        <LikeButton post={post} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  head: { padding: SPACE.xs, paddingLeft: SPACE.md },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm
  },
  foot: { padding: SPACE.md, paddingRight: SPACE.lg },
  words: { gap: 2 }
});
