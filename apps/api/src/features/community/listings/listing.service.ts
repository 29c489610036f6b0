import type {
  CreateListingInput,
  NearbyListing,
  Page,
  PageQuery,
  UpdateListingInput,
} from '@plotling/contract';
import { Any } from 'typeorm';
import type { Actor, AppContext } from '../../../context';
import { queryRows } from '../../../database/query';
import { queryTimePage } from '../../../database/time-page';
import { runInUserTransaction } from '../../../database/transaction';
import { publishEvent } from '../../../events/publish-event';
import { createNotFoundError } from '../../../lib/api-error';
import { buildDistanceKmSql } from '../../../lib/distance';
import { canReadListingAt, SHARED_POSITION } from '../../access/access.conditions';
import { runCommunityWrite, runContentCreation } from '../../access/community-write';
import { deleteActivities } from '../activity/activity.service';
import { awardBadges } from '../badges/badge.service';
import { getOwnGarden } from '../../garden/gardens/garden.service';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { requireGardenId } from '../../access/garden-access';
import { ListingEntity, ThreadEntity } from './listing.entities';
import { LISTING_COLUMNS, toListing, type ListingRow } from './listing.presenter';
import { assertValidStart, getExpiryTime, getStartCutoff } from './listing.rules';

/** `$1` is the viewer's user id, `$2` their garden's id and `$3` the current time. */
const SELECT_VISIBLE_LISTINGS = `
  SELECT ${LISTING_COLUMNS},
    ${buildDistanceKmSql(SHARED_POSITION, { lat: 'listings.lat', lng: 'listings.lng' })} AS "distanceKm"
  FROM listings JOIN gardens ON gardens.id = $2 WHERE ${canReadListingAt('$1', '$3')}`;

export async function getListing(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<NearbyListing> {
  const [row] = await queryRows<ListingRow>(
    context.database,
    `${SELECT_VISIBLE_LISTINGS} AND listings.id = $4`,
    [actor.userId, requireGardenId(actor), context.clock.now(), id],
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
  const page = await queryTimePage<ListingRow>(context.database, query, {
    sql: `${SELECT_VISIBLE_LISTINGS} AND listings."ownerId" = $1`,
    parameters: [actor.userId, requireGardenId(actor), context.clock.now()],
    timeColumn: 'createdAt',
  });
  return { ...page, items: page.items.map((row) => toListing(context, row)) };
}

export function createListing(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateListingInput,
): Promise<NearbyListing> {
  return runContentCreation(context, actor, async (transaction) => {
    const { database, clock } = transaction;
    if (await database.existsBy(ListingEntity, { id })) return getListing(transaction, actor, id);

    const garden = await getOwnGarden(transaction, actor);
    const createdAt = clock.now();
    const expiresAt = getExpiryTime(createdAt);
    await assertValidInput(transaction, actor, input, expiresAt);
    await database.insert(ListingEntity, {
      ...input,
      id,
      ownerId: actor.userId,
      lat: garden.roundedLat,
      lng: garden.roundedLng,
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
  changes: UpdateListingInput,
): Promise<NearbyListing> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const { database, clock } = transaction;
    const listing = await getOwnListing(transaction, actor, id);
    await assertValidInput(transaction, actor, changes, listing.expiresAt);
    await database.update(ListingEntity, { id }, { ...changes, editedAt: clock.now() });
    if (changes.state === 'taken') {
      await awardBadges(transaction, actor.userId, ['sharedCuttingCount']);
    }
    await publishListingChange(transaction, listing);
    return getListing(transaction, actor, id);
  });
}

/** Opens the listing for a full lifetime from now, and drops a start time that is over. */
export function renewListing(
  context: AppContext,
  actor: Actor,
  id: string,
): Promise<NearbyListing> {
  return runCommunityWrite(context, actor, async (transaction) => {
    const now = transaction.clock.now();
    const listing = await getOwnListing(transaction, actor, id);
    const isUpcoming = listing.startsAt !== null && listing.startsAt > getStartCutoff(now);
    await transaction.database.update(
      ListingEntity,
      { id },
      {
        state: 'open',
        expiresAt: getExpiryTime(now),
        startsAt: isUpcoming ? listing.startsAt : null,
      },
    );
    await publishListingChange(transaction, listing);
    return getListing(transaction, actor, id);
  });
}

/** Also deletes the listing's threads. */
export function deleteListing(context: AppContext, actor: Actor, id: string): Promise<void> {
  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const listing = await getOwnListing(transaction, actor, id);
    const threads = await transaction.database.findBy(ThreadEntity, { listingId: id });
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
    { channels: [`listing:${id}`], authorId: ownerId },
  );
}

async function getOwnListing({ database }: AppContext, actor: Actor, id: string) {
  const listing = await database.findOneBy(ListingEntity, { id, ownerId: actor.userId });
  if (!listing) throw createNotFoundError('listing', id);
  return listing;
}

async function assertValidInput(
  context: AppContext,
  actor: Actor,
  { photoId, startsAt }: UpdateListingInput,
  expiresAt: Date,
): Promise<void> {
  if (startsAt) assertValidStart(new Date(startsAt), expiresAt, context.clock.now());
  if (photoId) await assertOwnPhotos(context, actor, [photoId]);
}
