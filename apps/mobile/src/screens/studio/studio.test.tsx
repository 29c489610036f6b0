import { expect, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  findText,
  openMenuItem,
  pressButton,
  selectOption,
} from '../../../../../test/native/actions';
import { openApp, server, setOffline, setTime } from '../../../../../test/native/app-suite';
import { createPhotoAsset, phone } from '../../../../../test/native/phone';
import { addPlant } from '../../../../../test/support/garden-fixtures';

/** The photos are from this week, newest first, as the Studio lists them. */
async function createPhotographer(photoCount) {
  const gardener = await server.createGardener();
  const captureTimes = Array.from(
    { length: photoCount },
    (_, index) => `2027-06-09T${20 - index}:00:00Z`,
  );
  const plant = await addPlant(gardener);
  return { gardener, photoIds: await server.addPlantPhotos(gardener, plant.id, captureTimes) };
}

async function openStudio(gardener) {
  await openApp(gardener);
  await openMenuItem('Studio');
}

async function togglePhoto(index) {
  await fireEventAsync.press((await screen.findAllByRole('checkbox'))[index]);
}

test('sends garden and library photos in the chosen order, with the chosen mood', async () => {
  const { gardener, photoIds } = await createPhotographer(2);
  await openStudio(gardener);
  await pressButton(/^Reel/);
  phone.pickerAssets = [createPhotoAsset()];

  await togglePhoto(0);
  await togglePhoto(1);
  await pressButton('Add from library');
  await findText('Chosen: 3 of 30');
  await pressButton('Next');
  await pressButton('Move later');
  await pressButton('Move later');
  await selectOption('No music');
  await pressButton('Make video');
  await findText('In the queue');

  expect((await gardener.get('/reels')).items).toMatchObject([
    { mood: 'mute', photoIds: [photoIds[1], expect.any(String), photoIds[0]] },
  ]);
});

test('going back from the second step keeps the chosen photos', async () => {
  await openStudio((await createPhotographer(4)).gardener);
  await pressButton(/^Timelapse/);
  await togglePhoto(0);
  await pressButton('Next');

  await pressButton('Back');

  expect(await findText('Chosen: 3 of 30')).toBeOnTheScreen();
});

test("Home offers the recap on Sunday, with the week's photos preselected", async () => {
  await setTime('2027-06-13T10:00:00Z');
  await openApp((await createPhotographer(4)).gardener);

  await pressButton(/Turn this week's 4 photos into a video/);

  expect(await findText('Chosen: 4 of 30')).toBeOnTheScreen();
});

test('a deleted reel leaves the list', async () => {
  const { gardener, photoIds } = await createPhotographer(3);
  await gardener.post('/reels', { template: 'reel', photoIds });
  await openStudio(gardener);
  await pressButton(/In the queue/);

  await pressButton('Delete video');
  await pressButton('Delete');

  expect(await findText('No videos yet')).toBeOnTheScreen();
});

test('needs a connection, and recovers by itself', async () => {
  await openStudio(await server.createGardener());

  await setOffline(true);
  await findText('Needs a connection');
  await setOffline(false);

  expect(await findText('No videos yet')).toBeOnTheScreen();
});
