import type { Plant } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryPage } from '../../components';
import { useKindChange } from '../../hooks/care-sheet/useKindChange';
import { usePlantCare } from '../../hooks/queries/care';
import { usePlant } from '../../hooks/queries/plants';
import { CarePage } from './CarePage';

export function PlantCareScreen({ route }: StaticScreenProps<{ plantId: string }>) {
  const { t } = useTranslation('care');
  const plantQuery = usePlant(route.params.plantId);

  return (
    <QueryPage title={t('title')} query={plantQuery}>
      {(plant) => <PlantCarePage plant={plant} />}
    </QueryPage>
  );
}

function PlantCarePage({ plant }: { plant: Plant }) {
  const { t } = useTranslation('care');
  const careQuery = usePlantCare(plant);
  const changeKind = useKindChange(plant.id);

  return (
    <QueryPage title={t('title')} query={careQuery}>
      {(profile) => <CarePage profile={profile} plant={plant} onKindChange={changeKind} />}
    </QueryPage>
  );
}
