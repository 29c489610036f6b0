import { describe, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { File } from 'expo-file-system';
import {
  findText,
  openMenuItem,
  openTab,
  pressButton,
  pressRole,
} from '../../../test/native/actions';
import { closeApp, openApp, server, setOffline } from '../../../test/native/app-suite';
import { listContactedHosts } from '../../../test/native/contacted-hosts';
import { emitNotificationTap, runBackgroundTask } from '../../../test/native/modules/notifications';
import { emitLink, phone } from '../../../test/native/phone';
import { signInThroughBrowser } from '../../../test/native/sign-in';
import { addPlant } from '../../../test/support/garden-fixtures';
import { deviceServices } from './device';
import { registerBackgroundRefresh } from './device/background-task';

const NEXT_DIGEST_ID = 'digest-2027-06-11';

async function createPlantOwner() {
  const gardener = await server.createGardener();
  await addPlant(gardener);
  return gardener;
}

test('contacts no host but the server', async () => {
  expect(await listContactedHosts()).toEqual([new URL(server.apiUrl).host]);
});

test('sends a tick that was made in airplane mode before a restart', async () => {
  const gardener = await createPlantOwner();
  await openApp(gardener);
  await findText('Test plant');
  await setOffline(true);
  await pressRole('checkbox', /Test plant/);
  await closeApp();

  await openApp(gardener);
  await setOffline(false);

  await waitFor(async () => expect((await gardener.get('/me')).score).toBe(15));
});

describe('session', () => {
  test('a 401 deletes the token from the keychain', async () => {
    await openApp({ token: 'expired-token' });

    await findText('Continue with e-mail');

    expect(phone.keychain.size).toBe(0);
  });

  test('signing out clears the token, reminders, stored garden and exported file', async () => {
    const readStorage = async () =>
      JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    const listTraces = async () => [
      phone.keychain.size > 0,
      phone.scheduledNotifications.size > 0,
      (await readStorage()).includes('Test plant'),
      new File(phone.sharedItems[0].uri).exists,
    ];
    phone.permissions.notifications = 'granted';
    await openApp(await createPlantOwner());
    await openMenuItem('Settings');
    await pressButton('Export my data');
    await waitFor(async () => expect(await listTraces()).not.toContain(false));

    await pressButton('Sign out');
    await pressButton('Sign out');

    await waitFor(async () => expect(await listTraces()).not.toContain(true));
  });
});

describe('a garden link', () => {
  async function createGardenLink() {
    const { garden } = await server.createGardener({ name: 'Rose yard', visibility: 'public' });
    return `plotling://gardens/${garden.id}`;
  }

  test('opens over the running app', async () => {
    await openApp(await server.createGardener());
    await findText('No plants yet');

    emitLink(await createGardenLink());

    expect(await findText('Rose yard')).toBeOnTheScreen();
  });

  test('that launches the app while signed out opens after the sign-in', async () => {
    emitLink(await createGardenLink());
    await openApp(null);

    await signInThroughBrowser(await server.createGardener());

    expect(await findText('Follow')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('are requested only from the offer, and then scheduled', async () => {
    await openApp(await createPlantOwner());
    await openTab('Agenda');
    await findText('Remind me');
    expect(phone.permissions).toEqual({});

    await pressButton('Remind me');

    await waitFor(() => expect(phone.scheduledNotifications.has(NEXT_DIGEST_ID)).toBe(true));
  });

  test('that are refused leave reminders under the bell only', async () => {
    phone.promptAnswer = 'denied';
    await openApp(await createPlantOwner());
    await openTab('Agenda');

    await pressButton('Remind me');
    await openTab('Home');
    await pressButton(/^Notifications/);

    expect(await findText('Time to look at your agenda')).toBeOnTheScreen();
    expect(phone.scheduledNotifications.size).toBe(0);
  });

  test('open the agenda when a tap launches the app', async () => {
    emitNotificationTap();

    await openApp(await server.createGardener());

    expect(await findText('Nothing to do')).toBeOnTheScreen();
  });

  test('open the agenda when tapped over another screen', async () => {
    await openApp(await server.createGardener());
    await pressButton('Notifications');

    emitNotificationTap();

    expect(await findText('Nothing to do')).toBeOnTheScreen();
  });

  test('are refreshed by the background task without a mounted app', async () => {
    phone.permissions.notifications = 'granted';
    registerBackgroundRefresh({ ...deviceServices, apiUrl: server.apiUrl });
    await deviceServices.tokenStore.writeToken((await createPlantOwner()).token);

    expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
    expect(phone.scheduledNotifications.has(NEXT_DIGEST_ID)).toBe(true);
  });
});
