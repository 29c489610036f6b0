import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const GARDEN_LINK_PATTERN = /\/gardens\/([\da-f-]{36})$/;

/**
 * Opens `plotling://gardens/<id>`, the link on a garden's web page. Home calls it, so a link that
 * launched the app is still followed after sign-in and onboarding.
 */
export function useGardenLinks(): void {
  const navigation = useAppNavigation();

  useEffect(() => {
    function openLink(url: string | null) {
      const gardenId = url?.match(GARDEN_LINK_PATTERN)?.[1];
      if (gardenId) navigation.push('GardenPage', { gardenId });
    }

    void Linking.getInitialURL().then(openLink);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [navigation]);
}
