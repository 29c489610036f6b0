import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 as base64url, which is also PKCE's S256 transform. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function signMessage(secretKey: string, message: string): string {
  return createHmac('sha256', secretKey).update(message).digest('base64url');
}

export function isSignatureValid(secretKey: string, message: string, signature: string): boolean {
  const expected = Buffer.from(signMessage(secretKey, message));
  const actual = Buffer.from(signature);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
