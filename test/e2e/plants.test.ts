import { expect, test } from 'vitest';
import { addPlant, listOpenWaterings } from '../support/garden-fixtures';
import { fillField, findText, openTab, pressButton, selectOption } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

async function searchByName(plantName: string) {
  const gardener = await server.createGardener();
  const page = await openApp(gardener);
  await openTab(page, 'Plants');
  await pressButton(page, 'Add by name');
  await fillField(page, 'Plant name', plantName);
  return { gardener, page };
}

async function openPlantEditor() {
  const gardener = await server.createGardener();
  await addPlant(gardener);
  const page = await openApp(gardener);
  await pressButton(page, 'Test plant, Thirsty');
  await pressButton(page, 'Edit plant');
  return { gardener, page };
}

test('adds a plant as free text, with its interval and last watering', async () => {
  const { gardener, page } = await searchByName("Gran's bean");

  await pressButton(page, /^Add “Gran's bean”/);
  await pressButton(page, 'Increase');
  await pressButton(page, /^Last watered/);
  await fillField(page, 'Last watered', '2027-06-06');
  await pressButton(page, 'Done');
  await pressButton(page, 'Add to garden');
  await findText(page, /is now in your garden/).waitFor();

  expect(await listOpenWaterings(gardener)).toMatchObject([
    { dueOn: '2027-06-14', plant: { commonName: "Gran's bean" } },
  ]);
});

test("preselects the care sheet's exposure", async () => {
  const { page } = await searchByName('Sansevieria trifasciata');

  await pressButton(page, /Dracaena trifasciata/);

  await expect(page.getByRole('radio', { name: 'Indoors', checked: true })).toBeVisible();
});

test('offers no free text for the exact name of a care sheet', async () => {
  const { page } = await searchByName('lily');

  await findText(page, 'Lilium').waitFor();

  await expect(findText(page, 'Add “lily”')).toBeHidden();
});

test('filters the inventory by zone', async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener, { commonName: 'Fern', zone: 'Bathroom' });
  await addPlant(gardener, { commonName: 'Leek', zone: 'Raised bed' });
  const page = await openApp(gardener);

  await openTab(page, 'Plants');
  await selectOption(page, 'Bathroom');

  await expect(findText(page, 'Fern')).toBeVisible();
  await expect(findText(page, 'Leek')).toBeHidden();
});

test('shows a new name after saving', async () => {
  const { page } = await openPlantEditor();

  await fillField(page, 'Nickname', 'Audrey');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Audrey' })).toBeVisible();
});

test('keeps typed text when the user cancels leaving', async () => {
  const { page } = await openPlantEditor();

  await fillField(page, 'Nickname', 'Audrey');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  expect(await page.getByRole('textbox', { name: 'Nickname' }).inputValue()).toBe('Audrey');
});

test('leaves the form when the user discards changes', async () => {
  const { page } = await openPlantEditor();

  await fillField(page, 'Nickname', 'Audrey');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(findText(page, 'I could use a drink!')).toBeVisible();
});

test('rejects an interval past the limit beside its field', async () => {
  const { page } = await openPlantEditor();

  await fillField(page, 'Water every', '121');

  await expect(findText(page, 'Enter 120 or less.')).toBeVisible();
});

test('a plant marked dead loses its watering', async () => {
  const { gardener, page } = await openPlantEditor();

  await selectOption(page, 'Dead');
  await pressButton(page, 'Save');
  await findText(page, 'Thanks for the care.').waitFor();

  expect(await listOpenWaterings(gardener)).toEqual([]);
});

test('deletes a plant after confirmation', async () => {
  const { page } = await openPlantEditor();

  await pressButton(page, 'Delete plant');
  await pressButton(page, 'Delete');

  await expect(findText(page, 'No plants yet')).toBeVisible();
});
