import { z } from 'zod';
import { dateTimeSchema } from './primitives';
import { userSchema } from './user';

export const APP_SCHEME = 'plotling';
export const OAUTH_CLIENT_ID = 'plotling-app';
export const OAUTH_REDIRECT_PATH = 'signed-in';

export const createSessionSchema = z.object({
  code: z.string().min(1).max(200),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  redirectUri: z.string().max(500),
});
export type CreateSessionInput = z.infer<typeof createSessionSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  expiresAt: dateTimeSchema,
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;
