import type { Photo, Species } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header, Page } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SpeciesSearch } from '../../components/plants/SpeciesSearch';

type Props = StaticScreenProps<{ photo: Photo } | undefined>;

export function SpeciesSearchScreen({ route }: Props) {
  const { t } = useTranslation('plants');
  const navigation = useAppNavigation();

  function openForm(speciesName: string, species?: Species, variety?: string) {
    navigation.navigate('NewPlant', { speciesName, species, variety, photo: route.params?.photo });
  }

  return (
    <Page header={<Header title={t('add.byName')} onBack={navigation.goBack} />}>
      <SpeciesSearch
        formatFreeText={(name) => t('speciesSearch.addAsTyped', { name })}
        onSelect={openForm}
      />
    </Page>
  );
}
