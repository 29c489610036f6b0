import { MS_PER_DAY } from '@plotling/contract';
import { expect, test } from 'vitest';
import { addPlant } from '../support/garden-fixtures';
import { addHolidayLink } from '../support/holiday-fixtures';
import { findText, openMenuItem, pressButton } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

async function openHolidayScreen(owner) {
  const page = await openApp(owner);
  await openMenuItem(page, 'Settings');
  await pressButton(page, 'Holiday link');
  return page;
}

async function openAsVisitor(url) {
  const page = await openApp(null);
  await page.goto(url);
  return page;
}

test('the owner sees a task that a visitor completes, without reloading', async () => {
  const owner = await server.createGardener();
  await addPlant(owner, { commonName: 'Runner bean', zone: 'Back bed' });
  const ownerPage = await openHolidayScreen(owner);
  await pressButton(ownerPage, 'Choose dates');
  await pressButton(ownerPage, 'Create link');
  const [sharedPage] = await Promise.all([
    ownerPage.context().waitForEvent('page'),
    pressButton(ownerPage, 'Share link'),
  ]);
  await sharedPage.waitForURL('**/h/*');
  const visitorPage = await openAsVisitor(sharedPage.url());

  await visitorPage.getByRole('checkbox', { name: 'Runner bean' }).click();

  await expect(findText(visitorPage, 'All done for today. Thank you!')).toBeVisible();
  await expect(findText(ownerPage, 'Water · Back bed')).toBeVisible();
});

test('a revoked link completes no task', async () => {
  const owner = await server.createGardener();
  await addPlant(owner);
  const visitorPage = await openAsVisitor((await addHolidayLink(owner)).url);
  const ownerPage = await openHolidayScreen(owner);
  await pressButton(ownerPage, 'Withdraw link');
  await pressButton(ownerPage.getByRole('dialog'), 'Withdraw link');
  await findText(ownerPage, 'Going away?').waitFor();

  await visitorPage.getByRole('checkbox').click();

  await expect(findText(visitorPage, "This link doesn't work")).toBeVisible();
  expect((await owner.get('/tasks')).items).toMatchObject([{ state: 'pending' }]);
});

test('an expired link shows no round', async () => {
  const link = await addHolidayLink(await server.createGardener());
  server.clock.advanceBy(7 * MS_PER_DAY);

  const visitorPage = await openAsVisitor(link.url);

  await expect(findText(visitorPage, "This link doesn't work")).toBeVisible();
});
