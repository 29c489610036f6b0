import { describe, expect, test } from 'vitest';
import {
  addIdentificationTopic,
  addReports,
  addTopic,
  createMember,
  createMembers,
  createModerator,
  listItems,
  suggestSpecies,
} from '../../../../../../test/support/community-fixtures';
import { uploadTinyPhoto, uploadTinyPhotos } from '../../../../../../test/support/photo-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { findConfirmedSpecies } from '../training-photos/confirmation.rules';
import { listTrainingPhotos } from '../training-photos/training-photo.service';

const BASIL = 'Ocimum basilicum';

const server = await startSuiteServer();
const moderator = await createModerator(server);
const reporters = await createMembers(server, 3);

/** A topic with three photos, for which two other members suggested basil. */
async function prepareTopic() {
  const [asker, first, second] = await createMembers(server, 3);
  const photoIds = await uploadTinyPhotos(asker);
  const topic = await addIdentificationTopic(asker, photoIds);
  const reply = await suggestSpecies(first, topic.id, BASIL);
  await suggestSpecies(second, topic.id, ' basil');
  const listSuggestions = (viewer = asker) => listItems(viewer, `/forum/${topic.id}/suggestions`);
  const acceptSpecies = (speciesName) =>
    asker.put(`/forum/${topic.id}/accepted-suggestion`, { speciesName });
  return { asker, first, photoIds, topic, reply, listSuggestions, acceptSpecies };
}

const suspendUser = ({ userId }) =>
  moderator.put(`/moderation/suspensions/${userId}`, { reason: 'spam', note: '' });

const SUPPORT_LOSSES = [
  ['withdraws', ({ first, reply }) => first.delete(`/forum/replies/${reply.id}`)],
  ['is blocked', ({ asker, first }) => asker.put(`/blocks/${first.userId}`)],
  ['is suspended', ({ first }) => suspendUser(first)],
  [
    'is reported',
    ({ reply }) => addReports(reporters, { targetType: 'reply', targetId: reply.id }),
  ],
  ['deletes the account', ({ first }) => first.delete('/me')],
];

describe('an identification topic', () => {
  test('has its three photos in order', async () => {
    const { topic, photoIds } = await prepareTopic();

    expect([topic.photo, ...topic.extraPhotos].map(({ id }) => id)).toEqual(photoIds);
  });

  test('requires a photo', async () => {
    await expect(addIdentificationTopic(reporters[0], [])).rejects.toMatchObject({ status: 400 });
  });

  test("refuses another user's extra photo", async () => {
    const photoIds = await Promise.all(reporters.map((member) => uploadTinyPhoto(member)));

    await expect(addIdentificationTopic(reporters[0], photoIds)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('refuses a change of its photo', async () => {
    const { asker, topic } = await prepareTopic();
    const changes = { photoId: await uploadTinyPhoto(asker) };

    await expect(asker.patch(`/forum/${topic.id}`, changes)).rejects.toMatchObject({ status: 400 });
  });
});

describe('a suggestion', () => {
  test('counts the members who name its species by any name', async () => {
    const { listSuggestions } = await prepareTopic();

    expect(await listSuggestions()).toMatchObject([{ speciesName: BASIL, supporterCount: 2 }]);
  });

  test('never reads as safe', async () => {
    const [{ careSheet }] = await (await prepareTopic()).listSuggestions();

    expect(Object.values(careSheet.toxicity)).not.toContain('safe');
  });

  test("replaces its author's earlier one", async () => {
    const { first, topic, listSuggestions } = await prepareTopic();

    const reply = await suggestSpecies(first, topic.id, 'Welwitschia mirabilis');

    expect(await listSuggestions(first)).toMatchObject([
      { speciesName: BASIL, supporterCount: 1, ownReplyId: null },
      { speciesName: 'Welwitschia mirabilis', careSheet: null, ownReplyId: reply.id },
    ]);
  });

  test('is unchanged when it is repeated', async () => {
    const { first, topic, reply } = await prepareTopic();

    expect(await suggestSpecies(first, topic.id, BASIL)).toEqual(reply);
  });

  test('is refused on a topic of another category', async () => {
    const topic = await addTopic(await createMember(server));

    await expect(suggestSpecies(reporters[0], topic.id)).rejects.toMatchObject({ status: 400 });
  });

  test('cannot be edited as a reply', async () => {
    const { first, reply } = await prepareTopic();

    await expect(first.patch(`/forum/replies/${reply.id}`, { body: 'Mint' })).rejects.toMatchObject(
      {
        status: 403,
      },
    );
  });

  test('is marked once the asker accepts it', async () => {
    const { acceptSpecies, listSuggestions } = await prepareTopic();

    expect(await acceptSpecies(BASIL)).toMatchObject({ isIdentified: true });
    expect(await listSuggestions()).toMatchObject([{ isAccepted: true }]);
  });

  test('must exist to be accepted', async () => {
    const { acceptSpecies } = await prepareTopic();

    await expect(acceptSpecies('Hosta')).rejects.toMatchObject({ status: 404 });
  });

  test.each(SUPPORT_LOSSES)('loses a supporter who %s', async (_, removeSupport) => {
    const scenario = await prepareTopic();

    await removeSupport(scenario);

    expect(await scenario.listSuggestions()).toMatchObject([{ supporterCount: 1 }]);
  });
});

describe('the training set', () => {
  async function listTrainedSpecies({ photoIds }) {
    const photos = await listTrainingPhotos(server.context.database);
    return photos.flatMap((photo) => (photoIds.includes(photo.photoId) ? photo.speciesName : []));
  }

  async function prepareConsentedTopic() {
    const scenario = await prepareTopic();
    await scenario.asker.patch('/me', { allowsPhotoTraining: true });
    return scenario;
  }

  test('has no photo by default', async () => {
    expect(await listTrainedSpecies(await prepareTopic())).toEqual([]);
  });

  test('has the confirmed photos of a member who consents', async () => {
    expect(await listTrainedSpecies(await prepareConsentedTopic())).toEqual([BASIL, BASIL, BASIL]);
  });

  test.each([
    [
      'the asker withdraws consent',
      ({ asker }) => asker.patch('/me', { allowsPhotoTraining: false }),
    ],
    ['the asker deletes the account', ({ asker }) => asker.delete('/me')],
    ['the asker is suspended', ({ asker }) => suspendUser(asker)],
    ...SUPPORT_LOSSES.map(([event, removeSupport]) => [`a supporter ${event}`, removeSupport]),
  ])('loses the photos when %s', async (_, applyChange) => {
    const scenario = await prepareConsentedTopic();

    await applyChange(scenario);

    expect(await listTrainedSpecies(scenario)).toEqual([]);
  });

  test.each([
    [['Rosa', 'Rosa (bush)'], null, 'Rosa'],
    [['Hosta', 'Rosa', 'Rosa'], null, 'Rosa'],
    [['Hosta', 'Hosta', 'Rosa', 'Rosa'], 'Rosa', undefined],
    [['Hosta', 'Rosa', 'Rosa'], 'Hosta', undefined],
    [["Gran's bean", "Gran's bean"], null, undefined],
  ])('labels the suggestions %j, with %s accepted, as %s', (names, acceptedName, expected) => {
    expect(findConfirmedSpecies(names, acceptedName)).toBe(expected);
  });
});
