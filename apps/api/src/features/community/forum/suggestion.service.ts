// A species suggestion is stored as a reply, so blocks, moderation and notifications apply to it.
import { randomUUID } from 'node:crypto';
import type { ForumReply, ForumTopic, Page, SpeciesSuggestion } from '@plotling/contract';
import { IsNull, Not } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { createSinglePage } from '../../../database/keyset';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { canSeeContent } from '../../access/access.conditions';
import { assertVisible } from '../../access/access.service';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import { findPhotoSpecies } from '../../garden/identification/identification.service';
import { getSpeciesLocale } from '../../garden/species/species.service';
import { resolvePlantName } from '../../knowledge/species/names/resolve-plant-name';
import { getScientificName } from '../../knowledge/species/species-catalog';
import { ForumReplyEntity, ForumTopicEntity } from './forum.entities';
import { getOwnReply, insertReply, lockVisibleTopic, removeReply } from './reply.service';
import { getTopic } from './topic.queries';
import { lockOwnTopic, publishTopicChange } from './topic.service';

const MAX_LISTED_SUGGESTIONS = 20;

/** The accepted one first, then those with the most supporters. */
export async function listSuggestions(
  context: AppContext,
  actor: Actor,
  topicId: string,
): Promise<Page<SpeciesSuggestion>> {
  await assertVisible(context, actor, { type: 'topic', id: topicId });
  const rows = await createSuggestionBuilder(context, actor, topicId)
    .innerJoin(ForumTopicEntity, 'topic', 'topic.id = forum_replies.topicId')
    .select('forum_replies.speciesName', 'speciesName')
    .addSelect('count(*)::int', 'supporterCount')
    .addSelect(
      'min(forum_replies.id::text) FILTER (WHERE forum_replies."authorId" = :viewerId)',
      'ownReplyId',
    )
    .addSelect('bool_or("speciesName" IS NOT DISTINCT FROM "acceptedSpeciesName")', 'isAccepted')
    .groupBy('forum_replies.speciesName')
    .orderBy('"isAccepted"', 'DESC')
    .addOrderBy('"supporterCount"', 'DESC')
    .addOrderBy('min(forum_replies."createdAt")')
    .limit(MAX_LISTED_SUGGESTIONS)
    .getRawMany<Omit<SpeciesSuggestion, 'careSheet'>>();
  const locale = await getSpeciesLocale(context, actor);
  return createSinglePage(
    rows.map((row) => ({ ...row, careSheet: findPhotoSpecies(row.speciesName, locale) })),
  );
}

/** Replaces the actor's earlier suggestion. Naming another user's species agrees with it. */
export function setOwnSuggestion(
  context: AppContext,
  actor: Actor,
  topicId: string,
  typedName: string,
): Promise<ForumReply> {
  const speciesName = resolvePlantName(typedName, actor.language).sheet?.speciesName ?? typedName;

  return runContentCreation(context, actor, async (transaction, author) => {
    const topic = await lockVisibleTopic(transaction, actor, topicId);
    if (topic.category !== 'identification') {
      throw new ApiError('invalidRequest', `topic ${topicId} is not an identification topic`);
    }
    if (topic.authorId === actor.userId) {
      throw new ApiError('forbidden', "a topic's author cannot suggest its species");
    }

    const earlierReply = await transaction.database.findOneBy(ForumReplyEntity, {
      topicId,
      authorId: actor.userId,
      speciesName: Not(IsNull()),
    });
    if (earlierReply?.speciesName === speciesName) {
      return getOwnReply(transaction, actor, earlierReply.id);
    }
    if (earlierReply) await removeReply(transaction, earlierReply);

    const id = randomUUID();
    const body = getScientificName(speciesName);
    await insertReply(transaction, author, { id, topicId: topic.id, body, speciesName });
    return getOwnReply(transaction, actor, id);
  });
}

export function acceptSuggestion(
  context: AppContext,
  actor: Actor,
  topicId: string,
  speciesName: string,
): Promise<ForumTopic> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const topic = await lockOwnTopic(transaction, actor, topicId);
    const isSuggested = await createSuggestionBuilder(transaction, actor, topicId)
      .andWhere({ speciesName })
      .getExists();
    if (!isSuggested) throw createNotFoundError('suggestion', speciesName);

    await transaction.database.update(ForumTopicEntity, topic.id, {
      acceptedSpeciesName: speciesName,
    });
    await publishTopicChange(transaction, topic, 'updated');
    return getTopic(transaction, actor, topicId);
  });
}

function createSuggestionBuilder({ database }: AppContext, actor: Actor, topicId: string) {
  return database
    .createQueryBuilder(ForumReplyEntity, 'forum_replies')
    .where({ topicId, speciesName: Not(IsNull()) })
    .andWhere(canSeeContent(':viewerId', 'forum_replies'), { viewerId: actor.userId });
}
