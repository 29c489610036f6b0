import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { deleteAccount, fetchAbout, shareExport } from '../../services/account';
import { endSession } from '../../services/session';
import { listQueueItems, removeItems } from '../../offline/completion-queue-store';
import { usePreferencesStore } from '../../stores/preferences-store';
import { showToast } from '../../utils/toasts';
import { useDeviceServices } from '../useDeviceServices';

export function useShareExport() {
  const { fileExporter } = useDeviceServices();
  return useMutation({ mutationFn: () => shareExport(fileExporter), meta: { invalidates: [] } });
}

export function useDeleteAccount(userId: string) {
  const { t } = useTranslation('account');
  const deviceServices = useDeviceServices();

  return useMutation({
    mutationFn: async () => {
      await deleteAccount();
      removeItems(listQueueItems(userId).map((item) => item.id));
      await endSession(deviceServices);
    },
    onSuccess: () => showToast(t('deletion.done')),
    meta: { invalidates: [] },
  });
}

export function useAbout() {
  const language = usePreferencesStore((state) => state.language);
  return useQuery({ queryKey: ['about', language], queryFn: () => fetchAbout(language) });
}
