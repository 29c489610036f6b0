import type { CreateGardenInput, UpdateGardenInput } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { toSearchVector } from '../../../database/text-search';
import { runInUserTransaction } from '../../../database/transaction';
import { ApiError, createNotFoundError } from '../../../lib/api-error';
import { assertOwnPhotos } from '../../account/media/photo.service';
import { updateUser } from '../../account/users/user.service';
import { refreshForecast } from '../../knowledge/weather/weather.service';
import { assertGardenOwner, requireGardenId } from '../../access/garden-access';
import { resolveGardenLocation } from './garden-location';
import { GardenEntity } from './garden.entity';
import { findGarden } from './garden.queries';

/** Runs in the transaction that saved a garden. `previous` is null for a new garden. */
type GardenSaveHook = (transaction: AppContext, previous: GardenEntity | null) => Promise<void>;

export async function getOwnGarden(
  context: AppContext,
  actor: Actor,
  gardenId = requireGardenId(actor),
): Promise<GardenEntity> {
  assertGardenOwner(actor, gardenId);
  const garden = await findGarden(context.database, gardenId);
  if (!garden) throw createNotFoundError('garden', gardenId);
  return garden;
}

export async function createGarden(
  context: AppContext,
  actor: Actor,
  id: string,
  input: CreateGardenInput,
  afterSave: GardenSaveHook,
): Promise<void> {
  const location = await resolveGardenLocation(input);
  await refreshForecast(context, location.weatherCell);

  return runInUserTransaction(context, actor.userId, async (transaction) => {
    const existing = await transaction.database.findOneBy(GardenEntity, { ownerId: actor.userId });
    if (existing?.id === id) return;
    if (existing) throw new ApiError('gardenExists', `the user already owns garden ${existing.id}`);

    await transaction.database.insert(GardenEntity, {
      ...input,
      ...location,
      id,
      ownerId: actor.userId,
      searchVector: toSearchVector(input.name),
      createdAt: context.clock.now(),
    });
    await updateUser(transaction, actor.userId, { timeZone: location.timeZone });
    await afterSave(transaction, null);
  });
}

export async function updateGarden(
  context: AppContext,
  actor: Actor,
  id: string,
  changes: UpdateGardenInput,
  afterSave: GardenSaveHook,
): Promise<void> {
  const garden = await getOwnGarden(context, actor, id);
  const { lat = garden.lat, lng = garden.lng } = changes;
  const hasMoved = lat !== garden.lat || lng !== garden.lng;
  const location = hasMoved ? await resolveGardenLocation({ lat, lng }) : undefined;
  if (location) await refreshForecast(context, location.weatherCell);

  return runInUserTransaction(context, actor.userId, async (transaction) => {
    if (changes.coverPhotoId) await assertOwnPhotos(transaction, actor, [changes.coverPhotoId]);
    const previous = await transaction.database.findOneByOrFail(GardenEntity, { id });
    const searchVector = changes.name && toSearchVector(changes.name);
    await transaction.database.save(GardenEntity, {
      id: garden.id,
      ...location,
      ...changes,
      searchVector,
    });
    // A time zone that the user chose apart from the garden's stays.
    if (location && actor.timeZone === garden.timeZone) {
      await updateUser(transaction, actor.userId, { timeZone: location.timeZone });
    }
    await afterSave(transaction, previous);
  });
}
