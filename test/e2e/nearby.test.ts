import { expect, test } from 'vitest';
import { createMember } from '../support/community-fixtures';
import { createSolidJpeg } from '../support/test-images';
import {
  choosePhoto,
  fillField,
  findText,
  openTab,
  pressButton,
  selectOption,
} from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

async function openNearby(overrides) {
  const page = await openApp(await createMember(server, overrides));
  await openTab(page, 'Community');
  await selectOption(page, 'Nearby');
  return page;
}

async function sendMessage(page, text) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

test('a cutting is offered, found, discussed and marked as taken', async () => {
  const ownerPage = await openNearby({ displayName: 'Rosa' });
  await pressButton(ownerPage, 'New listing');
  await fillField(ownerPage, 'Title', 'Mint cuttings');
  await pressButton(ownerPage, 'Add photo');
  await choosePhoto(ownerPage, await createSolidJpeg());
  await ownerPage.getByRole('button', { name: 'Remove photo' }).waitFor();
  await pressButton(ownerPage, 'Publish');
  await findText(ownerPage, 'Nobody has written yet.').waitFor();

  const guestPage = await openNearby({ displayName: 'Basil', lat: 51.37 });
  await pressButton(guestPage, /Mint cuttings.*3.3\skm away/);
  await expect(guestPage.getByRole('img', { name: 'Mint cuttings' })).toBeVisible();
  await pressButton(guestPage, 'Write a message');
  await sendMessage(guestPage, 'May I have one?');

  await pressButton(ownerPage, /Basil.*May I have one/);
  await sendMessage(ownerPage, 'Come by at six');
  await expect(findText(guestPage, 'Come by at six')).toBeVisible();

  await pressButton(ownerPage, 'Mark as taken');
  await expect(findText(guestPage, 'Taken')).toBeVisible();
});
