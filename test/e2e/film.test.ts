import { expect, test, vi } from 'vitest';
import { addPlant } from '../support/garden-fixtures';
import { createSolidJpeg } from '../support/test-images';
import { createPanningVideo } from '../support/test-videos';
import { fillField, findText, pressButton } from './support/actions';
import { startAppSuite } from './support/app-suite';
import { chooseVideo, openFilmGarden } from './support/film-actions';

const WHOLE_FRAME = { left: 0, top: 0, width: 1, height: 1 };

const { server, openApp } = await startAppSuite();
const photos = await Promise.all(['green', 'red'].map((color) => createSolidJpeg({ color })));
const threeFrameVideo = await createPanningVideo(photos, { durationSeconds: 6 });

async function openFilm(gardener) {
  const page = await openApp(gardener ?? (await server.createGardener()));
  await openFilmGarden(page);
  return page;
}

/** Answers the frames in turn; later frames show no plant. */
function scriptFrames(speciesByFrame) {
  const detectSpecies = vi.spyOn(server.recognizer, 'detectSpecies').mockResolvedValue([]);
  for (const names of speciesByFrame) {
    detectSpecies.mockResolvedValueOnce(
      names.map((species) => ({ species, confidence: 0.8, region: WHOLE_FRAME })),
    );
  }
  return detectSpecies;
}

test('acceptance check 3: a 20 s video gives a checklist, and confirming 3 adds 3', async () => {
  const tomato = 'Solanum lycopersicum';
  const detectSpecies = scriptFrames([
    ['Rosa'],
    ['Rosa', tomato],
    [tomato],
    [tomato, 'Tulipa'],
    ['Dahlia', 'Lilium'],
    ['Dahlia'],
  ]);
  const gardener = await server.createGardener();
  await addPlant(gardener, { speciesName: 'Rosa' });
  const page = await openFilm(gardener);

  await chooseVideo(page, await createPanningVideo(photos, { durationSeconds: 20 }));
  await findText(page, 'Add 4 plants').waitFor();
  expect(detectSpecies).toHaveBeenCalledTimes(10);
  expect(await page.getByRole('checkbox').count()).toBe(5);

  await page.getByRole('checkbox', { name: /Lily/ }).click();
  await fillField(page, 'Zone (optional)', 'Front bed');
  await pressButton(page, 'Add 3 plants');
  await findText(page, '3 plants are now in your garden.').waitFor();

  const { items } = await gardener.get('/plants');
  const filmedPlants = items.filter((plant) => plant.zone === 'Front bed' && plant.photo);
  expect(items).toHaveLength(4);
  expect(filmedPlants.map((plant) => plant.speciesName).sort()).toEqual([
    'Dahlia',
    tomato,
    'Tulipa',
  ]);
});

test('a failed frame keeps the others, and a retry sends only that frame', async () => {
  const detectSpecies = scriptFrames([['Rosa']]).mockRejectedValueOnce(new Error('worker exited'));
  const page = await openFilm();

  await chooseVideo(page, threeFrameVideo);
  await expect(findText(page, "Couldn't analyse, try again")).toBeVisible();
  await pressButton(page, 'Try again');

  await expect(findText(page, 'Add 1 plant')).toBeVisible();
  expect(detectSpecies).toHaveBeenCalledTimes(4);
});

test('cancelling keeps the plants that have arrived', async () => {
  const page = await openFilm();
  let requestCount = 0;
  await page.route(`${server.apiUrl}/identify/frame`, async (route) => {
    requestCount += 1;
    if (requestCount === 1) await route.continue();
  });

  await chooseVideo(page, threeFrameVideo);
  await findText(page, 'Frames checked: 1 of 3').waitFor();
  await pressButton(page, 'Cancel');

  await expect(findText(page, 'Add 1 plant')).toBeVisible();
});

test.each([
  ['too long', await createPanningVideo(photos, { durationSeconds: 62 }), /longer than a minute/],
  ['unreadable', Buffer.from('not a video'), /That video couldn't be opened/],
  ['without plants', threeFrameVideo, /No plants found/],
])('a video that is %s gets a message that says so', async (_name, video, expectedMessage) => {
  scriptFrames([]);
  const page = await openFilm();

  await chooseVideo(page, video, 'Choose a video');

  await expect(findText(page, expectedMessage)).toBeVisible();
});
