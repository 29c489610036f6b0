import { beforeAll, describe, expect, test } from 'vitest';
import {
  addPost,
  createMember,
  createMembers,
  listItems,
} from '../../../../../../test/support/community-fixtures';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';

const server = await startSuiteServer();

describe('garden page', () => {
  test('a visitor gets coordinates rounded to 2 decimals', async () => {
    const [owner, visitor] = await createMembers(server, 2);

    expect(await visitor.get(`/gardens/${owner.garden.id}`)).toMatchObject({
      lat: 51.34,
      lng: 12.37,
    });
  });

  test('a visitor sees the cover, description and achievements', async () => {
    const [owner, visitor] = await createMembers(server, 2);
    const photo = await uploadTestPhoto(owner);
    await owner.patch(`/gardens/${owner.garden.id}`, {
      coverPhotoId: photo.id,
      description: 'Roses',
    });
    await addPost(owner);

    expect(await visitor.get(`/gardens/${owner.garden.id}`)).toMatchObject({
      cover: photo,
      coverUrl: photo.url,
      description: 'Roses',
      achievements: { score: 3, streakDays: 1, plantCount: 0, postCount: 1 },
    });
  });

  test("another user's photo cannot be the cover", async () => {
    const [owner, other] = await createMembers(server, 2);
    const photo = await uploadTestPhoto(other);

    const request = owner.patch(`/gardens/${owner.garden.id}`, { coverPhotoId: photo.id });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });
});

describe('ratings', () => {
  test('changing 4 stars to 2 keeps one rating', async () => {
    const [owner, rater] = await createMembers(server, 2);
    await rater.put(`/ratings/${owner.garden.id}`, { stars: 4 });

    const garden = await rater.put(`/ratings/${owner.garden.id}`, { stars: 2 });

    expect(garden).toMatchObject({ ratingCount: 1, ratingAvg: 2, myRating: 2 });
  });

  test('a withdrawn rating leaves the average', async () => {
    const [owner, rater] = await createMembers(server, 2);
    await rater.put(`/ratings/${owner.garden.id}`, { stars: 4 });

    await rater.delete(`/ratings/${owner.garden.id}`);

    expect(await owner.get(`/gardens/${owner.garden.id}`)).toMatchObject({
      ratingCount: 0,
      ratingAvg: 0,
    });
  });
});

describe('search', () => {
  let owner, searcher;
  beforeAll(async () => {
    owner = await createMember(server, { name: 'Grüne Oase' });
    searcher = await createMember(server);
  });
  const searchGardens = (text) => listItems(searcher, `/gardens?q=${encodeURIComponent(text)}`);

  test.each(['grüne', ' GRUNE ', 'gruene', 'oase grü'])('"%s" finds Grüne Oase', async (text) => {
    expect(await searchGardens(text)).toMatchObject([{ id: owner.garden.id }]);
  });

  test.each(['', '%', `' | !:*`])('"%s" finds nothing', async (text) => {
    expect(await searchGardens(text)).toEqual([]);
  });
});

describe('suggestions', () => {
  test('nearby gardens are sorted by distance, without followed or distant ones', async () => {
    const [user, far, near, followed] = await Promise.all(
      [48.0, 48.3, 48.1, 48.05, 48.5].map((lat) => createMember(server, { lat, lng: 11.5 })),
    );
    await user.put(`/follows/${followed.garden.id}`);

    const { nearby } = await user.get('/gardens/suggestions');

    expect(nearby).toMatchObject([
      { id: near.garden.id, distanceKm: expect.closeTo(11.12) },
      { id: far.garden.id },
    ]);
  });

  test('moving within a rounded cell changes no suggestion', async () => {
    const user = await createMember(server, { lat: 53.5, lng: 10 });
    const neighbor = await createMember(server, { lat: 53.5512, lng: 10.0012 });
    const { nearby } = await user.get('/gardens/suggestions');

    await neighbor.patch(`/gardens/${neighbor.garden.id}`, { lat: 53.5461, lng: 9.9961 });

    expect(nearby).toHaveLength(1);
    expect((await user.get('/gardens/suggestions')).nearby).toEqual(nearby);
  });

  test('a user without neighbors gets the best rated garden first', async () => {
    const user = await createMember(server, { lat: 64.1, lng: -21.9 });
    const [owner, rater] = await createMembers(server, 2);
    await rater.put(`/ratings/${owner.garden.id}`, { stars: 5 });

    expect((await user.get('/gardens/suggestions')).topRated[0].id).toBe(owner.garden.id);
  });
});

describe("a rating's notice", () => {
  test('gives the owner the latest stars and not the rater', async () => {
    const [owner, rater] = await createMembers(server, 2);

    await rater.put(`/ratings/${owner.garden.id}`, { stars: 4 });
    await rater.put(`/ratings/${owner.garden.id}`, { stars: 2 });

    expect(await listItems(owner, '/activity')).toMatchObject([
      { kind: 'rating', actor: null, details: { stars: 2 } },
    ]);
  });

  test('is withdrawn with the rating', async () => {
    const [owner, rater] = await createMembers(server, 2);
    await rater.put(`/ratings/${owner.garden.id}`, { stars: 4 });

    await rater.delete(`/ratings/${owner.garden.id}`);

    expect(await listItems(owner, '/activity')).toEqual([]);
  });
});
