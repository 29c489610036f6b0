import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import { syncTimeZone } from './time-zone';
import { updateUser } from './user';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('./user', () => ({ updateUser: jest.fn() }));

async function syncInZones(...timeZones) {
  for (const timeZone of timeZones) {
    getCalendars.mockReturnValue([{ timeZone }]);
    await syncTimeZone();
  }
}

beforeEach(async () => {
  updateUser.mockClear();
  await AsyncStorage.clear();
});

test("the account follows the phone's time zone when it changes", async () => {
  await syncInZones('Europe/Berlin', 'America/New_York', 'America/New_York');

  expect(updateUser.mock.calls).toEqual([[{ timeZone: 'America/New_York' }]]);
});

test("the account's time zone stays while the phone's does", async () => {
  await syncInZones('Europe/Berlin', 'Europe/Berlin');

  expect(updateUser).not.toHaveBeenCalled();
});
