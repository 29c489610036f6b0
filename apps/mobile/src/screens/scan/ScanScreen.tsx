import { useTranslation } from 'react-i18next';
import { Header } from '../../components';
import { useScanPhoto } from '../../hooks/queries/identifications';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PhotoCapture } from '../../components/scan/PhotoCapture';
import { ScanResult } from './ScanResult';

export function ScanScreen() {
  const { t } = useTranslation('scan');
  const navigation = useAppNavigation();
  const scan = useScanPhoto();
  const header = <Header title={t('title')} onBack={navigation.goBack} />;

  if (scan.isSuccess) {
    const { result, ...photos } = scan.data;
    return <ScanResult {...photos} header={header} identification={result} onRetake={scan.reset} />;
  }
  return (
    <PhotoCapture
      header={header}
      analysis={scan}
      guide={{ example: 'good', title: t('guide.title'), message: t('guide.message') }}
      waitingCaption={t('waiting.compare')}
    />
  );
}
