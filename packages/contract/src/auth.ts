import { z } from 'zod';
import { createTextSchema, dateTimeSchema, idSchema } from './primitives';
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

/** The SHA-256 of a session token in hexadecimal. It can end that session, but cannot use it. */
export const revocationSchema = z.object({ tokenHash: z.string().regex(/^[\da-f]{64}$/) });

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));

export const newEmailSchema = z.object({ email: emailSchema });

export const emailCodeReceiptSchema = z.object({ codeId: idSchema, email: z.string() });
export type EmailCodeReceipt = z.infer<typeof emailCodeReceiptSchema>;

export const confirmEmailSchema = z.object({ codeId: idSchema, code: createTextSchema(20) });
export type ConfirmEmailInput = z.infer<typeof confirmEmailSchema>;
