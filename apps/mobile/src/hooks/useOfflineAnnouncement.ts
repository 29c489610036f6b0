import { useTranslation } from 'react-i18next';
import { useAnnouncement } from './useAnnouncement';
import { useIsOnline } from './useIsOnline';

/** Call once for the app, since every mounted screen has its own `OfflineNotice`. */
export function useOfflineAnnouncement(): void {
  const { t } = useTranslation();
  useAnnouncement(useIsOnline() ? null : t('offline.notice'));
}
