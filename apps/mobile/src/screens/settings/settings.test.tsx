import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  findText,
  openMenuItem,
  openTab,
  pressButton,
  selectOption,
  setSwitch,
} from '../../../../../test/native/actions';
import { openApp, server } from '../../../../../test/native/app-suite';
import { addPlant } from '../../../../../test/support/garden-fixtures';
import { deviceServices } from '../../device';

async function openSettings() {
  const gardener = await server.createGardener();
  await addPlant(gardener, { speciesName: 'Solanum lycopersicum' });
  await openApp(gardener);
  await openMenuItem('Settings');
  return gardener;
}

function waitForRecord(client, path, expected) {
  return waitFor(async () => expect(await client.get(path)).toMatchObject(expected));
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('plant names follow the language', async () => {
  await openSettings();

  await pressButton(/^Language/);
  await selectOption('Deutsch');
  await pressButton('Zurück');

  expect(await findText('Tomate')).toBeOnTheScreen();
});

test('shows a new garden name on Home', async () => {
  await openSettings();

  await pressButton(/^Garden name/);
  await fillField('Garden name', 'Roof terrace');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Settings' });
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Roof terrace' })).toBeOnTheScreen();
});

test('saves a new visibility', async () => {
  const gardener = await openSettings();

  await pressButton(/^Visibility/);
  await selectOption('Public');

  await waitForRecord(gardener, `/gardens/${gardener.garden.id}`, { visibility: 'public' });
});

test('saves the reminder hour and the units', async () => {
  const gardener = await openSettings();

  for (const [row, option, expected] of [
    [/^Time of day/, /^6:00\sPM/, { reminderHour: 18 }],
    [/^Temperature/, 'Fahrenheit (°F)', { temperatureUnit: 'fahrenheit' }],
    [/^Measurements/, 'Imperial', { measurementSystem: 'imperial' }],
  ]) {
    await pressButton(row);
    await selectOption(option);
    await waitForRecord(gardener, '/me', expected);
  }
});

test('turns reminders off', async () => {
  const gardener = await openSettings();

  await setSwitch('Send reminders', false);

  await waitForRecord(gardener, '/me', { remindersEnabled: false });
});

test('signing out revokes the token', async () => {
  const gardener = await openSettings();

  await pressButton('Sign out');
  await findText('Cancel');
  await pressButton('Sign out');

  await waitFor(() => expect(gardener.get('/me')).rejects.toMatchObject({ status: 401 }));
});

test('a 401 signs out and clears the stored token and cache', async () => {
  const gardener = await server.createGardener({ name: 'Secret garden' });
  await openApp(gardener);
  await waitFor(async () => expect(await readStorage()).toContain('Secret garden'));
  await openTab('Plants');
  await pressButton('Add by name');

  await gardener.post('/auth/logout');
  await fillField('Plant name', 'rose');

  await findText('Continue with e-mail');
  await waitFor(async () => expect(await readStorage()).not.toContain('Secret garden'));
  expect(await deviceServices.tokenStore.readToken()).toBeNull();
});

test('onboarding rejects a blank name beside its field', async () => {
  await openApp(await server.signIn());

  await fillField('Your name', '   ');
  await pressButton('Next');

  expect(await findText('Fill this in to continue.')).toBeOnTheScreen();
});
