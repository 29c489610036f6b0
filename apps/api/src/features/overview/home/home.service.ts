import { HOME_FEED_LIMIT, HOME_PLANT_LIMIT, type HomeWithFeed } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { getPlannedGardenDay } from '../../garden/agenda/planning.service';
import { listDueTasks } from '../../garden/agenda/task-list.service';
import { listNewestPlants } from '../../garden/plants/plant-list.service';
import { listFeed } from '../../community/posts/post.queries';
import { requireGardenId } from '../../access/garden-access';
import { getHomeCounters } from './home-counters.service';

export async function getHome(context: AppContext, actor: Actor): Promise<HomeWithFeed> {
  const day = await getPlannedGardenDay(context, requireGardenId(actor));
  const [counters, newestPlants, dueTasks, feed] = await Promise.all([
    getHomeCounters(context, actor),
    listNewestPlants(context, actor, day, HOME_PLANT_LIMIT),
    listDueTasks(context, actor, day),
    listFeed(context, actor, { limit: HOME_FEED_LIMIT }),
  ]);
  return {
    today: day.today,
    utcOffsetMinutes: day.utcOffsetMinutes,
    gardenName: day.gardenName,
    weather: day.forecast.find((forecast) => forecast.date === day.today) ?? null,
    ...counters,
    ...newestPlants,
    ...dueTasks,
    feed: feed.items,
  };
}
