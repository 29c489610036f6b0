import type {
  CreateListingInput,
  NearbyListing,
  Page,
  PageQuery,
  UpdateListingInput,
} from '@plotling/contract';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import {
  findEntityPage,
  findWithComputed,
  type SqlExpression,
} from '../../../database/entity-page';
import { runInUserTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { createNotFoundError } from '../../../lib/api-error';
import { hasChangedFields } from '../../../lib/changed-fields';
import { buildDistanceKmSql } from '../../../lib/distance';
import { canReadListingAt, selectAuthor, SHARED_POSITION } from '../../access/access.conditions';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import { deleteActivities } from '../activity/activity.service';
import { awardBadges } from '../badges/badge.service';
import { getOwnGarden } from '../../garden/gardens/garden.service';
import { GardenEntity } from '../../garden/gardens/garden.entity';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { requireGardenId } from '../../access/garden-access';
import { selectPhoto, type SelectedPhoto } from '../../account/media/photo-selection';
import { screenContent } from '../review/screening.service';
import { notifyGuests } from './listing-event.service';
import { ListingEntity, ThreadEntity } from './listing.entities';
import { toListing } from './listing.presenter';
import { assertValidStart, getEditEvent, getExpiryAfterEdit, getExpiryTime } from './listing.rules';

const COMPUTED_COLUMNS = {
  owner: selectAuthor(':viewerId', 'listings."ownerId"'),
  photo: selectPhoto('listings."photoId"') as SqlExpression<SelectedPhoto | null>,
  distanceKm: buildDistanceKmSql(SHARED_POSITION, {
    lat: 'listings.lat',
    lng: 'listings.lng',
  }) as SqlExpression<number>,
};

export async function getListing(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<NearbyListing> {
  const [row] = await findWithComputed(
    createListingBuilder(context, actor).andWhere({ id }),
    COMPUTED_COLUMNS,
  );
  if (!row) throw createNotFoundError('listing', id);
  return toListing(context, row);
}

/** In every state, newest first. */
export async function listOwnListings(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<NearbyListing>> {
  const builder = createListingBuilder(context, actor).andWhere({ ownerId: actor.userId });
  const page = await findEntityPage(builder, query, {
    timeColumn: 'createdAt',
    computed: COMPUTED_COLUMNS,
  });
  return { ...page, items: page.items.map((row) => toListing(context, row)) };
}

export function createListing(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateListingInput,
): Promise<NearbyListing> {
  return runContentCreation(context, actor, async (transaction, author) => {
    const { database, clock } = transaction;
    if (await database.existsBy(ListingEntity, { id })) return getListing(transaction, actor, id);

    const garden = await getOwnGarden(transaction, actor);
    const createdAt = clock.now();
    const expiresAt = getExpiryTime(createdAt);
    if (input.startsAt) assertValidStart(new Date(input.startsAt), expiresAt, createdAt);
    if (input.photoId) await assertOwnPhotos(transaction, actor, [input.photoId]);
    await database.insert(ListingEntity, {
      ...input,
      id,
      ownerId: actor.userId,
      lat: garden.roundedLat,
      lng: garden.roundedLng,
      hidden: await screenContent(transaction, author, {
        targetType: 'listing',
        targetId: id,
        texts: [input.title, input.body],
      }),
      createdAt,
      expiresAt,
    });
    return getListing(transaction, actor, id);
  });
}

export function updateListing(
  context: AppContext,
  actor: Actor,
  id: string,
  { state, ...input }: UpdateListingInput,
): Promise<NearbyListing> {
  return runCommunityWrite(context, actor, async (transaction, author) => {
    const now = transaction.clock.now();
    const saved = await lockOwnListing(transaction, actor, id);
    const { title = saved.title, body = saved.body, startsAt = saved.startsAt } = input;
    const content = { ...input, startsAt: startsAt === null ? null : new Date(startsAt) };
    const edited = { ...saved, ...content, state: state ?? saved.state };
    edited.expiresAt = getExpiryAfterEdit(saved, edited, now);
    if (input.photoId) await assertOwnPhotos(transaction, actor, [input.photoId]);
    if (hasChangedFields(saved, content)) edited.editedAt = now;
    if (hasChangedFields(saved, { title, body })) {
      edited.hidden = await screenContent(transaction, author, {
        targetType: 'listing',
        targetId: id,
        texts: [title, body],
      });
    }

    await saveListing(transaction, saved, edited);
    if (state === 'taken') {
      await awardBadges(transaction, actor.userId, ['sharedCuttingCount']);
    }
    return getListing(transaction, actor, id);
  });
}

/** Opens the listing for a full lifetime from now. An open garden that is over needs an edit. */
export function renewListing(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<NearbyListing> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const now = transaction.clock.now();
    const saved = await lockOwnListing(transaction, actor, id);
    const renewed: ListingEntity = { ...saved, state: 'open', expiresAt: getExpiryTime(now) };
    const expiresAt = getExpiryAfterEdit(saved, renewed, now);
    await saveListing(transaction, saved, { ...renewed, expiresAt });
    return getListing(transaction, actor, id);
  });
}

/** Also deletes the listing's threads. */
export function deleteListing(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const listing = await lockOwnListing(transaction, actor, id);
    const threads = await transaction.database.findBy(ThreadEntity, { listingId: id });
    await notifyGuests(transaction, listing, { type: 'deleted' });
    await transaction.database.delete(ListingEntity, { id });
    await deleteActivities(transaction, { subjectId: Any(threads.map((thread) => thread.id)) });
    await publishListingChange(transaction, listing);
  });
}

/** Also reaches subscribers who have just lost access, so that their screen stops showing it. */
export function publishListingChange(
  context: AppContext,
  { id, ownerId }: Pick<ListingEntity, 'id' | 'ownerId'>,
): Promise<void> {
  return publishEvent(
    context,
    { type: 'listingChanged', listingId: id },
    { channels: ['nearby', `listing:${id}`], authorId: ownerId },
  );
}

async function lockOwnListing({ database }: AppContext, actor: Actor, id: string) {
  const listing = await database.findOne(ListingEntity, {
    where: { id, ownerId: actor.userId },
    lock: { mode: 'for_no_key_update' },
  });
  if (!listing) throw createNotFoundError('listing', id);
  return listing;
}

async function saveListing(transaction: AppContext, saved: ListingEntity, edited: ListingEntity) {
  await transaction.database.save(ListingEntity, edited);
  const event = getEditEvent(saved, edited);
  if (event) await notifyGuests(transaction, edited, event);
  await publishListingChange(transaction, edited);
}

/** The listings that the actor may read, joined to the actor's garden for the distance. */
function createListingBuilder({ database, clock }: AppContext, actor: Actor) {
  return database
    .createQueryBuilder(ListingEntity, 'listings')
    .innerJoin(GardenEntity, 'gardens', 'gardens.id = :gardenId', {
      gardenId: requireGardenId(actor),
    })
    .where(canReadListingAt(':viewerId', ':now'), { viewerId: actor.userId, now: clock.now() });
}
