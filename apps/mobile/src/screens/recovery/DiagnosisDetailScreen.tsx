import type { Diagnosis } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Header, Notice, Page, PhotoComparison, QueryView } from '../../components';
import { useDiagnoses } from '../../hooks/queries/diagnoses';
import { usePlant } from '../../hooks/queries/plants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CheckLogCard } from './CheckLogCard';
import { isActiveDiagnosis } from '../../utils/diagnosis-state';
import { DiagnosisActions } from './DiagnosisActions';
import { DiagnosisStatus } from '../../components/recovery/DiagnosisStatus';
import { RecheckButton } from '../../components/recovery/RecheckButton';
import { RecoveryChart } from '../../components/recovery/RecoveryChart';
import { TreatmentCard } from '../../components/recovery/TreatmentCard';

type Props = StaticScreenProps<{ plantId: string; diagnosisId: string }>;

export function DiagnosisDetailScreen({ route: { params } }: Props) {
  const { t } = useTranslation(['recovery', 'errors']);
  const navigation = useAppNavigation();
  const { data: plant } = usePlant(params.plantId);
  const diagnosesQuery = useDiagnoses(params.plantId);
  const diagnosis = diagnosesQuery.data?.find(({ id }) => id === params.diagnosisId);
  const isActive = Boolean(diagnosis && plant && isActiveDiagnosis(diagnosis, plant));

  return (
    <Page
      header={<Header title={t('title')} onBack={navigation.goBack} />}
      footer={diagnosis && isActive && <RecheckButton diagnosis={diagnosis} />}
    >
      <QueryView query={diagnosesQuery}>
        {() =>
          diagnosis ? (
            <DiagnosisCards diagnosis={diagnosis} isActive={isActive} />
          ) : (
            <Notice tone="neutral" message={t('errors:notFound')} />
          )
        }
      </QueryView>
    </Page>
  );
}

function DiagnosisCards({ diagnosis, isActive }: { diagnosis: Diagnosis; isActive: boolean }) {
  const { t } = useTranslation();
  const lastCheck = diagnosis.checks.at(-1);

  return (
    <>
      <Card title={diagnosis.problem}>
        <DiagnosisStatus diagnosis={diagnosis} isActive={isActive} />
        <AppText>{diagnosis.description}</AppText>
        <RecoveryChart diagnosis={diagnosis} />
      </Card>
      {lastCheck && (
        <Card title={t('comparison.title')}>
          <PhotoComparison before={diagnosis.photo} after={lastCheck.photo} />
        </Card>
      )}
      <CheckLogCard diagnosis={diagnosis} />
      <TreatmentCard steps={diagnosis.treatment} />
      <DiagnosisActions diagnosis={diagnosis} />
    </>
  );
}
