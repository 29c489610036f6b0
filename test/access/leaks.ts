import {
  canFindGarden,
  canSeeGarden,
  isThreadParticipant,
  isUnblocked,
  type Role,
} from './expectation';
import { MARKERS, type Scenario } from './scenario';

/** The texts in `reply` that `role` must never receive. */
export function findLeaks(reply: string, scenario: Scenario, role: Role): string[] {
  const { users, visibility, sharedPhoto, privatePhoto, reel, reelPost } = scenario;
  // A public garden's web page shows a signed-out visitor what a stranger sees.
  const gardenRole = role === 'signedOut' && visibility === 'public' ? 'stranger' : role;

  const secrets = Object.entries(users)
    .filter(([userRole]) => userRole !== role)
    .flatMap(([, { email, token, garden }]) => [email, token, `${garden.lat}`, `${garden.lng}`]);
  if (role !== 'owner') secrets.push(MARKERS.privateData, `/media/${privatePhoto.id}/`);
  if (role !== 'owner') secrets.push(`/videos/${reel.video?.id}/`);
  if (!isUnblocked(role, visibility)) secrets.push(MARKERS.forumContent, MARKERS.listingContent);
  if (!isThreadParticipant(role, visibility)) secrets.push(MARKERS.threadContent);
  if (!canFindGarden(gardenRole, visibility)) secrets.push(MARKERS.gardenName);
  if (!canSeeGarden(gardenRole, visibility)) {
    secrets.push(
      MARKERS.gardenContent,
      `/media/${sharedPhoto.id}/`,
      `/videos/${reelPost.video?.id}/`,
    );
  }
  return secrets.filter((secret) => reply.includes(secret));
}
