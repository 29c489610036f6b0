import { VISIBILITIES, type Audience, type Garden, type Visibility } from '@plotling/contract';

/** The followers of a public garden were never approved, so the owner decides whether they stay. */
export function needsFollowerChoice(garden: Garden, visibility: Visibility): boolean {
  return garden.visibility === 'public' && visibility === 'followers' && garden.followerCount > 0;
}

/** Where the garden's existing content would appear that it does not now. */
export function listNewAudiences(saved: Audience, next: Audience) {
  const audiences: ('followers' | 'public' | 'map')[] = [];
  const isWider = VISIBILITIES.indexOf(next.visibility) > VISIBILITIES.indexOf(saved.visibility);
  if (isWider && next.visibility !== 'private') audiences.push(next.visibility);
  if (isOnMap(next) && !isOnMap(saved)) audiences.push('map');
  return audiences;
}

function isOnMap({ visibility, showOnMap }: Audience): boolean {
  return visibility === 'public' && showOnMap;
}
