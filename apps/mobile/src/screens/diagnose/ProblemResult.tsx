import { RESOLVED_SEVERITY, type ProblemCandidate } from '@plotling/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, DiscardDialog, FactRow, Notice, Page, Tag } from '../../components';
import { iconImages } from '../../constants/art';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormatters } from '../../hooks/useFormatters';
import type { LocalPhoto } from '../../utils/local-photo';
import { SeverityPicker } from '../../components/recovery/SeverityPicker';
import { TreatmentCard } from '../../components/recovery/TreatmentCard';
import { PhotoVerdict } from '../../components/scan/PhotoVerdict';
import { DiagnoseHeader } from './DiagnoseHeader';
import { useSaveDiagnosis } from './useSaveDiagnosis';

interface ProblemResultProps {
  plantId: string;
  photoId: string;
  localPhoto: LocalPhoto;
  candidate: ProblemCandidate;
  /** `choice` is a cause that the gardener picked from the likeliest. */
  source: 'photo' | 'choice' | 'answers';
  onBack(): void;
  onReject(): void;
  children?: ReactNode;
}

export function ProblemResult({
  plantId,
  photoId,
  localPhoto,
  candidate,
  source,
  onBack,
  onReject,
  children,
}: ProblemResultProps) {
  const { t } = useTranslation('diagnose');
  const { formatDayAndMonth } = useFormatters();
  const [severity, setSeverity] = useState(candidate.severity);
  const { problemCode } = candidate;
  const input = { plantId, photoId, problemCode, severity };
  const { saveDiagnosis, isSaving, isAlreadyOpen, guard } = useSaveDiagnosis(input);
  const sourceLabel = {
    // No percentage, because the confidence overstates the accuracy on a gardener's own photo.
    photo: t('evidence.photo'),
    choice: false,
    answers: t('fromAnswers'),
  }[source];

  // Going back from the photo's own result discards it without a navigation for `guard` to block.
  const retakeDialog = useDisclosure();
  const retakeGuard = {
    ...guard,
    isConfirming: retakeDialog.isOpen,
    discardChanges: onBack,
    keepEditing: retakeDialog.close,
  };

  return (
    <Page
      header={
        <DiagnoseHeader step="result" onBack={source === 'photo' ? retakeDialog.open : onBack} />
      }
      footer={
        <>
          <Button label={t('save')} isLoading={isSaving} onPress={saveDiagnosis} />
          <Button variant="plain" label={t('reject')} onPress={onReject} />
        </>
      }
    >
      <PhotoVerdict photo={localPhoto} title={candidate.problem}>
        {sourceLabel && (
          <AppText variant="caption" color="secondary">
            {sourceLabel}
          </AppText>
        )}
        <Tag tone="care" label={t(`kinds.${candidate.kind}`)} />
      </PhotoVerdict>
      <AppText>{candidate.description}</AppText>
      <Notice tone="neutral" icon="search" title={t('causes.sign')} message={candidate.sign} />
      {children}
      {isAlreadyOpen && (
        <Notice tone="water" icon="information-circle" message={t('alreadyOpen')} />
      )}
      <SeverityPicker value={severity} onChange={setSeverity} />
      {severity === RESOLVED_SEVERITY ? (
        <Notice tone="leaf" icon="checkmark-circle" message={t('nothingToTreat')} />
      ) : (
        <>
          <TreatmentCard steps={candidate.treatment} />
          <Card>
            <FactRow
              image={iconImages.eye}
              tone="water"
              label={t('followUp.label')}
              value={formatDayAndMonth(candidate.followUpOn)}
              detail={t('followUp.detail')}
            />
          </Card>
        </>
      )}
      <AppText variant="caption" color="secondary" isCentered>
        {t('disclaimer')}
      </AppText>
      <DiscardDialog guard={guard} isSaving={isSaving} />
      <DiscardDialog guard={retakeGuard} />
    </Page>
  );
}
