import { expect, test } from 'vitest';
import { createMember, createMembers } from '../support/community-fixtures';
import { addListing, addMessage, openThread } from '../support/listing-fixtures';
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
import { findMessage, sendMessage } from './support/community-actions';

const { server, openApp } = await startAppSuite();

async function openNearby(member) {
  const page = await openApp(member);
  await openTab(page, 'Community');
  await selectOption(page, 'Nearby');
  return page;
}

test('a cutting is offered, found, discussed and marked as taken', async () => {
  const ownerPage = await openNearby(await createMember(server, { displayName: 'Rosa' }));
  await pressButton(ownerPage, 'New listing');
  await fillField(ownerPage, 'Title', 'Mint cuttings');
  await pressButton(ownerPage, 'Add photo');
  await choosePhoto(ownerPage, await createSolidJpeg());
  await ownerPage.getByRole('button', { name: 'Remove photo' }).waitFor();
  await pressButton(ownerPage, 'Publish');
  await findText(ownerPage, 'Nobody has written yet.').waitFor();

  const guestPage = await openNearby(
    await createMember(server, { displayName: 'Basil', lat: 51.37 }),
  );
  await pressButton(guestPage, /Mint cuttings.*3.3\skm away/);
  await expect(guestPage.getByRole('img', { name: 'Mint cuttings' })).toBeVisible();
  await pressButton(guestPage, 'Write a message');
  await sendMessage(guestPage, 'Message', 'May I have one?');

  await pressButton(ownerPage, /Basil.*May I have one/);
  await sendMessage(ownerPage, 'Message', 'Come by at six');
  await expect(findMessage(guestPage, 'Come by at six')).toBeVisible();

  await pressButton(ownerPage, 'Mark as taken');
  await expect(findText(guestPage, 'Taken')).toBeVisible();
});

test("a message's activity opens its thread", async () => {
  const [owner, guest] = await createMembers(server, 2);
  const listing = await addListing(owner, { title: 'Sage cuttings' });
  const thread = await openThread(guest, listing.id);
  await addMessage(guest, thread.id, 'May I have one?');
  const page = await openApp(owner);
  await pressButton(page, 'Notifications, 1 unread');

  await pressButton(page, /May I have one/);

  await expect(page.getByRole('button', { name: 'Sage cuttings' })).toBeVisible();
  await expect(findText(page, 'May I have one?')).toBeVisible();
});
