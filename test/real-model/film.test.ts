import { expect, test } from 'vitest';
import { findText, pressButton } from '../e2e/support/actions';
import { startAppSuite } from '../e2e/support/app-suite';
import { chooseVideo, openFilmGarden } from '../e2e/support/film-actions';
import { loadRealRecognizer } from '../../ai/real-recognizer';
import { createPanningVideo } from '../support/test-videos';
import { readDevSplitPhoto } from './dev-split-photos';

const FILMED_SPECIES = [
  'Rosa',
  'Narcissus',
  'Helianthus annuus',
  'Petunia',
  'Zea mays',
  'Anthurium',
  'Passiflora',
];
const FILMED_NAMES =
  /^Photo of (Rose|Daffodil|Sunflower|Petunia|Sweet corn|Flamingo flower|Passion flower) \1 /;
const ANALYSIS_TIMEOUT_MS = 60_000;

const { server, openApp } = await startAppSuite({ recognizer: await loadRealRecognizer() });

/** Pans across the first dev-split photo of each species. Most frames show two plants. */
async function createGardenVideo() {
  const photos = await Promise.all(FILMED_SPECIES.map(readDevSplitPhoto));
  return createPanningVideo(photos, { durationSeconds: 20, width: 960, height: 540 });
}

test('acceptance check 3 with the real recognizer: confirming 3 filmed plants adds 3', async () => {
  const gardener = await server.createGardener();
  const page = await openApp(gardener);
  await openFilmGarden(page);

  await chooseVideo(page, await createGardenVideo());
  await findText(page, /^Add \d+ plants$/).waitFor({ timeout: ANALYSIS_TIMEOUT_MS });

  const rows = page.getByRole('checkbox');
  const listedNames = (await rows.allInnerTexts()).map((text) => text.split('\n')[0]);
  expect(listedNames).toEqual([...new Set(listedNames)]);

  const filmedRows = await page.getByRole('checkbox', { name: FILMED_NAMES }).all();
  expect(filmedRows.length, `listed: ${listedNames}`).toBeGreaterThanOrEqual(3);

  for (const row of await rows.all()) await row.uncheck();
  for (const row of filmedRows.slice(0, 3)) await row.check();
  await pressButton(page, 'Add 3 plants');
  await findText(page, '3 plants are now in your garden.').waitFor();

  const addedSpecies = (await gardener.get('/plants')).items.map((plant) => plant.speciesName);
  expect(addedSpecies).toHaveLength(3);
  expect(FILMED_SPECIES).toEqual(expect.arrayContaining(addedSpecies));
});
