import type { QueryTargets } from '../../types/query-keys';

// Each group is the queries whose replies depend on one kind of record.

export const TASK_QUERIES: QueryTargets = ['agenda', 'home'];

/** Tasks that a plant's dates, history and soil estimate follow. */
export const CARE_QUERIES: QueryTargets = [...TASK_QUERIES, 'plants', 'soil'];

export const INVENTORY_QUERIES: QueryTargets = [
  ...CARE_QUERIES,
  'assistantOverview',
  'care',
  'gardenPages',
  'progress',
  'seasonalCare',
];

export const PLANT_PHOTO_QUERIES: QueryTargets = [
  ...TASK_QUERIES,
  'plantPhotos',
  'plants',
  'diagnoses',
];

export const DIAGNOSIS_QUERIES: QueryTargets = [
  ...CARE_QUERIES,
  'diagnoses',
  'plantPhotos',
  'progress',
];

/** Home includes the latest posts. */
export const POST_QUERIES: QueryTargets = ['posts', 'home'];

/** The own garden's name, cover, audience and posts. */
export const GARDEN_PROFILE_QUERIES: QueryTargets = [
  ...POST_QUERIES,
  'gardens',
  'gardenPages',
  'mapPins',
  'progress',
];

/** The own garden's position, climate and soil. */
export const GARDEN_SITE_QUERIES: QueryTargets = [
  ...CARE_QUERIES,
  'assistantOverview',
  'care',
  'listings',
  'seasonalCare',
  'species',
  'user',
];

export const FOLLOW_QUERIES: QueryTargets = [...POST_QUERIES, 'gardenPages', 'progress'];

/** Everything that shows a user or their content to others. */
export const COMMUNITY_QUERIES: QueryTargets = [
  ...FOLLOW_QUERIES,
  'activity',
  'comments',
  'forum',
  'listings',
  'mapPins',
  'threads',
];

/** Replies with names or texts that the server translates. */
export const LOCALIZED_QUERIES: QueryTargets = [
  ...INVENTORY_QUERIES,
  'chatMessages',
  'diagnoses',
  'gardens',
  'guides',
  'holiday-link',
  'reels',
  'species',
  'towns',
];
