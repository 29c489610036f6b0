import {
  compareSeverities,
  createRecoveryCheckSchema,
  RESOLVED_SEVERITY,
  type CheckProposal,
  type Diagnosis,
} from '@plotling/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button, DiscardDialog, Notice, Page, Tag, TextField } from '../../components';
import { useCreateRecoveryCheck } from '../../hooks/queries/diagnoses';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { AnalyzedPhoto } from '../../hooks/usePhotoAnalysis';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../utils/toasts';
import { PhotoVerdict } from '../../components/scan/PhotoVerdict';
import { SeverityPicker } from '../../components/recovery/SeverityPicker';

const TREND_TAGS = {
  better: { tone: 'leaf', icon: 'trending-down' },
  same: { tone: 'neutral', icon: 'remove' },
  worse: { tone: 'danger', icon: 'trending-up' },
} as const;

interface RecheckFormProps {
  header: ReactNode;
  diagnosis: Diagnosis;
  analyzed: AnalyzedPhoto<CheckProposal>;
  initialNote: string;
  onRetake(typedNote: string): void;
}

export function RecheckForm({
  header,
  diagnosis,
  analyzed,
  initialNote,
  onRetake,
}: RecheckFormProps) {
  const { localPhoto, photo, result: proposal } = analyzed;
  const { t } = useTranslation(['recovery', 'scan']);
  const createCheck = useCreateRecoveryCheck();

  const { control, formState, getValues, handleSubmit } = useSchemaForm(createRecoveryCheckSchema, {
    photoId: photo.id,
    severity: proposal.severity,
    note: initialNote,
  });
  const { field: severity } = useController({ control, name: 'severity' });
  const guard = useDiscardGuard(formState.isDirty || initialNote !== '');
  const previousSeverity = (diagnosis.checks.at(-1) ?? diagnosis).severity;
  const trend = compareSeverities(previousSeverity, severity.value);

  function retakePhoto() {
    onRetake(getValues('note') ?? '');
  }

  function leaveForm({ state }: Diagnosis) {
    showToast(state === 'resolved' ? t('resolved') : t('recheck.saved'));
    guard.leaveScreen();
  }

  const submitForm = handleSubmit((values) =>
    createCheck.mutate({ ...values, diagnosisId: diagnosis.id }, { onSuccess: leaveForm }),
  );

  if (proposal.outcome === 'notPlant') {
    return (
      <Page
        header={header}
        footer={<Button icon="camera" label={t('scan:retake')} onPress={retakePhoto} />}
      >
        <PhotoVerdict photo={localPhoto} title={t('scan:notPlant.title')}>
          <AppText variant="caption" color="secondary">
            {t('recheck.guideMessage')}
          </AppText>
        </PhotoVerdict>
        <DiscardDialog guard={guard} />
      </Page>
    );
  }

  return (
    <Page
      header={header}
      footer={
        <Button label={t('recheck.save')} isLoading={createCheck.isPending} onPress={submitForm} />
      }
    >
      <PhotoVerdict photo={localPhoto} title={diagnosis.problem}>
        <AppText variant="caption" color="secondary">
          {t('recheck.previous', { severity: previousSeverity })}
        </AppText>
        <Tag {...TREND_TAGS[trend]} label={t(`trends.${trend}`)} />
      </PhotoVerdict>
      {proposal.outcome === 'uncertain' && (
        <Notice tone="care" icon="help-circle" message={t('recheck.uncertain')}>
          <Button
            variant="plain"
            icon="camera-outline"
            label={t('scan:retake')}
            onPress={retakePhoto}
          />
        </Notice>
      )}
      <SeverityPicker value={severity.value} onChange={severity.onChange} />
      {severity.value === RESOLVED_SEVERITY && (
        <Notice tone="leaf" icon="checkmark-circle" message={t('recheck.resolves')} />
      )}
      <TextField control={control} name="note" label={t('recheck.note')} multiline />
      <DiscardDialog guard={guard} isSaving={createCheck.isPending} />
    </Page>
  );
}
