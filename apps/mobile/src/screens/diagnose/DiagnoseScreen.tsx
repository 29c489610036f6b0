import type { Candidate, Photo } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiagnosePhoto } from '../../hooks/queries/diagnoses';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStepBack } from '../../hooks/useStepBack';
import type { LocalPhoto } from '../../utils/local-photo';
import { PhotoCapture } from '../../components/scan/PhotoCapture';
import { DiagnoseHeader } from './DiagnoseHeader';
import { PlantChooser } from './PlantChooser';
import { ProposalSteps } from './ProposalSteps';

/** A scan whose photo is diagnosed without a retake. */
export interface ScannedPlant {
  localPhoto: LocalPhoto;
  photo: Photo;
  /** Undefined if no species was selected. */
  candidate?: Candidate;
}

type Props = StaticScreenProps<{ plantId?: string; scan?: ScannedPlant } | undefined>;

export function DiagnoseScreen({ route: { params } }: Props) {
  const [chosenPlantId, setChosenPlantId] = useState<string>();
  const plantId = params?.plantId ?? chosenPlantId;

  if (!plantId) return <PlantChooser scan={params?.scan} onChoose={setChosenPlantId} />;
  return (
    <PhotoSteps
      plantId={plantId}
      initialPhoto={params?.scan?.localPhoto}
      onChangePlant={chosenPlantId ? () => setChosenPlantId(undefined) : undefined}
    />
  );
}

interface PhotoStepsProps {
  plantId: string;
  initialPhoto?: LocalPhoto;
  /** Set when the plant was chosen in an earlier step. */
  onChangePlant?(): void;
}

function PhotoSteps({ plantId, initialPhoto, onChangePlant }: PhotoStepsProps) {
  const { t } = useTranslation('diagnose');
  const navigation = useAppNavigation();
  const analysis = useDiagnosePhoto(plantId);
  const { mutate: analyzePhoto } = analysis;
  useStepBack(onChangePlant !== undefined && !analysis.isSuccess, () => onChangePlant?.());

  useEffect(() => {
    if (initialPhoto) analyzePhoto(initialPhoto);
  }, [analyzePhoto, initialPhoto]);

  if (analysis.isSuccess) {
    return (
      <ProposalSteps
        plantId={plantId}
        analyzed={analysis.data}
        onSpeciesChange={() => analyzePhoto(analysis.data.localPhoto)}
        onRetake={analysis.reset}
      />
    );
  }
  return (
    <PhotoCapture
      header={
        <DiagnoseHeader step={analysis.isIdle ? 'photo' : 'analysis'} onBack={navigation.goBack} />
      }
      analysis={analysis}
      guide={{ example: 'symptom', title: t('guide.title'), message: t('guide.message') }}
      waitingCaption={t('waiting')}
    />
  );
}
