import { useQueryClient } from '@tanstack/react-query';
import { restartQueries } from '../../offline/restart-queries';
import { enqueueRevocation, removeRevocation } from '../../offline/revocation-queue';
import {
  confirmEmail,
  requestEmailCode,
  revokeOtherSessions,
  revokeSession,
} from '../../services/auth';
import { endSession } from '../../services/session';
import { useSessionStore } from '../../stores/session-store';
import { useDeviceServices } from '../useDeviceServices';
import { useAppMutation } from '../useAppMutation';

export function useSignOut() {
  const deviceServices = useDeviceServices();
  const token = useSessionStore((state) => state.token);

  return useAppMutation({
    mutationFn: async () => {
      if (!token) return;
      const revocationKey = await enqueueRevocation(token);
      await endSession(deviceServices);
      // Signing out works offline: after a failure, `useRevocationSync` ends the session later.
      const [result] = await Promise.allSettled([revokeSession(token)]);
      if (result.status === 'fulfilled') await removeRevocation(revocationKey);
    },
    invalidates: [],
  });
}

export function useSignOutOtherDevices() {
  return useAppMutation({ mutationFn: revokeOtherSessions, invalidates: [] });
}

export function useRequestEmailCode() {
  return useAppMutation({ mutationFn: requestEmailCode, invalidates: [] });
}

/** Stays pending until the user is refetched, also after a failure, whose cause may be a lost reply. */
export function useConfirmEmail() {
  const queryClient = useQueryClient();
  return useAppMutation({
    mutationFn: confirmEmail,
    onSettled: () => restartQueries(queryClient, ['user']),
    invalidates: [],
    hasInlineError: true,
  });
}
