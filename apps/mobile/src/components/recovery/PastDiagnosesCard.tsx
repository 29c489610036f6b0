import type { Diagnosis } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';

export function PastDiagnosesCard({ diagnoses }: { diagnoses: Diagnosis[] }) {
  const { t } = useTranslation('recovery');
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  if (diagnoses.length === 0) return null;

  return (
    <RowGroup icon="medkit-outline" title={t('past')}>
      {diagnoses.map(({ id, plantId, problem, diagnosedOn }) => (
        <LinkRow
          key={id}
          label={problem}
          value={formatDate(diagnosedOn)}
          onPress={() => navigation.navigate('DiagnosisDetail', { plantId, diagnosisId: id })}
        />
      ))}
    </RowGroup>
  );
}
