import type { Plant } from '@plotling/contract';
import { Card, QueryView, Skeleton } from '../../components';
import { useDiagnoses } from '../../hooks/queries/diagnoses';
import { isLiving } from '../../utils/plant-mood';
import { AskAboutPlantRow } from '../../components/assistant/AskAboutPlantRow';
import { CareSheetCards } from '../../components/care-sheet/CareSheetCards';
import { KindPrompt } from '../../components/care-sheet/KindPrompt';
import { ToxicityCard } from '../../components/care-sheet/ToxicityCard';
import { isCurrentDiagnosis } from '../../utils/diagnosis-state';
import { DiagnosisCard } from '../../components/recovery/DiagnosisCard';
import { PastDiagnosesCard } from '../../components/recovery/PastDiagnosesCard';
import { PlantTasksRow } from '../../components/seasonal-care/PlantTasksRow';
import { MoistureCard } from '../../components/soil/MoistureCard';
import { PlantHistoryCard } from './PlantHistoryCard';
import { PlantPhotoCards } from './PlantPhotoCards';
import { PlantSummaryCard } from './PlantSummaryCard';

interface PlantCardsProps {
  plant: Plant;
  today: string;
  onAddPhoto(): void;
}

/** The cards below a plant's scene, the most urgent first. */
export function PlantCards({ plant, today, onAddPhoto }: PlantCardsProps) {
  const diagnosesQuery = useDiagnoses(plant.id);
  const diagnoses = diagnosesQuery.data ?? [];
  const currentDiagnoses = diagnoses.filter((diagnosis) => isCurrentDiagnosis(diagnosis, today));
  const pastDiagnoses = diagnoses.filter((diagnosis) => !currentDiagnoses.includes(diagnosis));
  const isUnwell = plant.status === 'sick' || plant.status === 'recovering';

  return (
    <>
      <QueryView
        query={diagnosesQuery}
        skeleton={<Skeleton rowCount={2} />}
        renderFrame={(state) => isUnwell && <Card>{state}</Card>}
      >
        {() =>
          currentDiagnoses.map((diagnosis) => (
            <DiagnosisCard key={diagnosis.id} diagnosis={diagnosis} plant={plant} />
          ))
        }
      </QueryView>
      {plant.hasCareSheet && isLiving(plant.status) && <KindPrompt plant={plant} />}
      <PlantSummaryCard plant={plant} today={today} />
      {isLiving(plant.status) && plant.exposure === 'open' && (
        <MoistureCard plantId={plant.id} today={today} />
      )}
      {isLiving(plant.status) && <PlantTasksRow plant={plant} />}
      {isLiving(plant.status) && <AskAboutPlantRow plantId={plant.id} />}
      <PlantPhotoCards plant={plant} onAddPhoto={onAddPhoto} />
      {plant.hasCareSheet ? <CareSheetCards plant={plant} /> : <ToxicityCard />}
      <PastDiagnosesCard diagnoses={pastDiagnoses} />
      <PlantHistoryCard plant={plant} today={today} />
    </>
  );
}
