import { randomInt, randomUUID } from 'node:crypto';
import { emailSchema, type Language } from '@plotling/contract';
import { MoreThan } from 'typeorm';
import type { AppContext } from '../../../context';
import { runInTransaction } from '../../../database/transaction';
import { ApiError } from '../../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { isSignatureValid, signMessage } from '../../../lib/secrets';
import { getTranslator } from '../../../lib/translate';
import { EmailCodeEntity } from './email-code.entity';

export const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPTS = 5;

// Many phones can share one IP address behind a carrier's NAT.
const IP_LIMIT: RateLimit = { name: 'code-ip', maxRequests: 300, windowSeconds: 900 };
const EMAIL_BURST_LIMIT: RateLimit = { name: 'code-burst', maxRequests: 5, windowSeconds: 900 };
const EMAIL_DAILY_LIMIT: RateLimit = { name: 'code-daily', maxRequests: 20, windowSeconds: 86_400 };

/** A code is valid only for the purpose that its e-mail states. Each purpose is a text namespace. */
export type CodePurpose = 'signIn' | 'accountDeletion' | 'emailChange';

type SendCodeResult =
  | { status: 'sent'; codeId: string; email: string }
  | { status: 'invalidEmail' | 'rateLimited' | 'mailUnavailable' };

type VerifyCodeResult =
  { status: 'verified'; email: string } | { status: 'wrongCode' | 'expiredCode' };

export async function sendEmailCode(
  context: AppContext,
  purpose: CodePurpose,
  request: { email: string; language: Language; ipAddress: string },
): Promise<SendCodeResult> {
  const { data: email } = emailSchema.safeParse(request.email);
  if (!email) return { status: 'invalidEmail' };

  try {
    await enforceRateLimit(context, IP_LIMIT, request.ipAddress);
    await enforceRateLimit(context, EMAIL_BURST_LIMIT, email);
    await enforceRateLimit(context, EMAIL_DAILY_LIMIT, email);
  } catch (error) {
    if (error instanceof ApiError) return { status: 'rateLimited' };
    throw error;
  }

  const codeId = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await context.database.insert(EmailCodeEntity, {
    id: codeId,
    email,
    codeSignature: signMessage(
      context.settings.SECRET_KEY,
      getSignedMessage(purpose, codeId, code),
    ),
    expiresAt: new Date(context.clock.now().getTime() + CODE_LIFETIME_MS),
  });

  const translate = getTranslator(request.language, purpose);
  try {
    await context.adapters.mailer.sendMessage({
      to: email,
      subject: translate('mailSubject', { code }),
      text: translate('mailText', { code, contactEmail: context.settings.CONTACT_EMAIL }),
    });
  } catch (error) {
    context.logger.error({ err: error }, 'sending the e-mail code failed');
    return { status: 'mailUnavailable' };
  }
  return { status: 'sent', codeId, email };
}

export function verifyEmailCode(
  context: AppContext,
  purpose: CodePurpose,
  { codeId, code }: { codeId: string; code: string },
): Promise<VerifyCodeResult> {
  return runInTransaction(context, async ({ database, clock, settings }) => {
    const emailCode = await database.findOne(EmailCodeEntity, {
      where: { id: codeId },
      lock: { mode: 'pessimistic_write' },
    });
    if (!emailCode || emailCode.expiresAt <= clock.now()) return { status: 'expiredCode' };

    const message = getSignedMessage(purpose, codeId, code.replace(/[\s-]/g, ''));
    if (isSignatureValid(settings.SECRET_KEY, message, emailCode.codeSignature)) {
      await database.delete(EmailCodeEntity, { id: codeId });
      return { status: 'verified', email: emailCode.email };
    }

    const attemptCount = emailCode.attemptCount + 1;
    if (attemptCount >= MAX_ATTEMPTS) {
      await database.delete(EmailCodeEntity, { id: codeId });
      return { status: 'expiredCode' };
    }
    await database.update(EmailCodeEntity, { id: codeId }, { attemptCount });
    return { status: 'wrongCode' };
  });
}

/** Returns the address that a code was sent to, while that code can still be entered. */
export async function findCodeRecipient(
  { database, clock }: AppContext,
  codeId: string,
): Promise<string | undefined> {
  const emailCode = await database.findOneBy(EmailCodeEntity, {
    id: codeId,
    expiresAt: MoreThan(clock.now()),
  });
  return emailCode?.email;
}

export async function deleteEmailCodes({ database }: AppContext, email: string): Promise<void> {
  await database.delete(EmailCodeEntity, { email });
}

function getSignedMessage(purpose: CodePurpose, codeId: string, code: string): string {
  return `email-code:${purpose}:${codeId}:${code}`;
}
