import type { CareProfile } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, QueryPage } from '../../components';
import { useSpeciesCare } from '../../hooks/queries/care';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CarePage } from './CarePage';

export function SpeciesScreen({ route }: StaticScreenProps<{ speciesName: string }>) {
  const { t } = useTranslation(['care', 'plants']);
  const navigation = useAppNavigation();
  const careQuery = useSpeciesCare(route.params.speciesName);

  function openPlantForm(species: CareProfile) {
    navigation.navigate('NewPlant', { speciesName: species.speciesName, species });
  }

  return (
    <QueryPage title={t('title')} query={careQuery}>
      {(profile) => (
        <CarePage
          profile={profile}
          footer={<Button label={t('plants:add.submit')} onPress={() => openPlantForm(profile)} />}
          onKindChange={(speciesName) => navigation.navigate('Species', { speciesName })}
        />
      )}
    </QueryPage>
  );
}
