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
  const page = await openApp(gardener);
  await openFilmGarden(page);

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
