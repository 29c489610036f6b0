import type { ConfirmEmailInput, EmailCodeReceipt } from '@plotling/contract';
import { callApi } from './call-api';

export async function revokeSession(token: string): Promise<void> {
  await callApi('POST /auth/logout', { headers: { Authorization: `Bearer ${token}` } });
}

export async function revokeSessionByHash(tokenHash: string): Promise<void> {
  await callApi('POST /auth/revocations', { body: { tokenHash } });
}

export async function revokeOtherSessions(): Promise<void> {
  await callApi('DELETE /me/other-sessions');
}

export function requestEmailCode(email: string): Promise<EmailCodeReceipt> {
  return callApi('POST /me/email-codes', { body: { email } });
}

export async function confirmEmail(input: ConfirmEmailInput): Promise<void> {
  await callApi('PUT /me/email', { body: input });
}
