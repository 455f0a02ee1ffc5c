/**
 * Content ids become folder names, URL segments and storage keys, so they are
 * limited to characters that mean nothing special in any of those.
 */
import { z } from 'zod';

export const contentIdSchema = z
  .string()
  .max(64)
  .regex(
    /^[a-z0-9]+(?:[-_][a-z0-9]+)*$/,
    'Use lower-case letters and digits, joined by hyphens'
  );
