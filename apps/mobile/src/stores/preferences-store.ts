import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getDeviceLanguage, type AppLanguage } from '../locales';
import { activateLanguage } from '../locales/i18n';

interface PreferencesState {
  language: AppLanguage;
  /** `remindAt` of the newest reminder that was seen behind the bell. */
  remindersReadUntil: string;
  isReminderOfferDismissed: boolean;
  dismissReminderOffer(): void;
  setLanguage(language: AppLanguage): void;
  markRemindersRead(remindAt: string): void;
}

/** Choices that belong to this device and outlast a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set, get) => ({
      language: getDeviceLanguage(),
      remindersReadUntil: new Date(0).toISOString(),
      isReminderOfferDismissed: false,
      dismissReminderOffer: () => set({ isReminderOfferDismissed: true }),
      setLanguage: (language) => set({ language }),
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
