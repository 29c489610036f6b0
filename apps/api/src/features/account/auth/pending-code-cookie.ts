// Lets a browser that reopens the same authorization request continue at the code form.
import { idSchema } from '@plotling/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { AppContext } from '../../../context';
import type { AuthorizationRequest } from './authorization-request';
import { CODE_LIFETIME_MS, findCodeRecipient } from './email-code.service';

function getCookieName(request: AuthorizationRequest): string {
  return `code-${request.code_challenge}`;
}

export function setPendingCodeCookie(
  { settings }: AppContext,
  reply: FastifyReply,
  request: AuthorizationRequest,
  codeId: string,
): void {
  reply.setCookie(getCookieName(request), codeId, {
    path: '/auth/authorize',
    maxAge: CODE_LIFETIME_MS / 1000,
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.PUBLIC_URL.startsWith('https:'),
  });
}

export async function findPendingCode(
  context: AppContext,
  cookies: FastifyRequest['cookies'],
  request: AuthorizationRequest,
): Promise<{ codeId: string; email: string } | undefined> {
  const { data: codeId } = idSchema.safeParse(cookies[getCookieName(request)]);
  if (!codeId) return undefined;
  const email = await findCodeRecipient(context, codeId);
  return email ? { codeId, email } : undefined;
}
