import {
  MS_PER_DAY,
  type Comment,
  type ForumTopic,
  type Garden,
  type NearbyListing,
  type Post,
  type Thread,
} from '@plotling/contract';
import { UserEntity } from '../../../apps/api/src/features/account/users/user.entity';
import { createApiClient, type ApiClient } from '../api-client';
import type { DevStack } from '../dev-stack';
import { signInByEmail } from '../sign-in-client';
import { SAMPLE_GARDENERS, type SampleGardener, type SamplePost } from './sample-gardeners';
import { SAMPLE_LISTINGS } from './sample-listings';
import { drawScene, type SampleScene } from './sample-pictures';
import { SAMPLE_TOPICS } from './sample-topics';

export const SAMPLE_MODERATOR_EMAIL = 'rosa@plotling.example';

interface SampleMember {
  client: ApiClient;
  garden: Garden;
  sample: SampleGardener;
}

/** Creates the sample community through the API, unless a user exists. Returns whether it did. */
export async function seedCommunity(stack: DevStack): Promise<boolean> {
  const { database } = stack.context;
  if (await database.exists(UserEntity)) return false;

  const members = await Promise.all(SAMPLE_GARDENERS.map((sample) => createMember(stack, sample)));
  // No route grants a role; in production the operator's command does.
  await database.update(UserEntity, { email: SAMPLE_MODERATOR_EMAIL }, { role: 'moderator' });
  await seedFollowsAndRatings(members);
  await seedPosts(members);
  await seedForum(members);
  await seedListings(members, stack.context.clock.now());
  await seedReportedComment(members);
  return true;
}

async function createMember(stack: DevStack, sample: SampleGardener): Promise<SampleMember> {
  const { token } = await signInByEmail(
    stack,
    `${sample.firstName.toLowerCase()}@plotling.example`,
  );
  const client = createApiClient(stack.apiUrl, token);
  await client.patch('/me', { displayName: `${sample.firstName} Sample` });
  await client.put('/me/community-rules');
  const garden = await client.post<Garden>('/gardens', sample.garden);
  const sprites = sample.posts.map((post) => post.sprite);
  const coverPhotoId = await uploadScene(client, { sky: sample.sky, sprites });
  await client.patch(`/gardens/${garden.id}`, { description: sample.description, coverPhotoId });
  return { client, garden, sample };
}

async function seedFollowsAndRatings(members: SampleMember[]): Promise<void> {
  for (const [index, { client, garden }] of members.entries()) {
    for (const offset of [1, 2, 3]) {
      const visitor = getMember(members, index + offset);
      await visitor.client.put(`/follows/${garden.id}`);
      if (garden.visibility === 'followers')
        await client.put(`/followers/${visitor.garden.ownerId}`);
      await visitor.client.put(`/ratings/${garden.id}`, { stars: offset > index ? 5 : 4 });
    }
    const text = 'I always leave this page with a new idea.';
    await getMember(members, index + 2).client.post('/comments', { gardenId: garden.id, text });
  }
}

/** The members take turns, so that a feed mixes their gardens. */
async function seedPosts(members: SampleMember[]): Promise<void> {
  const roundCount = Math.max(...members.map(({ sample }) => sample.posts.length));
  for (let round = 0; round < roundCount; round++) {
    for (const [index, member] of members.entries()) {
      const samplePost = member.sample.posts[round];
      if (!samplePost) continue;
      const { id: postId } = await createPlantAndPost(member, samplePost);
      const text = samplePost.comment;
      if (text) await getMember(members, index + 1).client.post('/comments', { postId, text });
    }
  }
}

async function createPlantAndPost(
  { client, sample }: SampleMember,
  { kind, text, speciesName, sprite }: SamplePost,
): Promise<Post> {
  const photoId = await uploadScene(client, { sky: sample.sky, sprites: [sprite] });
  await client.post('/plants', { speciesName, photoId });
  const photoIds = [photoId];
  if (kind === 'beforeAfter') {
    const sprites = [sprite.replace(/\w+$/, 'green')];
    photoIds.unshift(await uploadScene(client, { sky: 'cloudy', sprites, pot: 'thirsty' }));
  }
  return client.post<Post>('/posts', { kind, text, photoIds });
}

async function seedForum(members: SampleMember[]): Promise<void> {
  for (const [topicIndex, { sprite, replies, ...input }] of SAMPLE_TOPICS.entries()) {
    const { client } = getMember(members, topicIndex);
    const photoId = sprite && (await uploadScene(client, { sky: 'clear', sprites: [sprite] }));
    const topic = await client.post<ForumTopic>('/forum', { ...input, photoId });
    for (const [replyIndex, body] of replies.entries()) {
      const replier = getMember(members, topicIndex + replyIndex + 1);
      await replier.client.post(`/forum/${topic.id}/replies`, { body });
    }
  }
}

async function seedListings(members: SampleMember[], now: Date): Promise<void> {
  const noonMs = new Date(now).setUTCHours(12, 0, 0, 0);
  for (const { ownerIndex, sprite, startsInDays, message, ...input } of SAMPLE_LISTINGS) {
    const { client } = getMember(members, ownerIndex);
    const photoId = sprite && (await uploadScene(client, { sky: 'clear', sprites: [sprite] }));
    const startsAt = startsInDays && new Date(noonMs + startsInDays * MS_PER_DAY);
    const listing = await client.post<NearbyListing>('/listings', { ...input, photoId, startsAt });
    if (!message) continue;

    const guest = getMember(members, ownerIndex + 1).client;
    const thread = await guest.put<Thread>(`/listings/${listing.id}/thread`);
    await guest.post(`/threads/${thread.id}/messages`, { text: message });
  }
}

/** Two reports put it in the moderator's queue, and a third would hide it. */
async function seedReportedComment(members: SampleMember[]): Promise<void> {
  const { id: targetId } = await getMember(members, 3).client.post<Comment>('/comments', {
    gardenId: getMember(members, 1).garden.id,
    text: 'Sample spam: miracle seeds, today only!',
  });
  for (const { client } of members.slice(1, 3)) {
    await client.post('/reports', { targetType: 'comment', targetId, reason: 'spam' });
  }
}

async function uploadScene(client: ApiClient, scene: SampleScene): Promise<string> {
  const photo = await client.uploadPhoto(await drawScene(scene));
  return photo.id;
}

/** `index` wraps around. */
function getMember(members: SampleMember[], index: number): SampleMember {
  const member = members[index % members.length];
  if (!member) throw new Error('members is empty');
  return member;
}
