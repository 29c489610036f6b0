import { useEffect, useRef } from 'react';
import { usePreferencesStore } from '../stores/preferences-store';
import { useUpdateUser, useUser } from './queries/user';
import { useIsOnline } from './useIsOnline';

/**
 * Saves the app's language on the account, for e-mails and web pages, and so refetches translated
 * data. It does this at launch and after a switch only, because another phone may save another.
 */
export function useLanguageSync(): void {
  const language = usePreferencesStore((state) => state.language);
  const savedLanguage = useUser().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser();
  const syncedLanguageRef = useRef<string>(undefined);

  useEffect(() => {
    syncedLanguageRef.current = savedLanguage && (syncedLanguageRef.current ?? savedLanguage);
    if (!isOnline || !savedLanguage || syncedLanguageRef.current === language) return;
    syncedLanguageRef.current = language;
    updateUser({ language }, { onError: () => (syncedLanguageRef.current = undefined) });
  }, [isOnline, language, savedLanguage, updateUser]);
}
