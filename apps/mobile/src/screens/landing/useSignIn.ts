import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { startSession } from '../../services/session';
import { exchangeRedirect, isSignInRedirect, openSignInPage } from '../../services/sign-in';
import { usePreferencesStore } from '../../stores/preferences-store';
import type { TokenStore } from '../../types/device-services';
import { serializeCalls } from '../../utils/serialize-calls';

/** Serialized, because Android reports one redirect both as the page's result and as a link. */
const completeSignIn = serializeCalls(async (tokenStore: TokenStore, redirectUrl: string) => {
  const session = await exchangeRedirect(redirectUrl);
  if (session) await startSession(tokenStore, session);
});

export function useSignIn() {
  const { tokenStore, linkPrefixes } = useDeviceServices();
  const language = usePreferencesStore((state) => state.language);

  const { mutate, isPending } = useAppMutation({
    mutationFn: async (receivedUrl: string | null) => {
      const redirectUrl = receivedUrl ?? (await openSignInPage(language));
      if (redirectUrl) await completeSignIn(tokenStore, redirectUrl);
    },
    invalidates: [],
  });

  // On Android the page stays open when the app is ended, or is reopened by its icon.
  const link = useLinkingURL();
  useEffect(() => {
    if (link && linkPrefixes.length > 0 && isSignInRedirect(link)) mutate(link);
  }, [link, linkPrefixes, mutate]);

  return { startSignIn: () => mutate(null), isPending };
}
