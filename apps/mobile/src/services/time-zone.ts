import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars } from 'expo-localization';
import { updateUser } from './user';

const STORAGE_KEY = 'plotling.deviceTimeZone';

/**
 * Moves the account to the phone's time zone when that has changed, so that reminders and the
 * streak follow a traveller. Until then, a zone chosen in Settings stays. True if it was moved.
 */
export async function syncTimeZone(): Promise<boolean> {
  const [{ timeZone }] = getCalendars();
  const previousTimeZone = await AsyncStorage.getItem(STORAGE_KEY);
  if (!timeZone || timeZone === previousTimeZone) return false;

  if (previousTimeZone) await updateUser({ timeZone });
  await AsyncStorage.setItem(STORAGE_KEY, timeZone);
  return previousTimeZone !== null;
}
