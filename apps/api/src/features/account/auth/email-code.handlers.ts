import { ERROR_STATUS_BY_CODE, idSchema } from '@plotling/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { AppContext } from '../../../context';
import { sendWebPage } from '../../../http/web-page';
import { renderCodePage, renderEmailPage, type EmailCodeFlow } from './email-code.pages';
import { sendEmailCode } from './email-code.service';

export const emailFormSchema = z.object({ email: z.string() });
export const codeFormSchema = emailFormSchema.extend({ codeId: idSchema, code: z.string() });

/** Mails a code and replies with the code form, or repeats the e-mail form with its error. */
export async function handleEmailForm(
  context: AppContext,
  reply: FastifyReply,
  flow: EmailCodeFlow,
  { email }: z.infer<typeof emailFormSchema>,
  onSent?: (codeId: string) => void,
): Promise<FastifyReply> {
  const { purpose, language } = flow;
  const ipAddress = reply.request.ip;
  const result = await sendEmailCode(context, purpose, { email, language, ipAddress });
  if (result.status === 'sent') {
    onSent?.(result.codeId);
    return sendWebPage(reply, renderCodePage(flow, result));
  }

  const status = result.status === 'invalidEmail' ? 400 : ERROR_STATUS_BY_CODE[result.status];
  const page = renderEmailPage(flow, { email, errorKey: result.status });
  return sendWebPage(reply.status(status), page);
}

/** A wrong code can be entered again; an expired one leads back to the e-mail form. */
export function sendCodeRejection(
  reply: FastifyReply,
  flow: EmailCodeFlow,
  form: z.infer<typeof codeFormSchema>,
  errorKey: 'wrongCode' | 'expiredCode',
): FastifyReply {
  const renderPage = errorKey === 'wrongCode' ? renderCodePage : renderEmailPage;
  return sendWebPage(reply.status(400), renderPage(flow, { ...form, errorKey }));
}
