/** The scrolling list of posts, for a feed or a profile. Give it a `key` per source. */
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Post } from 'shared';

import { KeyboardRoom, usePageStyle, useSize } from '../../components';
import { PullToRefresh } from '../../components/PullToRefresh';
import type { PostSource } from '../../data/posts';
import { SPACE } from '../../theme';
import { type Emptiness, MorePosts, NoPosts, Outdated } from './ListNotices';
import { PostCard } from './PostCard';
import { useOpenPost, usePaging } from './usePostList';

const POSTS_BEFORE_AD = 2;

export interface PostListProps {
  source: PostSource;
  emptiness: Emptiness;
  header?: ReactNode;
  ad?: ReactNode;
}

export function PostList({
  source,
  emptiness,
  header,
  ad
}: PostListProps): ReactElement {
  const paging = usePaging(source);
  const { openId, open, noteViewable } = useOpenPost();
  const list = useRef<FlatList<Post>>(null);
  const [size, handleLayout] = useSize();
  const posts = paging.query.data ?? [];
  const adIndex = Math.min(POSTS_BEFORE_AD, posts.length) - 1;
  useScrollToTop(list);

  return (
    <KeyboardRoom>
      <Outdated {...paging} />
      <FlatList
        ref={list}
        testID='post-list'
        data={posts}
        onLayout={handleLayout}
        // A browser measures a row when it mounts but not when it moves, so a moved row is a new one.
        keyExtractor={({ id }, index) => `${index}-${id}`}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <PostCard
              post={item}
              maxHeight={size?.height}
              isOpen={item.id === openId}
              onOpen={open}
            />
            {index === adIndex && ad}
          </View>
        )}
        ListHeaderComponent={
          header ? <View style={styles.row}>{header}</View> : null
        }
        ListEmptyComponent={<NoPosts {...paging} emptiness={emptiness} />}
        ListFooterComponent={<MorePosts {...paging} />}
        onEndReached={paging.noteEndReached}
        onViewableItemsChanged={noteViewable}
        initialNumToRender={3}
        windowSize={7}
        refreshControl={
          <PullToRefresh
            refreshing={paging.isRefreshing}
            onRefresh={paging.refresh}
          />
        }
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={[usePageStyle(), styles.content]}
      />
    </KeyboardRoom>
  );
}

const styles = StyleSheet.create({
  // The list cannot count a gap between its rows, so each row holds its own.
  content: { gap: 0 },
  row: { gap: SPACE.md, paddingBottom: SPACE.md }
});
