import type { Diagnosis } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepHeader } from '../../components';
import { useAssessPhoto } from '../../hooks/queries/diagnoses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { PhotoCapture } from '../../components/scan/PhotoCapture';
import { RecheckForm } from './RecheckForm';

export function RecheckScreen({ route }: StaticScreenProps<{ diagnosis: Diagnosis }>) {
  const { diagnosis } = route.params;
  const { t } = useTranslation(['recovery', 'diagnose']);
  const navigation = useAppNavigation();
  const analysis = useAssessPhoto(diagnosis.id);
  const [draftNote, setDraftNote] = useState('');
  const header = (
    <StepHeader stepNumber={analysis.isSuccess ? 2 : 1} stepCount={2} onBack={navigation.goBack} />
  );

  function retakePhoto(typedNote: string) {
    setDraftNote(typedNote);
    analysis.reset();
  }

  if (analysis.isSuccess) {
    return (
      <RecheckForm
        header={header}
        diagnosis={diagnosis}
        analyzed={analysis.data}
        initialNote={draftNote}
        onRetake={retakePhoto}
      />
    );
  }
  return (
    <PhotoCapture
      header={header}
      analysis={analysis}
      guide={{
        example: 'symptom',
        title: t('recheck.guideTitle'),
        message: t('recheck.guideMessage'),
      }}
      waitingCaption={t('diagnose:waiting')}
    />
  );
}
