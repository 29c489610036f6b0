import { expect, test } from 'vitest';
import { readEmailCode } from '../../dev/server/sign-in-client';
import { MELBOURNE } from '../support/test-server';
import { fillField, findText, pressButton, selectOption } from './support/actions';
import { startAppSuite } from './support/app-suite';

const { server, openApp } = await startAppSuite();

async function submitName(page) {
  await fillField(page, 'Your name', 'Robin');
  await pressButton(page, 'Next');
}

async function submitSoilAndGarden(page) {
  await selectOption(page, 'Loam');
  await pressButton(page, 'Next');
  await fillField(page, 'Garden name', 'Allotment 12');
  await pressButton(page, 'Create my garden');
}

test('acceptance check 1: a new user signs in, onboards and sees an empty Home', async () => {
  const email = 'robin@plotling.example';
  const page = await openApp(null);

  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    pressButton(page, 'Continue with e-mail'),
  ]);
  await popup.locator('#email').fill(email);
  await popup.keyboard.press('Enter');
  await popup.locator('#code').waitFor();
  await popup.locator('#code').fill(await readEmailCode(server, email));
  await popup.keyboard.down('Enter');

  await submitName(page);
  await pressButton(page, 'Type a town');
  await fillField(page, 'Town or village', 'leipzig');
  await pressButton(page, /^Leipzig Saxony/);
  await pressButton(page, 'Next');
  await submitSoilAndGarden(page);

  await expect(findText(page, 'No plants yet')).toBeVisible();
  await expect(findText(page, '0 tasks')).toBeVisible();
});

test('creates a private garden at the precise location', async () => {
  const user = await server.signIn();
  const page = await openApp(user, {
    permissions: ['geolocation'],
    geolocation: { latitude: MELBOURNE.lat, longitude: MELBOURNE.lng },
  });

  await submitName(page);
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Next');
  await submitSoilAndGarden(page);
  await findText(page, 'No plants yet').waitFor();

  const { gardenId } = await user.get('/me');
  expect(await user.get(`/gardens/${gardenId}`)).toMatchObject({
    ...MELBOURNE,
    visibility: 'private',
  });
});

test('asks for a town when the location permission is denied', async () => {
  const page = await openApp(await server.signIn(), { permissions: [] });

  await submitName(page);
  await pressButton(page, 'Use my location');

  await expect(findText(page, /Type your town instead/)).toBeVisible();
});

test('rejects a blank name beside its field', async () => {
  const page = await openApp(await server.signIn());

  await fillField(page, 'Your name', '   ');
  await pressButton(page, 'Next');

  await expect(findText(page, 'Fill this in to continue.')).toBeVisible();
});
