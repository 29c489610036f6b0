import { expect, test, vi } from 'vitest';
import { downloadExport } from '../../../../../../test/account/export-archive';
import { MIXED_TEXT } from '../../../../../../test/support/community-fixtures';
import { uploadTestPhoto } from '../../../../../../test/support/diagnosis-fixtures';
import { addPlant } from '../../../../../../test/support/garden-fixtures';
import { startSuiteServer } from '../../../../../../test/support/suite-server';
import { getPhotoKey } from '../../account/media/photo-files';

const server = await startSuiteServer();
const { database, adapters } = server.context;

test("a photo's record has a link and the name of an entry with the same content", async () => {
  const gardener = await server.createGardener();
  await uploadTestPhoto(gardener);

  const { files, recordsByTable } = await downloadExport(server, gardener);

  const [{ file, url }] = recordsByTable.photos;
  expect(files[file]).toEqual(new Uint8Array(await (await fetch(url)).arrayBuffer()));
});

test("the user's text is exported unchanged", async () => {
  const gardener = await server.createGardener({ name: MIXED_TEXT });

  const { recordsByTable } = await downloadExport(server, gardener);

  expect(recordsByTable.gardens).toMatchObject([{ name: MIXED_TEXT }]);
});

test("entry names contain none of the user's text", async () => {
  const text = '../../escape';
  const gardener = await server.createGardener({ name: text, displayName: text });
  await addPlant(gardener, { speciesName: text, photoId: (await uploadTestPhoto(gardener)).id });

  const { files } = await downloadExport(server, gardener);

  expect(Object.keys(files).join()).not.toMatch(/escape|\.\./);
});

test('a table larger than one batch is exported without gaps or repeats', async () => {
  const user = await server.signIn();
  await database.query(
    `INSERT INTO score_days ("userId", date, points, "isActive")
     SELECT $1, '2020-01-01'::date + day, 5, true FROM generate_series(1, 1001) day`,
    [user.userId],
  );

  const { recordsByTable } = await downloadExport(server, user);

  expect(recordsByTable.score_days).toEqual(
    await database.query('SELECT * FROM score_days WHERE "userId" = $1 ORDER BY date', [
      user.userId,
    ]),
  );
});

test('a missing file leaves the rest of the export intact', async () => {
  const gardener = await server.createGardener();
  const lostPhoto = await uploadTestPhoto(gardener);
  const photo = await uploadTestPhoto(gardener);
  await adapters.mediaStore.deleteFile(getPhotoKey(lostPhoto.id, 'full'));

  const { files } = await downloadExport(server, gardener);

  const photoNames = Object.keys(files).filter((name) => name.startsWith('photos/'));
  expect(photoNames).toEqual([`photos/${photo.id}-full.jpg`]);
});

test('deleting the account aborts the download', async () => {
  const gardener = await server.createGardener();
  await uploadTestPhoto(gardener);
  vi.spyOn(adapters.mediaStore, 'openFile').mockImplementationOnce(async () => {
    await gardener.delete('/me');
    return null;
  });

  await expect(downloadExport(server, gardener)).rejects.toThrow('terminated');
});

test('a media store outage aborts the download', async () => {
  const gardener = await server.createGardener();
  await uploadTestPhoto(gardener);
  vi.spyOn(adapters.mediaStore, 'openFile').mockRejectedValue(new Error('store is down'));

  await expect(downloadExport(server, gardener)).rejects.toThrow('terminated');
});
