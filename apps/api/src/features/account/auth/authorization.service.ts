import type { CreateSessionInput } from '@plotling/contract';
import type { AppContext } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import { ApiError } from '../../../lib/api-error';
import { generateToken, hashToken } from '../../../lib/secrets';
import { findOrCreateUser } from '../users/user.service';
import { AuthorizationCodeEntity } from './authorization-code.entity';
import type { AuthorizationRequest } from './authorization-request';
import { verifyEmailCode } from './email-code.service';

const AUTHORIZATION_CODE_LIFETIME_MS = 2 * 60_000;

type AuthorizationResult =
  { status: 'authorized'; redirectUrl: string } | { status: 'wrongCode' | 'expiredCode' };

/** Exchanges a correct e-mail code for the redirect that carries the authorization code. */
export function authorizeWithEmailCode(
  context: AppContext,
  request: AuthorizationRequest,
  form: { codeId: string; code: string },
): Promise<AuthorizationResult> {
  return runInTransaction(context, async (transaction) => {
    const verification = await verifyEmailCode(transaction, 'signIn', form);
    if (verification.status !== 'verified') return verification;

    const code = generateToken();
    await transaction.database.insert(AuthorizationCodeEntity, {
      codeHash: hashToken(code),
      userId: await findOrCreateUser(transaction, verification.email, request.ui_locales),
      codeChallenge: request.code_challenge,
      redirectUri: request.redirect_uri,
      expiresAt: new Date(context.clock.now().getTime() + AUTHORIZATION_CODE_LIFETIME_MS),
    });

    const redirectUrl = new URL(request.redirect_uri);
    redirectUrl.searchParams.set('code', code);
    redirectUrl.searchParams.set('state', request.state);
    return { status: 'authorized', redirectUrl: redirectUrl.href };
  });
}

/** Returns the user's id. Any attempt consumes the code, so a verifier cannot be guessed. */
export async function redeemAuthorizationCode(
  context: AppContext,
  input: CreateSessionInput,
): Promise<string> {
  const key = { codeHash: hashToken(input.code) };
  const authorization = await context.database.findOneBy(AuthorizationCodeEntity, key);
  // Of concurrent attempts, only one deletes the row.
  const { affected } = await context.database.delete(AuthorizationCodeEntity, key);
  if (!authorization || !affected || authorization.expiresAt <= context.clock.now()) {
    throw new ApiError('invalidAuthorizationCode', 'code is unknown, used or expired');
  }
  if (authorization.redirectUri !== input.redirectUri) {
    throw new ApiError('invalidAuthorizationCode', 'redirectUri does not match redirect_uri');
  }
  if (authorization.codeChallenge !== hashToken(input.codeVerifier)) {
    throw new ApiError('invalidAuthorizationCode', 'codeVerifier does not match code_challenge');
  }
  return authorization.userId;
}
