import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { EntityManager } from 'typeorm';
import type { MediaStore } from '../../../adapters/media-store/media-store';
import { IS_SUGGESTION_TRAINABLE } from '../../access/access.conditions';
import { getPhotoKey } from '../../account/media/photo-files';
import { ForumReplyEntity, ForumTopicEntity } from '../forum/forum.entities';
import { TOPIC_PHOTO_IDS } from '../forum/topic.queries';
import { findConfirmedSpecies } from './confirmation.rules';

interface TrainingPhoto {
  photoId: string;
  speciesName: string;
  authorId: string;
}

interface SuggestedTopic extends Pick<ForumTopicEntity, 'authorId' | 'acceptedSpeciesName'> {
  photoIds: string[];
  suggestedNames: string[];
}

/** The set is derived on each call, so a withdrawal or a deletion leaves nothing to clean up. */
export async function listTrainingPhotos(database: EntityManager): Promise<TrainingPhoto[]> {
  const topics = await database
    .createQueryBuilder(ForumTopicEntity, 'forum_topics')
    .innerJoin(ForumReplyEntity, 'forum_replies', 'forum_replies.topicId = forum_topics.id')
    .select('forum_topics.authorId', 'authorId')
    .addSelect('forum_topics.acceptedSpeciesName', 'acceptedSpeciesName')
    .addSelect(TOPIC_PHOTO_IDS, 'photoIds')
    .addSelect('array_agg("speciesName")', 'suggestedNames')
    .where('"speciesName" IS NOT NULL')
    .andWhere(IS_SUGGESTION_TRAINABLE)
    .groupBy('forum_topics.id')
    .orderBy('forum_topics.createdAt')
    .getRawMany<SuggestedTopic>();

  const photos = topics.flatMap(({ authorId, photoIds, suggestedNames, acceptedSpeciesName }) => {
    const speciesName = findConfirmedSpecies(suggestedNames, acceptedSpeciesName);
    return speciesName ? photoIds.map((photoId) => ({ photoId, speciesName, authorId })) : [];
  });
  // A photo in several topics takes the label of the latest.
  return [...new Map(photos.map((photo) => [photo.photoId, photo])).values()];
}

/** Writes the photos and their `labels.csv`, in which a number stands for each account. */
export async function exportTrainingPhotos(
  database: EntityManager,
  mediaStore: MediaStore,
  directory: string,
): Promise<void> {
  const sourcesByAuthorId = new Map<string, number>();
  const lines = ['file,scientific_name,source'];

  for (const { photoId, speciesName, authorId } of await listTrainingPhotos(database)) {
    const stream = await mediaStore.openFile(getPhotoKey(photoId, 'full'));
    if (!stream) throw new Error(`photo ${photoId} is not in the media store`);
    const fileName = `${lines.length}.jpg`;
    await writeFile(join(directory, fileName), stream);

    const source = sourcesByAuthorId.get(authorId) ?? sourcesByAuthorId.size;
    sourcesByAuthorId.set(authorId, source);
    lines.push(`${fileName},"${speciesName}",account-${source}`);
  }
  await writeFile(join(directory, 'labels.csv'), lines.join('\n'));
}
