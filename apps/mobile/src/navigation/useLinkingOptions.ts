import { OAUTH_REDIRECT_PATH } from '@plotling/contract';
import { useEffect, useMemo, useRef } from 'react';
import { Linking } from 'react-native';
import { useDeviceServices } from '../hooks/useDeviceServices';

/**
 * React Navigation's `linking` option. Every linked screen needs a garden, so a link that arrives
 * before sign-in or onboarding has finished becomes the initial URL of the garden's navigator.
 */
export function useLinkingOptions(hasGarden: boolean) {
  const { linkPrefixes } = useDeviceServices();
  /** Undefined stands for the link that launched the app, and null for a link that was opened. */
  const deferredUrlRef = useRef<string | null>(undefined);

  useEffect(() => {
    if (hasGarden) return;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (!url.includes(`/${OAUTH_REDIRECT_PATH}`)) deferredUrlRef.current = url;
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
        return deferredUrl === undefined ? Linking.getInitialURL() : deferredUrl;
      },
    }),
    [hasGarden, linkPrefixes],
  );
}
