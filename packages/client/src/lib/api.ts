/**
 * The one backend client. Every answer is validated, and every failure becomes
 * an `ApiFailure`, which carries no header or body that a log could leak.
 */
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import { errorBodySchema, type ErrorCode } from 'shared';
import type { z } from 'zod';

import { isBackendAnswer, noteReachable } from './connection';
import { API_URL } from './settings';

const TIMEOUT_MS = 10_000;

/** Exported for the session, which adds its token and watches for a 401. */
export const http = axios.create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  // Otherwise an absolute URL would carry the token to another host.
  allowAbsoluteUrls: false
});

export class ApiFailure extends Error {
  constructor(
    readonly kind: 'unreachable' | 'refused' | 'malformed' | 'cancelled',
    readonly status?: number,
    /** The backend's own error code, when it refused. */
    readonly code?: ErrorCode,
    readonly retryAfterSeconds?: number
  ) {
    super(['Request', kind, status, code].filter(Boolean).join(' '));
    this.name = 'ApiFailure';
  }
}

function failureOf(error: unknown): unknown {
  if (isCancel(error)) return new ApiFailure('cancelled');
  if (!isAxiosError(error)) return error;
  const { response } = error;
  const body = errorBodySchema.safeParse(response?.data).data;
  if (!response || !(body || isBackendAnswer(response.status))) {
    noteReachable(false);
    return new ApiFailure('unreachable');
  }
  noteReachable(true);
  return new ApiFailure(
    'refused',
    response.status,
    body?.code,
    body?.retryAfterSeconds
  );
}

export async function request<Answer>(
  schema: z.ZodType<Answer>,
  config: AxiosRequestConfig
): Promise<Answer> {
  const response = await http.request(config).catch((error: unknown) => {
    throw failureOf(error);
  });
  noteReachable(true);
  const answer = schema.safeParse(response.data);
  if (!answer.success) throw new ApiFailure('malformed', response.status);
  return answer.data;
}

/** The full address of a cover, an archive or a video. */
export function mediaUrl(path: string): string {
  return API_URL + path;
}
