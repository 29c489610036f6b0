import { useEffect } from 'react';
import { usePreferencesStore } from '../stores/preferences-store';
import { useUpdateUser, useUser } from './queries/user';
import { useIsOnline } from './useIsOnline';

/**
 * Saves the app's language on the account, since the server names plants in that language. A
 * switch made offline is saved when the connection returns.
 */
export function useLanguageSync(): void {
  const language = usePreferencesStore((state) => state.language);
  const savedLanguage = useUser().data?.language;
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser();

  useEffect(() => {
    if (isOnline && savedLanguage && savedLanguage !== language) updateUser({ language });
  }, [isOnline, language, savedLanguage, updateUser]);
}
