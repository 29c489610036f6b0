import { useTranslation } from 'react-i18next';
import { Header, Page, QueryView } from '../../components';
import { useUser } from '../../hooks/queries/user';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SETTINGS_SECTIONS } from '../../registries/settings-sections';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const userQuery = useUser();

  return (
    <Page header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <QueryView query={userQuery}>
        {(user) =>
          Object.entries(SETTINGS_SECTIONS).map(([key, Section]) => (
            <Section key={key} user={user} />
          ))
        }
      </QueryView>
    </Page>
  );
}
