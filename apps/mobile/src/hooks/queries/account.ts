import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount, fetchAbout, shareExport } from '../../services/account';
import { endSession } from '../../services/session';
import { listQueueItems, removeItems } from '../../offline/completion-queue-store';
import { useAppVersionStore } from '../../stores/app-version-store';
import { deleteUserPreferences, usePreferencesStore } from '../../stores/preferences-store';
import { showToast } from '../../utils/toasts';
import { useDeviceServices } from '../useDeviceServices';
import { useAppMutation } from '../useAppMutation';

export function useShareExport() {
  const { fileExporter } = useDeviceServices();
  return useAppMutation({ mutationFn: () => shareExport(fileExporter), invalidates: [] });
}

export function useDeleteAccount(userId: string) {
  const { t } = useTranslation('account');
  const deviceServices = useDeviceServices();

  return useAppMutation({
    mutationFn: async () => {
      await deleteAccount();
      removeItems(listQueueItems(userId).map((item) => item.id));
      await endSession(deviceServices);
      deleteUserPreferences(userId);
    },
    onSuccess: () => showToast(t('deletion.done')),
    invalidates: [],
  });
}

export function useAbout() {
  const language = usePreferencesStore((state) => state.language);
  return useQuery({ queryKey: ['about', language], queryFn: () => fetchAbout(language) });
}

/** Lets the app continue if the server serves its version again. */
export function useCheckAppVersion() {
  const language = usePreferencesStore((state) => state.language);
  return useAppMutation({
    mutationFn: () => fetchAbout(language),
    onSuccess: () => useAppVersionStore.setState({ isOutdated: false }),
    invalidates: ['user'],
  });
}
