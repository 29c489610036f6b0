import { Linking } from 'react-native';
import { create } from 'zustand';

/** `plotling://gardens/<id>`, the link on a garden's web page. */
const GARDEN_LINK_PATTERN = /\/gardens\/([\da-f-]{36})$/;

interface GardenLinkState {
  /** The garden of the latest link, until its page is opened. */
  pendingGardenId: string | null;
}

export const useGardenLinkStore = create<GardenLinkState>(() => ({ pendingGardenId: null }));

/** Stores the link that launched the app and every later one. Returns the unsubscribe function. */
export function subscribeToGardenLinks(): () => void {
  void Linking.getInitialURL().then(storeGardenLink);
  const subscription = Linking.addEventListener('url', ({ url }) => storeGardenLink(url));
  return () => subscription.remove();
}

export function clearGardenLink(): void {
  useGardenLinkStore.setState({ pendingGardenId: null });
}

function storeGardenLink(url: string | null): void {
  const pendingGardenId = url?.match(GARDEN_LINK_PATTERN)?.[1];
  if (pendingGardenId) useGardenLinkStore.setState({ pendingGardenId });
}
