/** What a player can do to a post or its author. Each tells the player if it fails. */
import { type Post, REPORT_REASONS, type User } from 'shared';

import { requireSignIn } from '../../auth';
import { ask, showToast } from '../../components';
import {
  blockUser,
  deletePost,
  isNotFound,
  refreshPosts,
  reportPost,
  setLiked,
  toggleLike,
  unblockUser,
  viewerIdNow
} from '../../data/posts';
import { t } from '../../i18n';
import { ApiFailure } from '../../lib/api';
import { describeFailure } from '../../lib/describeFailure';

export function tellFailure(error: unknown): void {
  if (isNotFound(error)) {
    refreshPosts();
    return showToast(t('community.post.gone'));
  }
  // A session that has ended says so itself.
  const hasSessionEnded =
    error instanceof ApiFailure &&
    (error.kind === 'cancelled' || error.code === 'unauthorized');
  if (!hasSessionEnded) showToast(describeFailure(error));
}

/** Asks a guest to sign in, after which the post may turn out to be their own. */
async function actAsOther(post: Post, act: () => Promise<void>): Promise<void> {
  if (!(await requireSignIn())) return;
  if (post.authorId === viewerIdNow()) showToast(t('community.post.own'));
  else await act().catch(tellFailure);
}

/** A guest's tap always means "like", whatever their account turns out to have done before. */
export function tapLike(post: Post): Promise<void> {
  const isGuest = viewerIdNow() === null;
  return actAsOther(post, () =>
    isGuest ? setLiked(post, true) : toggleLike(post)
  );
}

export function unblock(userId: string): void {
  unblockUser(userId).catch(tellFailure);
}

async function block({ id, handle }: Pick<User, 'id' | 'handle'>) {
  await blockUser(id);
  showToast(t('community.block.done', { handle }), {
    label: t('community.block.undo'),
    onPress: () => unblock(id)
  });
}

export async function askToReport(post: Post): Promise<void> {
  const author = { id: post.authorId, handle: post.authorHandle };
  const answer = await ask({
    title: t('community.report.title'),
    message: post.recordingName,
    answers: [
      ...REPORT_REASONS.map((id) => ({
        id,
        label: t(`community.report.${id}`),
        kind: 'secondary' as const
      })),
      {
        id: 'block',
        label: t('community.block.action', { handle: author.handle }),
        kind: 'danger'
      }
    ]
  });
  if (!answer) return;
  await actAsOther(post, async () => {
    if (answer === 'block') return block(author);
    await reportPost(post.id, answer);
    showToast(t('community.report.sent'));
  });
}

export async function askToDeletePost(post: Post): Promise<void> {
  const answer = await ask({
    title: t('community.post.deleteQuestion', { name: post.recordingName }),
    message: t('community.post.deleteMessage'),
    answers: [{ id: 'delete', label: t('common.delete'), kind: 'danger' }]
  });
  if (answer) await deletePost(post.id).catch(tellFailure);
}
