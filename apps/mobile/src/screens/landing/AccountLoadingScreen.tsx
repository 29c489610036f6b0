import { useTranslation } from 'react-i18next';
import { Button, Header, Page, QueryView } from '../../components';
import { useSignOut } from '../../hooks/queries/auth';
import { useUser } from '../../hooks/queries/user';

/** Shown while there is a token but no user. The navigator replaces it once the user loads. */
export function AccountLoadingScreen() {
  const { t } = useTranslation(['landing', 'settings']);
  const userQuery = useUser();
  const signOut = useSignOut();

  return (
    <Page
      header={<Header title={t('appName')} />}
      footer={
        !userQuery.isFetching && (
          <Button variant="plain" label={t('settings:signOut.action')} onPress={signOut.mutate} />
        )
      }
    >
      <QueryView query={userQuery}>{() => null}</QueryView>
    </Page>
  );
}
