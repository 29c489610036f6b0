import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { getDeviceLanguage, type AppLanguage } from '../locales';

interface PreferencesState {
  language: AppLanguage;
  setLanguage(language: AppLanguage): void;
}

/** Choices that belong to this device and outlast a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      language: getDeviceLanguage(),
      setLanguage: (language) => set({ language }),
    }),
    {
      name: 'plotling.preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
