import { useUser } from '../hooks/queries/user';
import { useAppVersionStore } from '../stores/app-version-store';
import { useIsSignedIn } from '../stores/session-store';

function useAccountStage() {
  const isSignedIn = useIsSignedIn();
  const { data: user } = useUser();
  const isOutdated = useAppVersionStore((state) => state.isOutdated);
  if (isOutdated) return 'outdated';
  if (!isSignedIn) return 'signedOut';
  if (!user) return 'loading';
  return user.gardenId ? 'ready' : 'onboarding';
}

export const useIsOutdated = () => useAccountStage() === 'outdated';
export const useIsSignedOut = () => useAccountStage() === 'signedOut';
export const useIsLoadingAccount = () => useAccountStage() === 'loading';
export const useIsOnboarding = () => useAccountStage() === 'onboarding';
export const useHasGarden = () => useAccountStage() === 'ready';
