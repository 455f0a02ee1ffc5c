/**
 * How the backend refuses a request. The app picks its own words by `code`;
 * `message` is for developers and is never shown to a player.
 */
import { z } from 'zod';

/** Every code, with the HTTP status that carries it. Only a dead token is a 401. */
export const ERROR_STATUS = {
  invalid_request: 400,
  wrong_code: 400,
  /** Too old, already used, or guessed at too often: ask for a new one. */
  code_expired: 400,
  invalid_handle: 400,
  unauthorized: 401,
  not_enough_coins: 402,
  forbidden: 403,
  own_post: 403,
  not_found: 404,
  handle_taken: 409,
  price_changed: 409,
  too_large: 413,
  invalid_audio: 422,
  invalid_video: 422,
  invalid_image: 422,
  rate_limited: 429,
  server_error: 500,
  mail_unavailable: 503,
  provider_unavailable: 503
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorBodySchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  /** With `rate_limited`. */
  retryAfterSeconds: z.int().positive().optional()
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
