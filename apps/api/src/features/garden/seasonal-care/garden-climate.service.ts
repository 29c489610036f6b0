import type { FrostDates } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { findNearestWinter } from '../../knowledge/climate/frost-dates.rules';
import { getOwnGarden } from '../gardens/garden.service';

/** No leap day falls in the winter nearest to it, in either hemisphere. */
const REFERENCE_DATE = '2026-04-01';

export async function getFrostDates(
  context: AppContext,
  actor: Actor,
  gardenId: string,
): Promise<FrostDates> {
  const garden = await getOwnGarden(context, actor, gardenId);
  const frost = findNearestWinter(garden, REFERENCE_DATE)?.frost;
  return {
    lastFrost: frost?.lastOn.slice(5) ?? null,
    safeLastFrost: frost?.safeLastOn.slice(5) ?? null,
    firstFrost: frost?.firstOn.slice(5) ?? null,
    earlyFirstFrost: frost?.earlyFirstOn.slice(5) ?? null,
  };
}
