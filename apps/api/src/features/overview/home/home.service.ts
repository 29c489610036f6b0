import { HOME_FEED_LIMIT, type HomeWithFeed } from '@plotling/contract';
import type { Actor, AppContext } from '../../../context';
import { getPlannedGardenDay } from '../../garden/agenda/planning.service';
import { listFeed } from '../../community/posts/post.queries';
import { presentTasks } from '../../garden/agenda/task.presenter';
import { getScenerySeason } from '../../knowledge/climate/climate.rules';
import { toPlantSummary } from '../../knowledge/species/plant-summary';
import { loadHome } from './home.queries';

export async function getHome(context: AppContext, actor: Actor): Promise<HomeWithFeed> {
  const [{ row, day, score }, feed] = await Promise.all([
    loadPlannedHome(context, actor),
    listFeed(context, actor, { limit: HOME_FEED_LIMIT }),
  ]);
  return {
    today: day.today,
    utcOffsetMinutes: day.utcOffsetMinutes,
    gardenName: day.gardenName,
    scenerySeason: getScenerySeason(day.today, day.climate),
    weather: day.forecast.find((forecast) => forecast.date === day.today) ?? null,
    score: score.score,
    pointsToday: score.pointsToday,
    streakDays: score.streakDays,
    isActiveToday: score.isActiveToday,
    unreadActivityCount: row.unreadActivityCount,
    recapOffer: row.recapOffer,
    plantCount: row.plantCount,
    plants: row.plants.map((plant) => ({
      isThirsty: plant.thirstyOn !== null && plant.thirstyOn <= day.today,
      ...toPlantSummary(plant, actor.language),
    })),
    dueTaskCount: row.dueTaskCount,
    tasks: await presentTasks(context, row.tasks, actor.language),
    feed: feed.items,
  };
}

async function loadPlannedHome(context: AppContext, actor: Actor) {
  const home = await loadHome(context, actor);
  if (home.day.isPlanned) return home;
  await getPlannedGardenDay(context, home.day.gardenId);
  return loadHome(context, actor);
}
