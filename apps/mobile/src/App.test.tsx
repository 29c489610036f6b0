import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AxiosError } from 'axios';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Linking } from 'react-native';
import { App } from './App';
import { deviceServices } from './device';
import { apiClient } from './services/api-client';
import { clearQueryCache } from './offline/query-client';
import { endSession, startSession } from './services/session';

jest.mock('expo-secure-store');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: 'https://api.plotling.test' } } },
}));

configure({ asyncUtilTimeout: 10_000 });

const GARDEN_DATE = { today: '2027-06-10', utcOffsetMinutes: 120 };
const EMPTY_PAGE = { items: [], nextCursor: null };
const EMPTY_CHANGES = { items: [], changedPlantIds: null, syncToken: '1' };
const LINKED_GARDEN_ID = '5f0c1d52-7a3e-4b8a-9c11-2d6e8f4a7b90';
const MAP_PIN = { id: 'post-1', type: 'bloom', lat: 51.34, lng: 12.37, gardenId: 'garden-2' };
const PIN_PREVIEW = { ...MAP_PIN, gardenName: 'Rose yard', createdAt: '2027-06-10T08:00:00Z' };
const REPLIES = {
  '/map': { ...EMPTY_PAGE, items: [MAP_PIN], clusters: [] },
  '/map/previews': { ...EMPTY_PAGE, items: [PIN_PREVIEW] },
  [`/gardens/${LINKED_GARDEN_ID}`]: {
    access: 'locked',
    name: 'Linked garden',
    followState: 'none',
  },
  '/me': { language: 'en', gardenId: 'garden-1' },
  '/agenda': { ...GARDEN_DATE, forecast: [] },
  '/agenda/reminders': { due: [], upcoming: [] },
  '/tasks/changes': EMPTY_CHANGES,
  '/plants/changes': EMPTY_CHANGES,
  '/home': {
    ...GARDEN_DATE,
    gardenName: 'Balcony',
    score: 0,
    streakDays: 0,
    weather: null,
    plantCount: 0,
    plants: [],
    dueTaskCount: 0,
    tasks: [],
    feed: [],
    unreadActivityCount: 0,
  },
};

const sendRequest = jest.fn();

function renderApp(storedToken) {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(storedToken);
  render(<App services={deviceServices} />);
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

async function openMap(mapboxToken) {
  REPLIES['/map/config'] = { mapboxToken };
  renderApp('stored-token');
  await pressButton('Map');
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sendRequest.mockImplementation(async (config) => ({
    status: 200,
    config,
    data: REPLIES[config.url] ?? EMPTY_PAGE,
  }));
  apiClient.defaults.adapter = sendRequest;
});

afterEach(async () => {
  await clearQueryCache();
  jest.clearAllTimers();
});

test('shows the landing screen when secure storage has no token', async () => {
  renderApp(null);

  expect(await screen.findByRole('button', { name: 'Continue with e-mail' })).toBeOnTheScreen();
});

test('loads Home from the configured address with the stored token', async () => {
  renderApp('stored-token');

  await screen.findByText('No plants yet');

  expect(sendRequest).toHaveBeenCalledWith(
    expect.objectContaining({
      baseURL: 'https://api.plotling.test',
      url: '/home',
      headers: expect.objectContaining({ Authorization: 'Bearer stored-token' }),
    }),
  );
});

test('deletes the token from secure storage after a 401', async () => {
  sendRequest.mockImplementation(async (config) => {
    throw new AxiosError('Unauthorized', undefined, config, undefined, { status: 401, data: {} });
  });
  renderApp('expired-token');

  await screen.findByRole('button', { name: 'Continue with e-mail' });

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledTimes(1);
});

test('fills a date field from the native date picker', async () => {
  renderApp('stored-token');
  await pressButton('Plants');
  await pressButton('Add by name');
  fireEvent.changeText(await screen.findByLabelText('Plant name'), 'Bean');
  await pressButton(/Add “Bean”/);
  await pressButton(/Last watered/);

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 5, 6));
  await pressButton('Done');

  expect(await screen.findByText('June 6, 2027')).toBeOnTheScreen();
});

test('does not request the notification permission at launch', async () => {
  renderApp('stored-token');

  await screen.findByText('No plants yet');

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('opens the agenda when a reminder launched the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({});

  renderApp('stored-token');

  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
});

test('opens the agenda when a reminder is tapped over another screen', async () => {
  renderApp('stored-token');
  await pressButton('Notifications');
  const [handleTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  await act(async () => handleTap({}));

  expect(await screen.findByText('Nothing to do')).toBeOnTheScreen();
});

test('opens a garden link that arrived while signed out after the sign-in', async () => {
  renderApp(null);
  await screen.findByRole('button', { name: 'Continue with e-mail' });

  for (const [, handleLink] of Linking.addEventListener.mock.calls) {
    handleLink({ url: `plotling://gardens/${LINKED_GARDEN_ID}` });
  }
  await act(() =>
    startSession(deviceServices.tokenStore, { token: 'new-token', user: REPLIES['/me'] }),
  );

  expect(await screen.findByText('Linked garden')).toBeOnTheScreen();
});

test('cancels the scheduled reminders when the session ends', async () => {
  renderApp('stored-token');
  await screen.findByText('No plants yet');
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'task-a' }]);

  await act(() => endSession(deviceServices));

  await waitFor(() =>
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('task-a'),
  );
});

test('draws the pins with Mapbox', async () => {
  await openMap('pk.test');

  await screen.findByRole('button', { name: 'Whole world' });
  await waitFor(() => screen.UNSAFE_getByType(MapView));
  const layout = { width: 390, height: 844 };
  await fireEventAsync(screen.UNSAFE_getByType(MapView).children[0], 'layout', {
    nativeEvent: { layout },
  });

  expect(await screen.findByRole('button', { name: 'Bloom' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(MarkerView).at(-1).props.coordinate).toEqual([12.37, 51.34]);
});

test("gives Mapbox the server's token", async () => {
  await openMap('pk.test');

  await waitFor(() => expect(setAccessToken).toHaveBeenCalledWith('pk.test'));
});

test("turns Mapbox's telemetry off", async () => {
  await openMap('pk.test');

  await waitFor(() => expect(setTelemetryEnabled).toHaveBeenCalledWith(false));
});

test('lists the pins when the server has no Mapbox token', async () => {
  await openMap(null);

  expect(await screen.findByText('Rose yard')).toBeOnTheScreen();
  expect(setAccessToken).not.toHaveBeenCalled();
});
