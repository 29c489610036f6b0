import { expect, test, vi } from 'vitest';
import { createSolidJpeg } from '../support/test-images';
import {
  choosePhoto,
  fillField,
  findText,
  openTab,
  pressButton,
  setOffline,
} from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();
const jpeg = await createSolidJpeg({ width: 1500, height: 2000 });

async function openScan() {
  const gardener = await server.createGardener();
  const page = await openApp(gardener);
  await pressButton(page, 'Scan');
  return { gardener, page };
}

test('acceptance check 2: a scanned plant joins the inventory and the agenda', async () => {
  const { page } = await openScan();

  await choosePhoto(page, jpeg);
  await pressButton(page, 'Add to garden');
  await findText(page, 'New plant').waitFor();
  await pressButton(page, 'Add to garden');

  await expect(page.getByRole('button', { name: 'Tomato, Thirsty' })).toBeVisible();
  await openTab(page, 'Agenda');
  await expect(page.getByRole('checkbox', { name: 'Water: Tomato' })).toBeVisible();
});

test('resizes the photo to a 1024 px long edge on the device', async () => {
  const { page } = await openScan();

  await choosePhoto(page, jpeg);

  const localPhoto = page.getByAltText('Your photo');
  await expect
    .poll(() => localPhoto.evaluate((image) => [image.naturalWidth, image.naturalHeight]), {
      timeout: 20_000,
    })
    .toEqual([768, 1024]);
});

test('"Not this" leads to the search and keeps the photo', async () => {
  const { gardener, page } = await openScan();

  await choosePhoto(page, jpeg);
  await pressButton(page, 'Not this');
  await fillField(page, 'Plant name', 'basil');
  await pressButton(page, /Ocimum basilicum/);
  await pressButton(page, 'Add to garden');
  await findText(page, /is now in your garden/).waitFor();

  const { items } = await gardener.get('/plants');
  expect(items).toMatchObject([{ speciesName: 'Ocimum basilicum', photo: { height: 1024 } }]);
});

test('labels a candidate below 0.4 as uncertain and asks for a retake', async () => {
  vi.spyOn(server.recognizer, 'predictSpecies').mockResolvedValue({
    isPlant: true,
    candidates: [{ species: 'Solanum lycopersicum', confidence: 0.39 }],
    condition: 'unknown',
  });
  const { page } = await openScan();

  await choosePhoto(page, jpeg);

  await expect(findText(page, 'Uncertain')).toBeVisible();
  await expect(findText(page, /Retake the photo closer up/)).toBeVisible();
});

test('offers no candidate for a photo that is not a plant', async () => {
  vi.spyOn(server.recognizer, 'predictSpecies').mockResolvedValue({
    isPlant: false,
    candidates: [],
    condition: 'unknown',
  });
  const { page } = await openScan();

  await choosePhoto(page, jpeg);

  await expect(findText(page, "That doesn't look like a plant")).toBeVisible();
  await expect(findText(page, 'Add to garden')).toBeHidden();
});

test('reports a failed analysis', async () => {
  vi.spyOn(server.recognizer, 'predictSpecies').mockRejectedValue(new Error('inference failed'));
  const { page } = await openScan();

  await choosePhoto(page, jpeg);

  await expect(findText(page, "Couldn't analyse, try again")).toBeVisible();
});

test('retries a failed upload with the same idempotency key', async () => {
  const { page } = await openScan();
  const sentKeys = [];
  await page.route(`${server.apiUrl}/media`, (route) => {
    sentKeys.push(route.request().headers()['idempotency-key']);
    return sentKeys.length === 1 ? route.abort() : route.continue();
  });

  await choosePhoto(page, jpeg);
  await pressButton(page, 'Try again');
  await findText(page, '86% match').waitFor();

  expect(sentKeys).toEqual([expect.any(String), sentKeys[0]]);
});

test('needs a connection, and recovers when it returns', async () => {
  const { page } = await openScan();

  await setOffline(page, true);
  await expect(findText(page, 'Needs a connection')).toBeVisible();

  await setOffline(page, false);
  await expect(findText(page, 'Take a photo')).toBeVisible();
});
