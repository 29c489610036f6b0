import { DEFAULT_LANGUAGE, languageSchema, OAUTH_CLIENT_ID } from '@plotling/contract';
import { z } from 'zod';

/** The query of an OAuth 2.0 authorization request (RFC 6749) with mandatory PKCE (RFC 7636). */
export function createAuthorizationRequestSchema(allowedRedirectUris: string[]) {
  return z.object({
    response_type: z.literal('code'),
    client_id: z.literal(OAUTH_CLIENT_ID),
    redirect_uri: z.enum(allowedRedirectUris),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal('S256'),
    state: z.string().min(1).max(200),
    ui_locales: languageSchema.default(DEFAULT_LANGUAGE).catch(DEFAULT_LANGUAGE),
  });
}

export type AuthorizationRequest = z.infer<ReturnType<typeof createAuthorizationRequestSchema>>;
