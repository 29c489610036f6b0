/** The first element of every query key. */
export type QueryRoot =
  | 'about'
  | 'activity'
  | 'agenda'
  | 'assistantOverview'
  | 'blocks'
  | 'care'
  | 'chatMessages'
  | 'comments'
  | 'diagnoses'
  | 'forum'
  | 'gardenPages'
  | 'gardens'
  | 'guides'
  | 'holiday-link'
  | 'home'
  | 'listings'
  | 'mapConfig'
  | 'mapPins'
  | 'moderation'
  | 'notificationPermission'
  | 'plantPhotos'
  | 'plants'
  | 'posts'
  | 'progress'
  | 'reels'
  | 'seasonalCare'
  | 'storageUsage'
  | 'soil'
  | 'species'
  | 'threads'
  | 'towns'
  | 'user';

export type AppQueryKey = readonly [QueryRoot, ...unknown[]];

/** A root selects all of its queries, and a key selects those that start with it. */
export type QueryTargets = readonly (QueryRoot | AppQueryKey)[];
