/** Sign-in and profiles. No response here ever carries an email address. */
import { z } from 'zod';

import { mediaUrlSchema } from './pack';

export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const EMAIL_CODE_LENGTH = 6;
export const MAX_AVATAR_BYTES = 10_000_000;

/** Where the backend sends the phone's browser after a social sign-in. */
export const APP_SIGN_IN_URL = 'djbeatmaking://signed-in';

/** Keyboards add capitals and spaces, so both are forgiven. */
const typed = z.string().trim().toLowerCase();

export const emailSchema = typed.max(254).pipe(z.email());

export const handleSchema = typed
  .min(MIN_HANDLE_LENGTH)
  .max(MAX_HANDLE_LENGTH)
  .regex(/^[a-z0-9_]*$/, 'Use letters, digits and underscores');

/** The id of a user or a post, as the backend makes them. */
export const serverIdSchema = z.string().regex(/^[\w-]{1,64}$/);

export const userSchema = z.object({
  id: serverIdSchema,
  handle: handleSchema,
  avatarUrl: mediaUrlSchema.nullable()
});
export type User = z.infer<typeof userSchema>;

/** The answer to either way of signing in. */
export const sessionSchema = z.object({
  token: z.string().min(1),
  user: userSchema
});
export type Session = z.infer<typeof sessionSchema>;

/** Where an email code goes: to the address, or to the backend's console. */
const codeDeliverySchema = z.enum(['mail', 'console']);

/** `GET /auth/options`. */
export const signInOptionsSchema = z.object({
  /** Null when this backend cannot deliver codes. */
  codeDelivery: codeDeliverySchema.nullable(),
  providers: z.array(z.object({ id: z.string(), name: z.string() }))
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

/** `POST /auth/email/start`, and its answer. */
export const emailStartSchema = z.object({ email: emailSchema });
export const codeSentSchema = z.object({ codeDelivery: codeDeliverySchema });
export type CodeSent = z.infer<typeof codeSentSchema>;

/** `POST /auth/email/finish`. */
export const emailFinishSchema = emailStartSchema.extend({
  code: z.string().trim().length(EMAIL_CODE_LENGTH).regex(/^\d*$/)
});

/** `POST /auth/social/start`. The backend derives the return address from `client`. */
export const socialStartSchema = z.object({
  provider: z.string().max(64),
  client: z.enum(['app', 'web'])
});
export type SocialStart = z.infer<typeof socialStartSchema>;

/** Its answer: open `url`, and keep `secret` for the finish. */
export const socialAttemptSchema = z.object({
  url: z.string().regex(/^https?:\/\//),
  secret: z.string().min(1)
});
export type SocialAttempt = z.infer<typeof socialAttemptSchema>;

/** The query that the browser returns with. */
export const socialReturnSchema = z.union([
  z.object({ signInCode: z.string().min(1) }),
  z.object({ signInError: z.enum(['cancelled', 'failed']) })
]);
export type SocialReturn = z.infer<typeof socialReturnSchema>;

/** `POST /auth/social/finish`. */
export const socialFinishSchema = z.object({
  code: z.string().max(200),
  secret: z.string().max(200)
});

/** `PATCH /me`. */
export const handleChangeSchema = z.object({ handle: handleSchema });

/** `GET /users/:id`. */
export const profileSchema = userSchema.extend({
  postCount: z.int().nonnegative(),
  totalLikes: z.int().nonnegative(),
  blockedByMe: z.boolean()
});
export type Profile = z.infer<typeof profileSchema>;
