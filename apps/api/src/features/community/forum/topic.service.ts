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
import { createNotFoundError } from '../../../lib/api-error';
import { hasChangedFields } from '../../../lib/changed-fields';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import { deleteActivities } from '../activity/activity.service';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { getEditChange, screenContent } from '../review/screening.service';
import { ForumTopicEntity } from './forum.entities';
import { getTopic } from './topic.queries';

export function createTopic(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateTopicInput,
): Promise<ForumTopic> {
  return runContentCreation(context, actor, async (transaction, author) => {
    const isRetry = await transaction.database.existsBy(ForumTopicEntity, { id });
    if (isRetry) return getTopic(transaction, actor, id);

    if (input.photoId) await assertOwnPhotos(transaction, actor, [input.photoId]);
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

async function lockOwnTopic({ database }: AppContext, actor: Actor, id: string) {
  const topic = await database.findOne(ForumTopicEntity, {
    where: { id, authorId: actor.userId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!topic) throw createNotFoundError('topic', id);
  return topic;
}
