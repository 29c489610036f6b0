import * as Linking from 'expo-linking';
import { useEffect, useMemo, useRef } from 'react';
import { useDeviceServices } from '../hooks/useDeviceServices';
import { isSignInRedirect } from '../services/sign-in';

/**
 * React Navigation's `linking` option. Every linked screen needs a garden, so a link that arrives
 * before sign-in or onboarding has finished becomes the initial URL of the garden's navigator.
 */
export function useLinkingOptions(hasGarden: boolean) {
  const { linkPrefixes } = useDeviceServices();
  // React Native's `getInitialURL` misses a link that makes Android restore an ended activity.
  const deferredUrlRef = useRef(Linking.getLinkingURL());

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // Otherwise a recreated activity opens the same link again.
      if (hasGarden) Linking.clearInitialURL();
      else if (!isSignInRedirect(url)) deferredUrlRef.current = url;
    });
    return () => subscription.remove();
  }, [hasGarden]);

  return useMemo(
    () => ({
      enabled: hasGarden && linkPrefixes.length > 0,
      prefixes: linkPrefixes,
      config: { initialRouteName: 'Dock' as const },
      getInitialURL() {
        const deferredUrl = deferredUrlRef.current;
        deferredUrlRef.current = null;
        Linking.clearInitialURL();
        return deferredUrl;
      },
    }),
    [hasGarden, linkPrefixes],
  );
}
