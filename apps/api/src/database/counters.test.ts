import { expect, test } from 'vitest';
import {
  addComment,
  addPost,
  addReply,
  addTopic,
  createMembers,
} from '../../../../test/support/community-fixtures';
import { addPlant } from '../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../test/support/suite-server';

const server = await startSuiteServer();

/** 50 members rate, follow, comment and reply at once. The first 25 give 5 stars, the rest 2. */
async function createConcurrentWrites() {
  const [owner, ...visitors] = await createMembers(server, 51);
  const [post, topic] = [await addPost(owner), await addTopic(owner)];
  await Promise.all(
    visitors.flatMap((visitor, index) => [
      visitor.put(`/ratings/${owner.garden.id}`, { stars: index < 25 ? 5 : 2 }),
      visitor.put(`/follows/${owner.garden.id}`),
      addComment(visitor, { postId: post.id }),
      addReply(visitor, topic.id),
    ]),
  );

  async function readCounters() {
    const { ratingAvg, ratingCount, followerCount } = await owner.get(
      `/gardens/${owner.garden.id}`,
    );
    const { commentCount } = await owner.get(`/posts/${post.id}`);
    const { replyCount } = await owner.get(`/forum/${topic.id}`);
    return { ratingAvg, counts: [ratingCount, followerCount, commentCount, replyCount] };
  }
  return { visitors, readCounters };
}

test('counts and the average are right after 50 simultaneous writers', async () => {
  const { readCounters } = await createConcurrentWrites();

  expect(await readCounters()).toEqual({ ratingAvg: 3.5, counts: [50, 50, 50, 50] });
});

test('deleting users corrects the counts and the average', async () => {
  const { visitors, readCounters } = await createConcurrentWrites();
  const deletedIds = visitors.slice(0, 25).map((visitor) => visitor.userId);

  await server.context.database.query('DELETE FROM users WHERE id = ANY($1)', [deletedIds]);

  expect(await readCounters()).toEqual({ ratingAvg: 2, counts: [25, 25, 25, 25] });
});

test('the plant count omits dead and deleted plants', async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener);
  await gardener.patch(`/plants/${(await addPlant(gardener)).id}`, { status: 'dead' });
  await gardener.delete(`/plants/${(await addPlant(gardener)).id}`);

  const { achievements } = await gardener.get(`/gardens/${gardener.garden.id}`);

  expect(achievements.plantCount).toBe(1);
});
