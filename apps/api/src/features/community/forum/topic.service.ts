import type {
  ContentChange,
  CreateTopicInput,
  ForumTopic,
  UpdateTopicInput,
} from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { toSearchVector } from '../../../database/text-search';
import { runInUserTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { hasChangedFields } from '../../../lib/changed-fields';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import { deleteActivities } from '../activity/activity.service';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { getEditChange, screenContent } from '../review/screening.service';
import { ForumTopicEntity, ForumTopicPhotoEntity } from './forum.entities';
import { getTopic } from './topic.queries';

export function createTopic(
  context: AppContext,
  actor: Actor,
  id: string,
  { extraPhotoIds = [], ...input }: CreateTopicInput,
): Promise<ForumTopic> {
  const photoIds = [...new Set([input.photoId ?? [], extraPhotoIds].flat())];
  if (input.category === 'identification' && !input.photoId) {
    throw new ApiError('invalidRequest', 'the category identification requires photoId');
  }
  if (input.category !== 'identification' && extraPhotoIds.length > 0) {
    throw new ApiError('invalidRequest', 'extraPhotoIds requires the category identification');
  }

  return runContentCreation(context, actor, async (transaction, author) => {
    const isRetry = await transaction.database.existsBy(ForumTopicEntity, { id });
    if (isRetry) return getTopic(transaction, actor, id);

    await assertOwnPhotos(transaction, actor, photoIds);
    const createdAt = context.clock.now();
    const topic = {
      ...input,
      id,
      authorId: actor.userId,
      searchVector: toSearchVector(input.title, input.body),
      hidden: await screenContent(transaction, author, {
        targetType: 'topic',
        targetId: id,
        texts: [input.title, input.body],
      }),
      createdAt,
      lastActiveAt: createdAt,
    };
    await transaction.database.insert(ForumTopicEntity, topic);
    await transaction.database.insert(
      ForumTopicPhotoEntity,
      photoIds.slice(1).map((photoId, position) => ({ topicId: id, position, photoId })),
    );
    await publishTopicChange(transaction, topic, 'created');
    return getTopic(transaction, actor, id);
  });
}

export function updateTopic(
  context: AppContext,
  actor: Actor,
  id: string,
  changes: UpdateTopicInput,
): Promise<ForumTopic> {
  return runCommunityWrite(context, actor, async (transaction, author) => {
    const topic = await lockOwnTopic(transaction, actor, id);
    if (!hasChangedFields(topic, changes)) return getTopic(transaction, actor, id);

    assertIdentificationUnchanged(topic, changes);
    if (changes.photoId) await assertOwnPhotos(transaction, actor, [changes.photoId]);
    const { title = topic.title, body = topic.body } = changes;
    const hidden = hasChangedFields(topic, { title, body })
      ? await screenContent(transaction, author, {
          targetType: 'topic',
          targetId: id,
          texts: [title, body],
        })
      : topic.hidden;
    await transaction.database.update(
      ForumTopicEntity,
      { id },
      {
        ...changes,
        hidden,
        searchVector: toSearchVector(title, body),
        editedAt: context.clock.now(),
      },
    );
    await publishTopicChange(transaction, topic, getEditChange(topic.hidden, hidden));
    return getTopic(transaction, actor, id);
  });
}

export function deleteTopic(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const topic = await lockOwnTopic(transaction, actor, id);
    await transaction.database.delete(ForumTopicEntity, { id });
    await deleteActivities(transaction, { subjectId: id });
    await publishTopicChange(transaction, topic, 'removed');
  });
}

export function publishTopicChange(
  context: AppContext,
  { id, authorId }: Pick<ForumTopicEntity, 'id' | 'authorId'>,
  change: ContentChange,
): Promise<void> {
  return publishEvent(
    context,
    { type: 'topicChanged', change, topicId: id },
    {
      channels: ['forum', `topic:${id}`],
      record: change === 'removed' ? undefined : { type: 'topic', id },
      authorId,
    },
  );
}

/** Suggestions refer to the photos that their authors saw. */
function assertIdentificationUnchanged(
  topic: ForumTopicEntity,
  { category, photoId }: UpdateTopicInput,
): void {
  const isIdentification = [topic.category, category].includes('identification');
  if (isIdentification && hasChangedFields(topic, { category, photoId })) {
    throw new ApiError(
      'invalidRequest',
      'category and photoId of an identification topic are set only when it is created',
    );
  }
}

export async function lockOwnTopic({ database }: AppContext, actor: Actor, id: string) {
  const topic = await database.findOne(ForumTopicEntity, {
    where: { id, authorId: actor.userId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!topic) throw createNotFoundError('topic', id);
  return topic;
}
