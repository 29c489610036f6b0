import type { ProblemCandidate } from '@plotling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Page } from '../../components';
import { PhotoVerdict } from '../../components/scan/PhotoVerdict';
import { useStepBack } from '../../hooks/useStepBack';
import type { LocalPhoto } from '../../utils/local-photo';
import { CauseList } from './CauseList';
import { DiagnoseHeader } from './DiagnoseHeader';

interface LikelyCausesProps {
  localPhoto: LocalPhoto;
  causes: ProblemCandidate[];
  speciesRow: ReactNode;
  onSelect(cause: ProblemCandidate): void;
  onReject(): void;
  onRetake(): void;
}

/** The result of a photo that settles nothing by itself. */
export function LikelyCauses({
  localPhoto,
  causes,
  speciesRow,
  onSelect,
  onReject,
  onRetake,
}: LikelyCausesProps) {
  const { t } = useTranslation(['diagnose', 'scan']);
  const { leaveScreen } = useStepBack(true, onRetake);

  return (
    <Page
      header={<DiagnoseHeader step="analysis" onBack={onRetake} />}
      footer={<Button variant="outline" label={t('describe')} onPress={onReject} />}
    >
      <PhotoVerdict photo={localPhoto} title={t('causes.title')}>
        <AppText variant="caption" color="secondary">
          {t('causes.hint')}
        </AppText>
      </PhotoVerdict>
      <CauseList causes={causes} onSelect={onSelect} />
      {speciesRow}
      <Button variant="plain" label={t('questions.nothing')} onPress={leaveScreen} />
      <Button variant="plain" icon="camera-outline" label={t('scan:retake')} onPress={onRetake} />
    </Page>
  );
}
