/** What one's own profile adds: editing it, and leaving it. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from 'shared';

import { useIsOnline } from '../../lib/connection';
import {
  askToDeleteAccount,
  pickAvatar,
  signOutAndSay
} from './accountActions';
import { BlockedList } from './BlockedList';
import { ButtonRow } from './ButtonRow';
import { HandleForm } from './HandleForm';

export function OwnControls({ handle }: User): ReactElement {
  const { t } = useTranslation();
  const disabled = !useIsOnline();
  const [isEditing, setIsEditing] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  if (isEditing) {
    return <HandleForm handle={handle} onClose={() => setIsEditing(false)} />;
  }

  const handlePick = (): void => {
    setIsPicking(true);
    void pickAvatar().then(() => setIsPicking(false));
  };

  return (
    <>
      <ButtonRow
        buttons={[
          {
            testID: 'profile-edit-handle',
            label: t('community.profile.editHandle'),
            disabled,
            onPress: () => setIsEditing(true)
          },
          {
            testID: 'profile-change-photo',
            label: t('community.profile.changePhoto'),
            disabled,
            isBusy: isPicking,
            onPress: handlePick
          },
          {
            testID: 'sign-out',
            kind: 'link',
            label: t('community.profile.signOut'),
            onPress: signOutAndSay
          },
          {
            testID: 'delete-account',
            kind: 'danger',
            label: t('community.profile.deleteAccount'),
            disabled,
            onPress: () => void askToDeleteAccount()
          }
        ]}
      />
      <BlockedList />
    </>
  );
}
