import type { Garden, GardenPage, VisitedGarden } from '@plotling/contract';

/** A garden whose page the user may see. */
export type Showcase = Garden | VisitedGarden;

/** The props of a `ContentMenu` or `ContentSheet` that reports `garden` or blocks its owner. */
export function getGardenTarget(garden: GardenPage) {
  const author = { id: garden.ownerId, displayName: garden.ownerName };
  return { targetType: 'garden', targetId: garden.id, author } as const;
}
