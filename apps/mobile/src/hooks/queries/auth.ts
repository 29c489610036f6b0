import { requestSession, revokeSession } from '../../services/auth';
import { endSession, startSession } from '../../services/session';
import { usePreferencesStore } from '../../stores/preferences-store';
import { useSessionStore } from '../../stores/session-store';
import { useDeviceServices } from '../useDeviceServices';
import { useAppMutation } from '../useAppMutation';

export function useSignIn() {
  const { tokenStore } = useDeviceServices();
  const language = usePreferencesStore((state) => state.language);

  return useAppMutation({
    mutationFn: async () => {
      const session = await requestSession(language);
      if (session) await startSession(tokenStore, session.token);
    },
    invalidates: [],
  });
}

export function useSignOut() {
  const deviceServices = useDeviceServices();
  const token = useSessionStore((state) => state.token);

  return useAppMutation({
    mutationFn: async () => {
      await endSession(deviceServices);
      // Signing out must work offline. The device has deleted the token, which expires by itself.
      if (token) await revokeSession(token).catch(() => undefined);
    },
    invalidates: [],
  });
}
