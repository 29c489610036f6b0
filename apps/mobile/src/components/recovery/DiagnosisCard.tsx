import type { Diagnosis, Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isActiveDiagnosis } from '../../utils/diagnosis-state';
import { DiagnosisStatus } from './DiagnosisStatus';
import { RecheckButton } from './RecheckButton';
import { RecoveryChart } from './RecoveryChart';
import { TreatmentSteps } from './TreatmentCard';

export function DiagnosisCard({ diagnosis, plant }: { diagnosis: Diagnosis; plant: Plant }) {
  const { t } = useTranslation('recovery');
  const navigation = useAppNavigation();
  const isActive = isActiveDiagnosis(diagnosis, plant);
  const detailParams = { plantId: plant.id, diagnosisId: diagnosis.id };

  return (
    <Card title={diagnosis.problem}>
      <DiagnosisStatus diagnosis={diagnosis} isActive={isActive} />
      {isActive && <RecheckButton diagnosis={diagnosis} />}
      {isActive && <TreatmentSteps steps={diagnosis.treatment} />}
      <RecoveryChart diagnosis={diagnosis} />
      <Button
        variant="outline"
        label={t('details')}
        onPress={() => navigation.navigate('DiagnosisDetail', detailParams)}
      />
    </Card>
  );
}
