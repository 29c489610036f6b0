import { MoreThan } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import type { AppContext } from '../../../context';
import type { UserEntity } from '../../account/users/user.entity';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import { findLatestAction } from '../review/review.service';
import { findAuthorHoldReason, screenContent } from '../review/screening.service';
import { PostEntity } from './post.entities';

const BATCH_SIZE = 100;

/** Returns the post's next `hidden`. No moderator gets to read the posts of a private garden. */
export async function screenPost(
  transaction: AppContext,
  author: UserEntity,
  { id, gardenId, text }: Pick<PostEntity, 'id' | 'gardenId' | 'text'>,
): Promise<boolean> {
  const isPrivate = await transaction.database.existsBy(GardenEntity, {
    id: gardenId,
    visibility: 'private',
  });
  return screenContent(transaction, author, {
    targetType: 'post',
    targetId: id,
    texts: isPrivate ? [] : [text],
  });
}

/** For a garden that is no longer private. A text that a moderator has allowed stays visible. */
export async function screenEarlierPosts(
  transaction: AppContext,
  author: UserEntity,
  gardenId: string,
): Promise<void> {
  const { database } = transaction;
  let lastId: string | undefined = NIL_UUID;
  while (lastId) {
    const posts: PostEntity[] = await database.find(PostEntity, {
      where: { gardenId, hidden: false, id: MoreThan(lastId) },
      order: { id: 'ASC' },
      take: BATCH_SIZE,
    });
    for (const post of posts.filter(({ text }) =>
      findAuthorHoldReason(transaction, author, text),
    )) {
      const decision = await findLatestAction(transaction, {
        targetType: 'post',
        targetId: post.id,
      });
      if (decision && decision.createdAt >= (post.editedAt ?? post.createdAt)) continue;
      const hidden = await screenPost(transaction, author, post);
      await database.update(PostEntity, { id: post.id }, { hidden });
    }
    lastId = posts[BATCH_SIZE - 1]?.id;
  }
}
