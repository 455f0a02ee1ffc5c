/** Reading people: a profile, and those whom the viewer has blocked. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Profile, profileSchema, type User, userSchema } from 'shared';

import { noteAccountChanged } from '../../auth';
import { request } from '../../lib/api';
import { queryClient } from '../../lib/queries';
import { COMMUNITY_KEY, useViewerId } from './viewer';

const profileKey = (userId: string) => [COMMUNITY_KEY, 'profile', userId];

export function useUserProfile(userId: string): UseQueryResult<Profile> {
  return useQuery({
    queryKey: [...profileKey(userId), useViewerId()],
    async queryFn({ signal }) {
      const url = `/users/${userId}`;
      const profile = await request(profileSchema, { url, signal });
      // The player's own may have been edited on another device.
      noteAccountChanged(profile);
      return profile;
    }
  });
}

export function refreshProfile(userId: string): void {
  void queryClient.invalidateQueries({ queryKey: profileKey(userId) });
}

/** Needs an account. */
export function useBlockedUsers(): UseQueryResult<User[]> {
  return useQuery({
    queryKey: [COMMUNITY_KEY, 'blocks', useViewerId()],
    queryFn: ({ signal }) =>
      request(userSchema.array(), { url: '/me/blocks', signal })
  });
}
