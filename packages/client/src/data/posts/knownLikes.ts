/**
 * What the backend last said about each post's likes. Every list reads this one
 * copy, so a post looks the same wherever it shows.
 */
import type { LikeState, Post } from 'shared';
import { create } from 'zustand';

interface KnownLike extends LikeState {
  /** Orders the answers, which may arrive in any order. */
  turn: number;
}

export const useKnownLikes = create<Partial<Record<string, KnownLike>>>(
  () => ({})
);

let lastTurn = 0;

/**
 * Call before asking for posts, and give them to the result. What was learnt
 * in between is newer than they are, and stays.
 */
export function trackLikes(): (
  posts: (LikeState & Pick<Post, 'id'>)[]
) => void {
  const turn = ++lastTurn;
  return (posts) =>
    useKnownLikes.setState((known) =>
      Object.fromEntries(
        posts
          .filter(({ id }) => (known[id]?.turn ?? 0) < turn)
          .map(({ id, likeCount, likedByMe }) => [
            id,
            { likeCount, likedByMe, turn }
          ])
      )
    );
}

export function withKnownLike(post: Post): Post {
  const { likeCount, likedByMe } = useKnownLikes.getState()[post.id] ?? post;
  return { ...post, likeCount, likedByMe };
}
