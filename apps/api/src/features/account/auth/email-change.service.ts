import type { ConfirmEmailInput, EmailCodeReceipt } from '@plotling/contract';
import { QueryFailedError } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { runInUserTransaction } from '../../../database/transaction';
import { ApiError } from '../../../lib/api-error';
import { enforceRateLimit, type RateLimit } from '../../../lib/rate-limit';
import { getTranslator } from '../../../lib/translate';
import { UserEntity } from '../users/user.entity';
import { getUser } from '../users/user.service';
import { deleteEmailCodes, sendEmailCode, verifyEmailCode } from './email-code.service';

const CHANGE_LIMIT: RateLimit = { name: 'email-change', maxRequests: 20, windowSeconds: 86_400 };
const UNIQUE_VIOLATION = '23505';

/** The reply is the same for another account's address, so that it reveals no account. */
export async function sendEmailChangeCode(
  context: AppContext,
  { userId, language }: Actor,
  request: { email: string; ipAddress: string },
): Promise<EmailCodeReceipt> {
  const user = await getUser(context, userId);
  if (user.email === request.email)
    throw new ApiError('emailTaken', 'email is the current address');
  await enforceRateLimit(context, CHANGE_LIMIT, userId);
  const result = await sendEmailCode(context, 'emailChange', { ...request, language });
  if (result.status !== 'sent') throw new ApiError(result.status, 'no code was sent to email');
  return result;
}

export async function changeEmail(
  context: AppContext,
  actor: Actor,
  input: ConfirmEmailInput,
): Promise<void> {
  // Verification commits by itself, so that a wrong code counts as an attempt.
  const verification = await verifyEmailCode(context, 'emailChange', input);
  if (verification.status !== 'verified') {
    throw new ApiError(verification.status, `code is not valid for codeId ${input.codeId}`);
  }
  const newEmail = verification.email;
  const oldEmail = await replaceEmail(context, actor.userId, newEmail);
  if (oldEmail !== newEmail) await sendChangeNotice(context, actor, { oldEmail, newEmail });
}

/** Returns the previous address. */
async function replaceEmail(context: AppContext, userId: string, email: string): Promise<string> {
  try {
    return await runInUserTransaction(context, userId, async (transaction) => {
      const user = await getUser(transaction, userId);
      await transaction.database.update(UserEntity, { id: userId }, { email });
      await deleteEmailCodes(transaction, user.email);
      return user.email;
    });
  } catch (error) {
    if (error instanceof QueryFailedError && error.driverError.code === UNIQUE_VIOLATION) {
      throw new ApiError('emailTaken', 'another account has the address of codeId');
    }
    throw error;
  }
}

/** A failure does not undo the change, since the old mailbox may no longer exist. */
async function sendChangeNotice(
  { adapters, logger, settings }: AppContext,
  { language }: Actor,
  { oldEmail, newEmail }: { oldEmail: string; newEmail: string },
): Promise<void> {
  const translate = getTranslator(language, 'emailChange');
  try {
    await adapters.mailer.sendMessage({
      to: oldEmail,
      subject: translate('noticeSubject'),
      text: translate('noticeText', { email: newEmail, contactEmail: settings.CONTACT_EMAIL }),
    });
  } catch (error) {
    logger.error({ err: error }, 'sending the e-mail change notice failed');
  }
}
