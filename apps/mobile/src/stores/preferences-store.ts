import type { User } from '@plotling/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getDeviceLanguage, type AppLanguage } from '../locales';
import { activateLanguage } from '../locales/i18n';

interface UserPreferences {
  language: AppLanguage;
  /** `remindAt` of the newest reminder that was seen behind the bell. */
  remindersReadUntil: string;
  isReminderOfferDismissed: boolean;
}

interface PreferencesState extends UserPreferences {
  /** `language` was picked since the last sign-out, such as on the landing screen. */
  isLanguageChosen: boolean;
  /** Of the accounts that have signed out on this device. */
  preferencesByUserId: Record<string, UserPreferences | undefined>;
  dismissReminderOffer(): void;
  setLanguage(language: AppLanguage): void;
  markRemindersRead(remindAt: string): void;
}

function getDefaultPreferences(): UserPreferences {
  return {
    language: getDeviceLanguage(),
    remindersReadUntil: new Date(0).toISOString(),
    isReminderOfferDismissed: false,
  };
}

/** The current user's choices on this device. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set, get) => ({
      ...getDefaultPreferences(),
      isLanguageChosen: false,
      preferencesByUserId: {},
      dismissReminderOffer: () => set({ isReminderOfferDismissed: true }),
      setLanguage: (language) => set({ language, isLanguageChosen: true }),
      markRemindersRead: (remindAt) => {
        if (remindAt > get().remindersReadUntil) set({ remindersReadUntil: remindAt });
      },
    }),
    {
      name: 'plotling.preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export async function restorePreferences(): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
  await activateLanguage(usePreferencesStore.getState().language);
}

/** At sign-in. The device's first user keeps its language; a later one gets their account's. */
export function loadUserPreferences(user: Pick<User, 'id' | 'language'>): void {
  const { language, isLanguageChosen, preferencesByUserId } = usePreferencesStore.getState();
  const isFirstUser = !Object.values(preferencesByUserId).some(Boolean);
  usePreferencesStore.setState({
    ...getDefaultPreferences(),
    ...(!isFirstUser && { language: user.language }),
    ...preferencesByUserId[user.id],
    ...(isLanguageChosen && { language }),
  });
}

/** At sign-out. `userId` is undefined if the account never loaded. */
export function unloadUserPreferences(userId: string | undefined): void {
  const { language, remindersReadUntil, isReminderOfferDismissed } = usePreferencesStore.getState();
  if (userId)
    storeUserPreferences(userId, { language, remindersReadUntil, isReminderOfferDismissed });
  usePreferencesStore.setState({ ...getDefaultPreferences(), isLanguageChosen: false });
}

export function deleteUserPreferences(userId: string): void {
  storeUserPreferences(userId, undefined);
}

function storeUserPreferences(userId: string, preferences: UserPreferences | undefined): void {
  usePreferencesStore.setState(({ preferencesByUserId }) => ({
    preferencesByUserId: { ...preferencesByUserId, [userId]: preferences },
  }));
}
