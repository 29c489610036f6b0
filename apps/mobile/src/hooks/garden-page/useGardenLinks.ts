import { useEffect } from 'react';
import { useAppNavigation } from '../useAppNavigation';
import { clearGardenLink, useGardenLinkStore } from '../../stores/garden-link-store';

/** Opens the garden of a pending link. Home calls it, so a link waits for sign-in and onboarding. */
export function useGardenLinks(): void {
  const navigation = useAppNavigation();
  const gardenId = useGardenLinkStore((state) => state.pendingGardenId);

  useEffect(() => {
    if (!gardenId) return;
    clearGardenLink();
    navigation.push('GardenPage', { gardenId });
  }, [gardenId, navigation]);
}
