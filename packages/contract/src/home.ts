import { z } from 'zod';
import { gardenDateSchema } from './agenda';
import { seasonSchema } from './care-sheet';
import { plantSummarySchema } from './plant';
import { postSchema } from './post';
import { taskSchema } from './task';
import { dailyForecastSchema } from './weather';

export const HOME_FEED_LIMIT = 5;
export const HOME_PLANT_LIMIT = 7;
export const HOME_TASK_LIMIT = 5;

export const homeSchema = gardenDateSchema.extend({
  gardenName: z.string(),
  /** The season that the pixel garden shows. */
  scenerySeason: seasonSchema,
  score: z.int(),
  pointsToday: z.int(),
  streakDays: z.int(),
  isActiveToday: z.boolean(),
  weather: dailyForecastSchema.nullable(),
  /** Living plants only. */
  plantCount: z.int(),
  /** The newest living plants, for the meadow. */
  plants: z.array(plantSummarySchema.extend({ isThirsty: z.boolean() })),
  /** Tasks to do that are due today or overdue. */
  dueTaskCount: z.int(),
  /** The first of those tasks. */
  tasks: z.array(taskSchema),
  unreadActivityCount: z.int(),
  /** Set at the weekend, while the week has enough photos and no recap. */
  recapOffer: z.object({ photoCount: z.int() }).nullable(),
});
export type Home = z.infer<typeof homeSchema>;

export const homeWithFeedSchema = homeSchema.extend({
  /** The newest posts of `GET /feed`. */
  feed: z.array(postSchema),
});
export type HomeWithFeed = z.infer<typeof homeWithFeedSchema>;
