export * from './changes';
export { setLiked, toggleLike, useLike } from './likes';
export {
  keepFirstPage,
  type PostSource,
  type PostsQuery,
  refreshPosts,
  usePosts
} from './lists';
export { refreshProfile, useBlockedUsers, useUserProfile } from './profiles';
export { useViewerId, viewerIdNow } from './viewer';
export { watchViewer } from './watchViewer';
