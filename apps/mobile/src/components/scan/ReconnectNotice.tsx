import { useTranslation } from 'react-i18next';
import { Notice } from '..';

/** For an analysis that `useRetryOnReconnect` will resume. */
export function ReconnectNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="care"
      icon="cloud-offline"
      title={t('offline.title')}
      message={t('offline.message')}
    />
  );
}
