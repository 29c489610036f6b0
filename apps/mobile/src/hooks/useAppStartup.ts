import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../constants/font-assets';
import { activateLanguage } from '../locales/i18n';
import { subscribeToDeviceState } from '../offline/query-client';
import { restoreSession } from '../services/session';
import { restoreCompletionQueue } from '../offline/completion-queue-store';
import { restorePendingMedia } from '../stores/pending-media-store';
import { restorePreferences, usePreferencesStore } from '../stores/preferences-store';
import type { DeviceServices } from '../types/device-services';

/** Loads what the first screen needs, and returns true once it can render. */
export function useAppStartup(services: DeviceServices): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    subscribeToDeviceState();

    // A failed step leaves its default (system font, signed out) instead of a stuck splash screen.
    const steps = [
      loadFonts(FONT_ASSETS),
      restorePreferences(),
      restoreCompletionQueue(),
      restorePendingMedia(),
      restoreSession(services),
    ];
    void Promise.all(steps.map((step) => step.catch(console.error))).then(() => setIsReady(true));

    return usePreferencesStore.subscribe(({ language }, previous) => {
      if (language !== previous.language) void activateLanguage(language);
    });
  }, [services]);

  return isReady;
}
