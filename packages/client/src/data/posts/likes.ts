/**
 * Liking. A tap shows at once, as a wish laid over what the backend last said.
 * A post has one request under way at a time, so the last tap always wins.
 */
import { type LikeState, likeStateSchema, type Post } from 'shared';
import { create } from 'zustand';

import { request } from '../../lib/api';
import { trackLikes, useKnownLikes, withKnownLike } from './knownLikes';
import { refreshProfile } from './profiles';
import { amendStoredPages } from './storedPages';

const useWishes = create<Partial<Record<string, boolean>>>(() => ({}));
let session = new AbortController();

function withWish(like: LikeState, wish = like.likedByMe): LikeState {
  const change = Number(wish) - Number(like.likedByMe);
  return { likeCount: like.likeCount + change, likedByMe: wish };
}

export function useLike(post: Post): LikeState {
  const known = useKnownLikes((likes) => likes[post.id]);
  const wish = useWishes((wishes) => wishes[post.id]);
  return withWish(known ?? post, wish);
}

async function send(
  id: string,
  isLiked: boolean,
  signal: AbortSignal
): Promise<void> {
  const like = await request(likeStateSchema, {
    method: isLiked ? 'POST' : 'DELETE',
    url: `/posts/${id}/like`,
    signal
  });
  trackLikes()([{ ...like, id }]);
  amendStoredPages();
}

/** On a failure the post goes back to what was last confirmed, and the first tap's call rejects. */
export async function setLiked(post: Post, isLiked: boolean): Promise<void> {
  const wish = (): boolean | undefined => useWishes.getState()[post.id];
  const isSending = wish() !== undefined;
  useWishes.setState({ [post.id]: isLiked });
  if (isSending) return;
  const { signal } = session;
  try {
    let sent: boolean;
    do {
      sent = wish() === true;
      await send(post.id, sent, signal);
    } while (wish() === !sent);
  } finally {
    if (!signal.aborted) useWishes.setState({ [post.id]: undefined });
    refreshProfile(post.authorId);
  }
}

/** Reads the like afresh, since two taps can come before one render. */
export function toggleLike(post: Post): Promise<void> {
  const wish = useWishes.getState()[post.id];
  return setLiked(post, !(wish ?? withKnownLike(post).likedByMe));
}

/** Taps that are still waiting must not be sent in the next account's name. */
export function forgetLikes(): void {
  session.abort();
  session = new AbortController();
  useWishes.setState({}, true);
  useKnownLikes.setState({}, true);
}
