/** What one can do to one's own account. Each tells the player if it fails. */
import { deleteAccount, signOut } from '../../auth';
import { ask, showToast } from '../../components';
import { changeAvatar } from '../../data/posts';
import { t } from '../../i18n';
import { ApiFailure } from '../../lib/api';
import { pickPhoto } from '../../lib/pickPhoto';
import { tellFailure } from '../Community/postActions';

/** Leaves the backend enough to crop a square from, in a small upload. */
const PHOTO_PIXELS = 1024;

export async function pickAvatar(): Promise<void> {
  try {
    const photo = await pickPhoto(PHOTO_PIXELS);
    if (photo) await changeAvatar(photo);
  } catch (error) {
    const code = error instanceof ApiFailure && error.code;
    if (code === 'invalid_image' || code === 'too_large') {
      showToast(t('community.profile.photoRefused'));
    } else {
      tellFailure(error);
    }
  }
}

/** The balance drops to a guest's, which would look like a loss. */
export function signOutAndSay(): void {
  signOut();
  showToast(t('community.profile.signedOut'));
}

export async function askToDeleteAccount(): Promise<void> {
  const label = t('community.profile.deleteAccount');
  const answer = await ask({
    title: t('community.profile.deleteQuestion'),
    message: t('community.profile.deleteMessage'),
    answers: [{ id: 'delete', label, kind: 'danger' }]
  });
  if (!answer) return;
  await deleteAccount().then(
    () => showToast(t('community.profile.deleted')),
    tellFailure
  );
}
