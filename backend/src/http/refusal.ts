/** Turns every failure into the one error body that the app understands. */
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
  serverIdSchema
} from 'shared';
import type { z } from 'zod';

/** A failure that the caller is meant to see. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number
  ) {
    super(message);
  }
}

export function parseInput<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  code: ErrorCode = 'invalid_request'
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, 5)
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new Refusal(code, problems.join('; '));
}

export function sendFailure(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const send = (status: number, body: ErrorBody): void =>
    void reply.code(status).header('cache-control', 'no-store').send(body);
  if (error instanceof Refusal) {
    const { code, message, retryAfterSeconds } = error;
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    return send(ERROR_STATUS[code], { code, message, retryAfterSeconds });
  }
  const status = error.statusCode ?? 500;
  if (status < 500) {
    const code = status === 413 ? 'too_large' : 'invalid_request';
    return send(status, { code, message: error.message });
  }
  request.log.error(error);
  send(500, { code: 'server_error', message: 'The backend failed.' });
}

/** The `:id` of a route. */
export function idIn(request: FastifyRequest): string {
  const { id } = request.params as { id: string };
  return parseInput(serverIdSchema, id, 'not_found');
}
