import type { Actor, AppContext } from '../../context';
import { ApiError, createNotFoundError } from '../../lib/api-error';
import { isVisible, type RecordReference } from './access.queries';

/** Throws `notFound` unless the actor may see the record. */
export async function assertVisible(
  context: AppContext,
  actor: Actor,
  record: RecordReference,
): Promise<void> {
  if (!(await isVisible(context, actor, record))) throw createNotFoundError(record.type, record.id);
}

export function assertModerator(actor: Actor): void {
  if (actor.role !== 'moderator') throw new ApiError('forbidden', 'requires the role moderator');
}
