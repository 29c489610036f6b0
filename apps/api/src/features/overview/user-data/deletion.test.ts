import { expect, test, vi } from 'vitest';
import { listMediaFileNames } from '../../../../../../test/account/database-snapshot';
import {
  addPost,
  createMember,
  createMembers,
} from '../../../../../../test/support/community-fixtures';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { runEnqueuedJobs } from '../../../../../../test/support/reel-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { connectSocket } from '../../../../../../test/support/test-socket';
import { deleteMediaFilesJob } from '../../account/media/media.jobs';
import { deleteAccountFilesJob } from './account.jobs';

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

  await expect(uploadTestPhoto(gardener)).rejects.toThrow();
  await runEnqueuedJobs(server, deleteMediaFilesJob);

  expect(await listMediaFileNames(server)).toEqual(expectedFileNames);
});
