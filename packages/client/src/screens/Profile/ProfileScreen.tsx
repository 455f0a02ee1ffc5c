/** A user and their posts. Without an id it is the player's own, or an offer to sign in. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from 'shared';

import { requireSignIn, useAccount } from '../../auth';
import { Button, EmptyState, Loading, Page } from '../../components';
import { isNotFound, useUserProfile } from '../../data/posts';
import { useIsOnline } from '../../lib/connection';
import type { ScreenProps } from '../../navigation/routes';
import { unblock } from '../Community/postActions';
import { PostList } from '../Community/PostList';
import { Identity } from './Identity';
import { OwnControls } from './OwnControls';

function OwnProfile(account: User): ReactElement {
  return (
    <PostList
      source={{ authorId: account.id }}
      emptiness='own'
      header={
        <>
          <Identity {...account} />
          <OwnControls {...account} />
        </>
      }
    />
  );
}

function OtherProfile({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: profile, error, isPending, refetch } = useUserProfile(userId);
  const isOnline = useIsOnline();
  if (isPending) return <Loading />;
  if (isNotFound(error)) {
    return <EmptyState icon='person' title={t('community.profile.gone')} />;
  }
  if (!profile) {
    return (
      <EmptyState
        icon={isOnline ? 'alert' : 'offline'}
        title={t('community.profile.failed')}
        hint={t(isOnline ? 'community.empty.failedHint' : 'common.unreachable')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <PostList
      source={{ authorId: userId }}
      emptiness={profile.blockedByMe ? 'blocked' : 'author'}
      header={
        <>
          <Identity {...profile} />
          {profile.blockedByMe && (
            <Button
              testID='profile-unblock'
              kind='secondary'
              isCompact
              label={t('community.block.unblock')}
              onPress={() => unblock(userId)}
            />
          )}
        </>
      }
    />
  );
}

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const userId = route.params?.userId ?? account?.id;
  if (account && account.id === userId) {
    return <OwnProfile key={userId} {...account} />;
  }
  if (userId) return <OtherProfile key={userId} userId={userId} />;
  return (
    <Page>
      <EmptyState
        icon='person'
        title={t('community.profile.guest')}
        hint={t('community.profile.guestHint')}
        action={{
          testID: 'profile-sign-in',
          label: t('common.screens.SignIn'),
          onPress: () => void requireSignIn()
        }}
      />
    </Page>
  );
}
