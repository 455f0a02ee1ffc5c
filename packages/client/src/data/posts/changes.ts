/** What a signed-in player changes in the community, likes aside. Each rejects with an `ApiFailure`. */
import type { AxiosRequestConfig } from 'axios';
import { type ReportReason, userSchema } from 'shared';
import { z } from 'zod';

import { noteAccountChanged } from '../../auth';
import { ApiFailure, request } from '../../lib/api';
import { reportError } from '../../lib/crashReports';
import { allRecordings, updateRecording } from '../takes';
import { dropPosts, refreshPosts } from './lists';

/** On Android the limit covers the whole upload, which a slow line needs time for. */
const AVATAR_TIMEOUT_MS = 60_000;

async function send(config: AxiosRequestConfig): Promise<void> {
  await request(z.unknown(), config);
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiFailure && error.code === 'not_found';
}

/** Its take can then be shared again. */
function forgetPost(postId: string): void {
  dropPosts(({ id }) => id === postId);
  const take = allRecordings().find((entry) => entry.postId === postId);
  if (take) updateRecording(take.id, { status: 'local', postId: null });
}

/** A post that is gone already counts as deleted. */
export async function deletePost(postId: string): Promise<void> {
  try {
    await send({ method: 'DELETE', url: `/posts/${postId}` });
  } catch (error) {
    if (!isNotFound(error)) throw error;
  }
  forgetPost(postId);
}

/** Finds out if another device or the operator has deleted a post. Without an answer, it stays. */
export function checkPost(postId: string): void {
  send({ url: `/posts/${postId}` })
    .catch((error: unknown) => isNotFound(error) && forgetPost(postId))
    .catch(reportError);
}

export function reportPost(id: string, reason: ReportReason): Promise<void> {
  return send({ method: 'POST', url: `/posts/${id}/report`, data: { reason } });
}

export async function blockUser(userId: string): Promise<void> {
  await send({ method: 'POST', url: `/users/${userId}/block` });
  dropPosts(({ authorId }) => authorId === userId);
}

export async function unblockUser(userId: string): Promise<void> {
  await send({ method: 'DELETE', url: `/users/${userId}/block` });
  refreshPosts();
}

async function changeAccount(config: AxiosRequestConfig): Promise<void> {
  noteAccountChanged(await request(userSchema, config));
  refreshPosts();
}

export function changeHandle(handle: string): Promise<void> {
  return changeAccount({ method: 'PATCH', url: '/me', data: { handle } });
}

export function changeAvatar(photo: Blob): Promise<void> {
  const data = new FormData();
  data.append('avatar', photo);
  return changeAccount({
    method: 'PUT',
    url: '/me/avatar',
    data,
    timeout: AVATAR_TIMEOUT_MS
  });
}
