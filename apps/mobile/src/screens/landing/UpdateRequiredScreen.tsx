import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, EmptyState, Header, Page } from '../../components';
import { spotImages } from '../../constants/art';
import { useCheckAppVersion } from '../../hooks/queries/account';
import { useDeviceServices } from '../../hooks/useDeviceServices';

/** Replaces every screen while the server refuses this version. Stored data stays for the update. */
export function UpdateRequiredScreen() {
  const { t } = useTranslation(['landing', 'common', 'errors']);
  const { storeUrl } = useDeviceServices().appRelease;
  const checkVersion = useCheckAppVersion();

  return (
    <Page header={<Header title={t('appName')} />}>
      <EmptyState
        image={spotImages.seedling}
        title={t('update.title')}
        message={t('errors:appOutdated')}
      >
        {storeUrl && (
          <Button
            icon="download-outline"
            label={t('update.action')}
            onPress={() => Linking.openURL(storeUrl)}
          />
        )}
        <Button
          variant="outline"
          icon="refresh"
          label={t('common:actions.retry')}
          isLoading={checkVersion.isPending}
          onPress={checkVersion.mutate}
        />
      </EmptyState>
    </Page>
  );
}
