import { expect, test, vi } from 'vitest';
import { createSignInFlow } from '../../dev/server/sign-in-client';
import { MELBOURNE } from '../support/test-server';
import { fillField, findText, pressButton } from './support/actions';
import { startAppSuite } from './support/app-suite';
import { signInThroughPopup, submitName, submitSoilAndGarden } from './support/onboarding-actions';

const { server, openApp } = await startAppSuite();

test('acceptance check 1: a new user signs in, onboards and sees an empty Home', async () => {
  const email = 'robin@plotling.example';
  const page = await openApp(null);

  await signInThroughPopup(page, server, email);

  await submitName(page);
  await pressButton(page, 'Type a town');
  await fillField(page, 'Town or village', 'leipzig');
  await pressButton(page, /^Leipzig Saxony/);
  await pressButton(page, 'Next');
  await submitSoilAndGarden(page);

  await expect(findText(page, 'No plants yet')).toBeVisible();
  await expect(findText(page, '0 tasks')).toBeVisible();
});

test('a double tap on the sign-in page submits the code once', async () => {
  const page = await openApp(null);
  await page.goto(createSignInFlow(server).pageUrl);
  await page.locator('#email').fill('double-tap@plotling.example');
  await page.keyboard.press('Enter');
  await page.locator('#code').fill('123456');
  // A 204 keeps the page open, as a slow reply does.
  const handleSubmission = vi.fn((route) => route.fulfill({ status: 204 }));
  await page.route(/\/auth\/verify/, handleSubmission);

  await page.locator('form:has(#code) button').dblclick({ delay: 200 });
  await page.waitForTimeout(200);

  await expect.poll(() => handleSubmission.mock.calls.length).toBe(1);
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
