import type { Post, Visibility } from '@plotling/contract';
import {
  addApprovedFollower,
  addComment,
  addPost,
  addReply,
  addTopic,
  createMember,
  createModerator,
} from '../support/community-fixtures';
import { uploadTestPhoto } from '../support/diagnosis-fixtures';
import { addPlant } from '../support/garden-fixtures';
import { addListing, addMessage, openThread } from '../support/listing-fixtures';
import { addReadyReel } from '../support/reel-fixtures';
import type { TestServer } from '../support/test-server';

/** Texts in the owner's records. Every reply is searched for those that its caller may not see. */
export const MARKERS = {
  gardenName: 'MarkedGardenName',
  gardenContent: 'MarkedGardenContent',
  forumContent: 'MarkedForumContent',
  listingContent: 'MarkedListingContent',
  threadContent: 'MarkedThreadContent',
  privateData: 'MarkedPrivateData',
};

export type Scenario = Awaited<ReturnType<typeof addScenario>>;

/** Replaces all users with those of a new scenario. */
export async function createScenario(server: TestServer, visibility: Visibility) {
  await server.context.database.query('DELETE FROM users');
  return addScenario(server, visibility);
}

/** Adds a user for each signed-in role, and gives the owner a record of each kind. */
export async function addScenario(server: TestServer, visibility: Visibility) {
  const { database } = server.context;
  const [owner, follower, stranger, blocked, moderator] = await Promise.all([
    createMember(server, {
      name: MARKERS.gardenName,
      showOnMap: true,
      lat: 51.31247,
      lng: 12.38761,
    }),
    createMember(server, { lat: 51.32358, lng: 12.39872 }),
    createMember(server, { lat: 51.35469, lng: 12.40183 }),
    createMember(server, { lat: 51.36571, lng: 12.41294 }),
    createModerator(server),
  ]);
  const users = { owner, follower, stranger, blocked, moderator };
  const userIds = Object.values(users).map((user) => user.userId);
  const gardenId = owner.garden.id;

  async function resetRelations(): Promise<void> {
    await database.query('DELETE FROM follows WHERE "followerId" = ANY($1)', [userIds]);
    await database.query('DELETE FROM blocks WHERE "blockerId" = ANY($1)', [userIds]);
    await owner.patch(`/gardens/${gardenId}`, { visibility: 'followers' });
    await addApprovedFollower(owner, follower);
    await owner.put(`/blocks/${blocked.userId}`);
    await owner.patch(`/gardens/${gardenId}`, { visibility });
  }
  await resetRelations();

  const sharedPhoto = await uploadTestPhoto(owner);
  const privatePhoto = await uploadTestPhoto(owner);
  const text = MARKERS.gardenContent;
  await owner.patch(`/gardens/${gardenId}`, { description: text, coverPhotoId: sharedPhoto.id });
  const post = await addPost(owner, { kind: 'bloom', text, photoIds: [sharedPhoto.id] });
  const topic = await addTopic(owner, { title: MARKERS.forumContent });
  const listing = await addListing(owner, { title: MARKERS.listingContent });
  const thread = await openThread(follower, listing.id);
  await addMessage(follower, thread.id, MARKERS.threadContent);
  const reel = await addReadyReel(server, owner);

  return {
    ...users,
    users,
    server,
    visibility,
    gardenId,
    sharedPhoto,
    privatePhoto,
    post,
    topic,
    reel,
    reelPost: await owner.post<Post>(`/reels/${reel.id}/posts`, { text }),
    listing,
    thread,
    plant: await addPlant(owner, { zone: MARKERS.privateData, photoId: privatePhoto.id }),
    comment: await addComment(owner, { postId: post.id }, text),
    reply: await addReply(owner, topic.id, MARKERS.forumContent),
    resetRelations,
  };
}
