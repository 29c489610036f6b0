import { describe, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import {
  fillField,
  findText,
  openMenuItem,
  pressAndroidBack,
  pressButton,
} from '../../../test/native/actions';
import { closeApp, network, openApp, server } from '../../../test/native/app-suite';
import { listContactedHosts } from '../../../test/native/contacted-hosts';
import {
  createPhotoAsset,
  createVideoAsset,
  emitAppState,
  emitLink,
  phone,
} from '../../../test/native/phone';
import {
  openSignInTab,
  signInThroughBrowser,
  submitSignInForms,
} from '../../../test/native/sign-in';
import { resetStores } from '../../../test/native/stores';
import { addPlant } from '../../../test/support/garden-fixtures';

async function openAppWithPlant() {
  const gardener = await server.createGardener();
  const plant = await addPlant(gardener);
  await openApp(gardener);
  return { gardener, plant };
}

async function endProcess() {
  await closeApp();
  // Releases expo-web-browser's lock, which a new process would not have.
  emitAppState('active');
  resetStores();
}

test('contacts no host but the server', async () => {
  expect(await listContactedHosts()).toEqual([new URL(server.apiUrl).host]);
});

test('schedules reminders on a channel that exists', async () => {
  phone.permissions.notifications = 'granted';

  await openAppWithPlant();
  await waitFor(() => expect(phone.scheduledNotifications.size).toBeGreaterThan(0));

  const [{ trigger }] = phone.scheduledNotifications.values();
  expect([...phone.notificationChannelIds]).toEqual([trigger.channelId]);
});

test('fills a date field from a system dialog that opens once', async () => {
  const { open: openDialog } = NativeModules.RNCDatePicker;
  let closeDialog;
  openDialog.mockReturnValue(new Promise((resolve) => (closeDialog = resolve)));
  await openAppWithPlant();
  await pressButton(/^Test plant, /);
  await pressButton('Edit plant');
  await pressButton(/^Last watered/);
  // Renders the form again.
  await fillField(/^Zone/, 'Patio');

  closeDialog({ action: 'dateSetAction', timestamp: new Date(2027, 5, 6).getTime(), utcOffset: 0 });

  expect(await findText('June 6, 2027')).toBeOnTheScreen();
  expect(openDialog).toHaveBeenCalledTimes(1);
});

describe('sign-in', () => {
  test('exchanges the code of a redirect once', async () => {
    await openApp(null);

    await signInThroughBrowser(await server.createGardener());
    await findText('No plants yet');

    expect(network.listRequests('POST /auth/session')).toHaveLength(1);
  });

  test('completes when the redirect starts a new process', async () => {
    await openApp(null);
    const tab = await openSignInTab();
    await endProcess();

    emitLink(await submitSignInForms(tab, (await server.createGardener()).email));
    await openApp(null);

    expect(await findText('No plants yet')).toBeOnTheScreen();
  });

  test("completes in the first tab after a return by the app's icon", async () => {
    await openApp(null);
    const tab = await openSignInTab();
    emitAppState('active');

    tab.redirect(await submitSignInForms(tab, (await server.createGardener()).email));

    expect(await findText('No plants yet')).toBeOnTheScreen();
  });

  test("reopens the same request after a return by the app's icon", async () => {
    await openApp(null);
    const firstTab = await openSignInTab();
    emitAppState('active');

    const secondTab = await openSignInTab();
    emitAppState('active');

    expect(secondTab.url).toBe(firstTab.url);
  });

  test('does not exchange a redirect with another state', async () => {
    await openApp(null);
    const tab = await openSignInTab();

    tab.redirect('plotling://signed-in?code=foreign&state=foreign');
    tab.redirect(await submitSignInForms(tab, (await server.createGardener()).email));
    await findText('No plants yet');

    expect(network.listRequests('POST /auth/session')).toHaveLength(1);
  });
});

describe('a process that ends behind the camera', () => {
  async function restartBehindCamera(gardener, pendingAssets) {
    phone.isPickerBlocked = true;
    // `pressButton` would wait for the picker's result.
    const button = await screen.findByRole('button', { name: 'Take a photo' });
    await act(async () => void fireEvent.press(button));
    await endProcess();
    phone.pendingPickerAssets = pendingAssets;
    await openApp(gardener);
  }

  test('continues the scan', async () => {
    const { gardener } = await openAppWithPlant();
    await pressButton('Scan');

    await restartBehindCamera(gardener, [createPhotoAsset()]);

    expect(await findText('Add to garden')).toBeOnTheScreen();
  });

  test('adds the photo to the plant whose page was open', async () => {
    const { gardener, plant } = await openAppWithPlant();
    await pressButton(/^Test plant, /);
    await pressButton('Add photo');

    await restartBehindCamera(gardener, [createPhotoAsset()]);
    await findText('Photo added.');

    expect((await gardener.get(`/plants/${plant.id}/photos`)).items).toHaveLength(1);
  });

  test('starts at Home when no photo was taken', async () => {
    const { gardener } = await openAppWithPlant();
    await pressButton('Scan');

    await restartBehindCamera(gardener, null);

    expect(await findText('Film garden')).toBeOnTheScreen();
  });
});

describe('the back button', () => {
  test('returns to the previous onboarding step with its input', async () => {
    await openApp(await server.signIn());
    await fillField('Your name', 'Robin');
    await pressButton('Next');
    await findText('Where is your garden?');

    await pressAndroidBack();

    expect(await screen.findByDisplayValue('Robin')).toBeOnTheScreen();
  });

  test('returns through the symptom questions and the photo to the plant list', async () => {
    const prediction = {
      outcome: 'uncertain',
      problems: [],
      healthyConfidence: 0.1,
      likelihoodRatios: {},
      affectedFraction: 0,
    };
    await server.setRecognizerResult('predictProblem', prediction);
    phone.pickerAssets = [createPhotoAsset()];
    await openAppWithPlant();
    await pressButton('Diagnose');
    await findText('Which plant looks unwell?');
    await pressButton(/^Test plant/);
    await pressButton('Take a photo');
    await pressButton('Describe symptoms');
    await pressButton(/^Spots or patches on leaves/);

    for (const title of [
      'What stands out most?',
      'Likeliest causes',
      "Show us what's wrong",
      'Which plant looks unwell?',
    ]) {
      await pressAndroidBack();
      expect(await findText(title)).toBeOnTheScreen();
    }
  });

  test("asks before it discards a film's checklist", async () => {
    phone.pickerAssets = [createVideoAsset(2)];
    await openApp(await server.createGardener());
    await pressButton('Film garden');
    await pressButton('Record a video');
    await findText('Add 1 plant');

    await pressAndroidBack();

    expect(await findText('Discard changes?')).toBeOnTheScreen();
  });

  test("returns from a reel's order to its chosen photos", async () => {
    phone.pickerAssets = [createPhotoAsset(), createPhotoAsset(), createPhotoAsset()];
    await openApp(await server.createGardener());
    await openMenuItem('Studio');
    await pressButton(/^Reel/);
    await pressButton('Add from library');
    await findText('Chosen: 3 of 30');
    await pressButton('Next');
    await findText('Put them in order');

    await pressAndroidBack();

    expect(await findText('Chosen: 3 of 30')).toBeOnTheScreen();
  });
});
