import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  NeedsConnection,
  Notice,
  Page,
  PhotoSourceButtons,
  TapedPhoto,
  WaitingBar,
} from '../../components';
import { useScanPhoto } from '../../hooks/queries/identifications';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { getErrorCode } from '../../services/api-error';
import { PhotoGuide } from './PhotoGuide';
import { ScanResult } from './ScanResult';

export function ScanScreen() {
  const { t } = useTranslation(['scan', 'common', 'errors']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const scan = useScanPhoto();
  const picker = usePhotoPicker(scan.mutate);
  const localPhoto = scan.variables;
  const header = <Header title={t('title')} onBack={navigation.goBack} />;

  if (!localPhoto) {
    return (
      <Page header={header} footer={isOnline && <PhotoSourceButtons picker={picker} />}>
        {isOnline ? <PhotoGuide /> : <NeedsConnection />}
      </Page>
    );
  }

  if (scan.isSuccess) {
    return (
      <ScanResult {...scan.data} header={header} localPhoto={localPhoto} onRetake={scan.reset} />
    );
  }

  const footer = scan.isError ? (
    <>
      <Button
        icon="refresh"
        label={t('common:actions.retry')}
        onPress={() => scan.mutate(localPhoto)}
      />
      <Button variant="outline" label={t('retake')} onPress={scan.reset} />
    </>
  ) : (
    <Button variant="outline" label={t('common:actions.cancel')} onPress={scan.reset} />
  );

  return (
    <Page header={header} footer={footer}>
      {scan.isError && (
        <Notice
          tone="danger"
          title={t(`errors:${getErrorCode(scan.error)}`)}
          message={t('photoKept')}
        />
      )}
      <TapedPhoto photo={localPhoto} width="86%" label={t('photo')} title={t('photo')} />
      {scan.isPending && (
        <WaitingBar captions={[t('waiting.upload'), t('waiting.leaves'), t('waiting.compare')]} />
      )}
    </Page>
  );
}
