import { useTranslation } from 'react-i18next';
import { Header, NeedsConnection, Page } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function OfflinePage() {
  const { t } = useTranslation('studio');
  const navigation = useAppNavigation();

  return (
    <Page header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <NeedsConnection />
    </Page>
  );
}
