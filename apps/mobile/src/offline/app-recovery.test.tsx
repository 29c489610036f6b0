import { describe, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import {
  fillField,
  findText,
  openMenuItem,
  openTab,
  pressButton,
  pressRole,
  selectOption,
  waitForNoText,
} from '../../../../test/native/actions';
import { closeApp, network, openApp, server, setOffline } from '../../../../test/native/app-suite';
import releasedCache from '../../../../test/native/query-cache-0.2.0.json';
import { addPlant, listOpenWaterings } from '../../../../test/support/garden-fixtures';
import {
  loadUserPreferences,
  unloadUserPreferences,
  usePreferencesStore,
} from '../stores/preferences-store';

function replaceInReply(pattern, searchText, replacement) {
  return network.stub(pattern, async (_request, forward) => {
    const reply = await forward();
    return { ...reply, data: reply.data.replaceAll(searchText, replacement) };
  });
}

test('a kept draft that is edited after a lost reply and a restart gives one comment', async () => {
  const gardener = await server.createGardener();
  await gardener.put('/me/community-rules');
  const post = await gardener.post('/posts', { kind: 'story', text: 'First frond' });
  network.dropNextReply('POST /comments');
  await openApp(gardener);
  await pressButton(/First frond/);
  await fillField('Write a comment', 'Lovely');
  await pressButton('Send');
  await findText(/Couldn't reach Plotling/);
  await closeApp();

  await openApp(gardener);
  await pressButton(/First frond/);
  await fillField('Write a comment', 'Lovely fern');
  await pressButton('Send');

  await waitFor(async () => {
    const { items } = await gardener.get(`/comments?postId=${post.id}`);
    expect(items).toMatchObject([{ text: 'Lovely fern' }]);
  });
});

test('a new plant that is edited after a lost reply is stored and scored once', async () => {
  const gardener = await server.createGardener();
  network.dropNextReply('POST /plants');
  await openApp(gardener);
  await openTab('Plants');
  await pressButton('Add by name');
  await fillField('Plant name', 'Zzyzx');
  await pressButton(/^Add “Zzyzx”/);
  await pressButton('Add to garden');
  await waitFor(async () => expect((await gardener.get('/plants')).items).toHaveLength(1));

  await selectOption('Indoors');
  await pressButton('Add to garden');

  await findText(/is now in your garden/);
  expect((await gardener.get('/plants')).items).toMatchObject([{ exposure: 'indoor' }]);
  expect(await listOpenWaterings(gardener)).toHaveLength(1);
  expect((await gardener.get('/me')).score).toBe(10);
});

test('a new post that is edited after a lost reply keeps its comment', async () => {
  const gardener = await server.createGardener();
  await gardener.put('/me/community-rules');
  const listPosts = async () => (await gardener.get(`/posts?gardenId=${gardener.garden.id}`)).items;
  network.dropNextReply('POST /posts');
  await openApp(gardener);
  await openTab('Community');
  await pressButton('New post');
  await fillField('Text', 'Tulips');
  await pressButton('Publish');
  await waitFor(async () => expect(await listPosts()).toHaveLength(1));
  await gardener.post('/comments', { postId: (await listPosts())[0].id, text: 'Lovely' });

  await fillField('Text', 'Red tulips');
  await pressButton('Publish');

  await waitForNoText('Publish');
  expect(await listPosts()).toMatchObject([{ text: 'Red tulips', commentCount: 1 }]);
});

test('signing out offline warns about a tick, and revokes the session on reconnection', async () => {
  const gardener = await server.createGardener();
  await addPlant(gardener);
  await openApp(gardener);
  await findText('Test plant');
  await setOffline(true);
  await pressRole('checkbox', /Test plant/);
  await openMenuItem('Settings');

  await pressButton('Sign out');
  await findText(/haven't been sent yet/);
  await pressButton('Sign out');
  await findText('Continue with e-mail');
  await waitFor(() => expect(network.listRequests('POST /auth/logout')).toHaveLength(1));
  await setOffline(false);

  await waitFor(() => expect(gardener.get('/me')).rejects.toMatchObject({ status: 401 }));
});

test("shows release 0.2.0's stored agenda and plants without a connection", async () => {
  await AsyncStorage.multiSet([
    [
      'plotling.queries/index',
      JSON.stringify({ revision: 1, chunkKeys: ['plotling.queries/1/0'] }),
    ],
    ['plotling.queries/1/0', JSON.stringify(releasedCache)],
  ]);
  network.isOffline = true;
  await openApp({ token: 'stored-token' });

  await openTab('Agenda');
  await findText('Mend the gate');
  await openTab('Plants');
  await pressButton(/^Basil/);
  await pressButton('Edit plant');

  expect(await findText('Save')).toBeOnTheScreen();
});

describe('a newer server', () => {
  test('that refuses this version makes the app ask for an update', async () => {
    network.stub(/./, () => ({ status: 426, data: { code: 'appOutdated', message: 'too old' } }));

    await openApp(await server.createGardener());

    expect(await findText('Time to update')).toBeOnTheScreen();
  });

  test('with an unknown task type shows no raw key', async () => {
    const gardener = await server.createGardener();
    await addPlant(gardener);
    replaceInReply(/^GET \/(home|tasks)/, /"(water|interval)"/g, '"mist"');

    await openApp(gardener);

    expect(await findText(/Update the app to see this/)).toBeOnTheScreen();
  });

  test('whose reply breaks a screen leaves a retry that recovers', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const removeStub = replaceInReply('GET /home', '"gardenName":', '"gardenName":{},"name":');
    await openApp(await server.createGardener());
    await findText("This didn't load");
    removeStub();

    await pressButton('Try again');

    expect(await findText('No plants yet')).toBeOnTheScreen();
    logError.mockRestore();
  });
});

describe('preferences', () => {
  function signOutFirstUser() {
    const { setLanguage, dismissReminderOffer, markRemindersRead } = usePreferencesStore.getState();
    setLanguage('de');
    dismissReminderOffer();
    markRemindersRead('2027-06-10T06:00:00.000Z');
    unloadUserPreferences('first');
  }

  test.each([
    [
      'second',
      {
        language: 'fr',
        isReminderOfferDismissed: false,
        remindersReadUntil: '1970-01-01T00:00:00.000Z',
      },
    ],
    [
      'first',
      {
        language: 'de',
        isReminderOfferDismissed: true,
        remindersReadUntil: '2027-06-10T06:00:00.000Z',
      },
    ],
  ])('the %s user of a phone gets their own at sign-in', (id, expectedPreferences) => {
    signOutFirstUser();

    loadUserPreferences({ id, language: 'fr' });

    expect(usePreferencesStore.getState()).toMatchObject(expectedPreferences);
  });

  test("a language picked on the landing screen overrides the account's", () => {
    signOutFirstUser();
    usePreferencesStore.getState().setLanguage('pl');

    loadUserPreferences({ id: 'second', language: 'fr' });

    expect(usePreferencesStore.getState().language).toBe('pl');
  });
});
