/** Ids, secrets, and the hashes that are stored in a secret's place. */
import { createHash, randomBytes } from 'node:crypto';

export const newId = (): string => randomBytes(12).toString('hex');

/** Too long to guess, so a plain hash protects it. */
export const newSecret = (): string => randomBytes(32).toString('base64url');

export const sha256 = (data: Uint8Array | string): string =>
  createHash('sha256').update(data).digest('hex');
