import type { Plant } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  Header,
  ListItem,
  NeedsConnection,
  Page,
  PlantSprite,
  QueryList,
  SearchField,
} from '../../components';
import { spotImages } from '../../constants/art';
import { usePlants } from '../../hooks/queries/plants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getPlantMood, isLiving } from '../../utils/plant-mood';
import { filterPlants } from '../../utils/plant-filter';
import type { ScannedPlant } from './DiagnoseScreen';
import { styles } from './styles/PlantChooser.styles';

const MIN_SEARCHABLE_PLANT_COUNT = 7;

interface PlantChooserProps {
  scan?: ScannedPlant;
  onChoose(plantId: string): void;
}

function sortScannedFirst(plants: Plant[], scan?: ScannedPlant): Plant[] {
  const isScannedSpecies = (plant: Plant) => plant.speciesName === scan?.candidate?.species;
  return [
    ...plants.filter(isScannedSpecies),
    ...plants.filter((plant) => !isScannedSpecies(plant)),
  ];
}

export function PlantChooser({ scan, onChoose }: PlantChooserProps) {
  const { t } = useTranslation(['diagnose', 'plants']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const plantsQuery = usePlants();
  const plants = (plantsQuery.data ?? []).filter((plant) => isLiving(plant.status));
  const header = <Header title={t('title')} onBack={navigation.goBack} />;

  function addPlant() {
    if (!scan) return navigation.navigate('SpeciesSearch');
    const { candidate, photo } = scan;
    if (!candidate) return navigation.navigate('SpeciesSearch', { photo });
    const species = candidate.careSheet ?? undefined;
    navigation.navigate('NewPlant', { speciesName: candidate.species, species, photo });
  }

  if (!isOnline) {
    return (
      <Page header={header}>
        <NeedsConnection />
      </Page>
    );
  }

  const emptyState = (
    <EmptyState
      image={spotImages.stethoscope}
      title={plants.length > 0 ? t('plants:noMatches.title') : t('plants:empty.title')}
      message={t('chooser.empty')}
    />
  );

  return (
    <Page
      isScrollable={false}
      header={header}
      footer={
        <>
          {!scan && plants.length === 0 && (
            <Button
              icon="camera"
              label={t('plants:add.scan')}
              onPress={() => navigation.navigate('Scan')}
            />
          )}
          <Button
            variant="outline"
            icon="add"
            label={scan ? t('chooser.addNew') : t('plants:add.byName')}
            onPress={addPlant}
          />
        </>
      }
    >
      {plants.length > 0 && (
        <View style={styles.prompt}>
          <AppText role="heading" variant="heading" color="primary">
            {t('chooser.question')}
          </AppText>
          {plants.length >= MIN_SEARCHABLE_PLANT_COUNT && (
            <SearchField label={t('plants:search')} value={searchText} onChange={setSearchText} />
          )}
        </View>
      )}
      <QueryList
        query={plantsQuery}
        items={sortScannedFirst(filterPlants(plants, { searchText, zone: null }), scan)}
        keyExtractor={(plant) => plant.id}
        emptyState={emptyState}
        renderItem={({ item: plant }) => (
          <View style={styles.row}>
            <ListItem
              title={plant.commonName}
              subtitle={plant.zone ?? undefined}
              leading={<PlantSprite plant={plant} mood={getPlantMood(plant, false)} size={48} />}
              onPress={() => onChoose(plant.id)}
            />
          </View>
        )}
      />
    </Page>
  );
}
