import type { FastifyError, FastifyInstance } from 'fastify';
import { IsNull } from 'typeorm';
import type { AppContext } from '../../../context';
import { isConnectionError } from '../../../database/connection-error';
import { createDeletedAccountError } from '../../../lib/api-error';
import { UserEntity } from '../../account/users/user.entity';

export async function assertAccountExists({ database }: AppContext, userId: string): Promise<void> {
  const isActive = await database.existsBy(UserEntity, { id: userId, deletedAt: IsNull() });
  if (!isActive) throw createDeletedAccountError();
}

/** A request that overlaps its account's deletion can fail in any way. This answers it with 401. */
export function registerDeletedAccountHandler(scope: FastifyInstance, context: AppContext): void {
  scope.setErrorHandler<FastifyError>(async (error, { actor }) => {
    if (actor && !isConnectionError(error)) await assertAccountExists(context, actor.userId);
    // Fastify passes a thrown error to the parent scope's handler.
    throw error;
  });
}
