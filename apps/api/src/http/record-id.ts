import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { v5 as deriveUuid } from 'uuid';

/**
 * The id for the record that `request` creates. With an `Idempotency-Key` header, the id is
 * derived from the user, the URL and the key, so a retry finds the record of its first attempt.
 */
export function createRecordId(request: FastifyRequest): string {
  const idempotencyKey = request.headers['idempotency-key'];
  if (!idempotencyKey) return randomUUID();
  return deriveUuid(`${request.url} ${String(idempotencyKey)}`, request.actor.userId);
}
