import type { Identification } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components';
import { PhotoCapture } from '../../components/scan/PhotoCapture';
import { useScanPhoto } from '../../hooks/queries/identifications';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AnalyzedPhoto } from '../../hooks/usePhotoAnalysis';
import { ScanResult } from './ScanResult';

export function ScanScreen() {
  return <ScanStep scans={[]} />;
}

interface ScanStepProps {
  /** One for each earlier photo. Each result covers the photos up to its own. */
  scans: AnalyzedPhoto<Identification>[];
  onRestart?(): void;
}

/** Adds one photo to `scans`. Canceling it, or giving up after a failure, keeps their result. */
function ScanStep({ scans, onRestart }: ScanStepProps) {
  const { t } = useTranslation('scan');
  const navigation = useAppNavigation();
  const analysis = useScanPhoto(scans.map(({ photo }) => photo.id));
  const restartScan = onRestart ?? analysis.reset;
  const header = <Header title={t('title')} onBack={navigation.goBack} />;
  const [firstScan, ...laterScans] = scans;

  if (analysis.isSuccess) {
    return <ScanStep scans={[...scans, analysis.data]} onRestart={restartScan} />;
  }
  if (firstScan && analysis.isIdle) {
    return (
      <ScanResult
        header={header}
        scans={[firstScan, ...laterScans]}
        onAddPhoto={analysis.mutate}
        onRestart={restartScan}
      />
    );
  }
  return (
    <PhotoCapture
      header={header}
      analysis={analysis}
      guide={{ example: 'good', title: t('guide.title'), message: t('guide.message') }}
      waitingCaption={t('waiting.compare')}
    />
  );
}
