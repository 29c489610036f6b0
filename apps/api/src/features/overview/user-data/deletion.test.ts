import { expect, test, vi } from 'vitest';
import { listMediaFileNames } from '../../../../../../test/account/database-snapshot';
import {
  addPost,
  createMember,
  createMembers,
} from '../../../../../../test/support/community-fixtures';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { addPlant } from '../../../../../../test/support/garden-fixtures';
import { runEnqueuedJobs } from '../../../../../../test/support/reel-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { connectSocket } from '../../../../../../test/support/test-socket';
import { deleteMediaFilesJob } from '../../account/media/media.jobs';
import { deleteAccountFilesJob, purgeAccountJob } from './account.jobs';

const server = await startSuiteServer();

test('ends every session at once', async () => {
  const gardener = await server.createGardener();
  const secondSession = await server.signIn(gardener.email);

  await gardener.delete('/me');

  await expect(gardener.get('/me')).rejects.toMatchObject({ status: 401 });
  await expect(secondSession.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('frees the address at once', async () => {
  const gardener = await server.createGardener();

  await gardener.delete('/me');

  const newUser = await server.signIn(gardener.email);
  expect(await newUser.get('/me')).toMatchObject({ displayName: '', gardenId: null, score: 0 });
});

test('the job spares the files of a new account with the same address', async () => {
  const gardener = await server.createGardener();
  const oldPhoto = await uploadTestPhoto(gardener);
  await gardener.delete('/me');
  const newPhoto = await uploadTestPhoto(await server.signIn(gardener.email));

  await runEnqueuedJobs(server, purgeAccountJob);
  await runEnqueuedJobs(server, deleteAccountFilesJob);

  expect((await fetch(oldPhoto.url)).status).toBe(404);
  expect((await fetch(newPhoto.url)).status).toBe(200);
});

test("removes the garden's web page", async () => {
  const member = await createMember(server);

  await member.delete('/me');

  expect((await fetch(`${server.apiUrl}/g/${member.garden.id}`)).status).toBe(404);
});

test('notifies open maps of the removed pins', async () => {
  const member = await createMember(server, { showOnMap: true });
  await addPost(member, { kind: 'bloom', photoIds: [(await uploadTestPhoto(member)).id] });
  const client = await connectSocket(server, await createMember(server), ['map']);
  await client.readEvents();

  await member.delete('/me');

  expect(await client.readEvents()).toEqual([{ type: 'mapChanged' }]);
});

test('users who rate each other can delete their accounts concurrently', async () => {
  const members = await createMembers(server, 4);
  for (const [index, member] of members.entries()) {
    await member.put(`/ratings/${members.at(index - 1).garden.id}`, { stars: 4 });
  }

  const results = await Promise.allSettled(members.map((member) => member.delete('/me')));

  expect(results.filter((result) => result.status === 'rejected')).toEqual([]);
});

test('an upload that overlaps the deletion leaves no file', async () => {
  const gardener = await server.createGardener();
  const expectedFileNames = await listMediaFileNames(server);
  const { mediaStore } = server.context.adapters;
  const { writeFile } = mediaStore;
  vi.spyOn(mediaStore, 'writeFile').mockImplementationOnce(async (key, content) => {
    await gardener.delete('/me');
    await writeFile(key, content);
  });

  await expect(uploadTestPhoto(gardener)).rejects.toMatchObject({ status: 401 });
  await runEnqueuedJobs(server, deleteMediaFilesJob);

  expect(await listMediaFileNames(server)).toEqual(expectedFileNames);
});

test("leaves the garden's tasks to the job", async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener);
  const hasTasks = () =>
    server.context.database.existsBy('tasks', { gardenId: gardener.garden.id });

  await gardener.delete('/me');
  expect(await hasTasks()).toBe(true);

  await runEnqueuedJobs(server, purgeAccountJob);
  expect(await hasTasks()).toBe(false);
});

test("comments on the user's post during the deletion succeed or find no post", async () => {
  const [author, ...visitors] = await createMembers(server, 4);
  const comment = { postId: (await addPost(author)).id, text: 'Lovely' };
  await author.post('/comments', comment);
  async function commentUntilRefused(visitor) {
    for (;;) await visitor.post('/comments', comment);
  }
  const refusals = visitors.map((visitor) =>
    commentUntilRefused(visitor).catch((error) => error.code),
  );

  await author.delete('/me');
  await runEnqueuedJobs(server, purgeAccountJob);

  expect(await Promise.all(refusals)).toEqual(['notFound', 'notFound', 'notFound']);
});

test('a writer that locks the garden and then the user does not deadlock with it', async () => {
  const { database } = server.context;
  const member = await createMember(server);
  let deletion;

  await database.transaction(async (writer) => {
    const [{ pid }] = await writer.query(
      'SELECT pg_backend_pid() AS pid FROM gardens WHERE id = $1 FOR UPDATE',
      [member.garden.id],
    );
    deletion = member.delete('/me');
    const blockedSql = 'SELECT FROM pg_locks WHERE NOT granted AND $1 = ANY(pg_blocking_pids(pid))';
    const isBlocking = async () => (await database.query(blockedSql, [pid])).length > 0;
    await vi.waitUntil(isBlocking, { timeout: 10_000, interval: 10 });
    // Shorter than `deadlock_timeout`, after which PostgreSQL would abort either transaction.
    await writer.query(`SET LOCAL lock_timeout = '800ms'`);
    await writer.query('SELECT FROM users WHERE id = $1 FOR KEY SHARE', [member.userId]);
  });

  await expect(deletion).resolves.toBeUndefined();
});

test('a request that fails because its records were purged gets 401', async () => {
  const gardener = await server.createGardener();
  const photo = await uploadTestPhoto(gardener);
  const { predictSpecies } = server.recognizer;
  vi.spyOn(server.recognizer, 'predictSpecies').mockImplementationOnce(async () => {
    await gardener.delete('/me');
    await runEnqueuedJobs(server, purgeAccountJob);
    return predictSpecies();
  });

  await expect(gardener.post('/identify', { photoId: photo.id })).rejects.toMatchObject({
    status: 401,
  });
});
