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
import { NewPlantButtons } from '../plants/NewPlantButtons';
import { filterPlants } from '../plants/plant-filter';
import type { SickScan } from './DiagnoseScreen';
import { styles } from './styles/PlantChooser.styles';

const MIN_SEARCHABLE_PLANT_COUNT = 7;

interface PlantChooserProps {
  scan?: SickScan;
  onChoose(plantId: string): void;
}

export function PlantChooser({ scan, onChoose }: PlantChooserProps) {
  const { t } = useTranslation(['diagnose', 'plants']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const plantsQuery = usePlants();
  const plants = (plantsQuery.data ?? []).filter((plant) => isLiving(plant.status));
  const header = <Header title={t('title')} onBack={navigation.goBack} />;

  function addScannedPlant({ species, photo }: SickScan) {
    const { speciesName } = species;
    navigation.navigate('NewPlant', { speciesName, species, photo, isForDiagnosis: true });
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
    >
      {!scan && <NewPlantButtons />}
    </EmptyState>
  );

  return (
    <Page
      isScrollable={false}
      header={header}
      footer={
        scan && (
          <Button icon="add" label={t('chooser.addNew')} onPress={() => addScannedPlant(scan)} />
        )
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
        items={filterPlants(plants, { searchText, zone: null })}
        keyExtractor={(plant) => plant.id}
        emptyState={emptyState}
        renderItem={({ item: plant }) => (
          <View style={styles.row}>
            <ListItem
              title={plant.commonName}
              subtitle={plant.zone ?? undefined}
              leading={
                <PlantSprite plant={plant} mood={getPlantMood(plant.status, false)} size={48} />
              }
              onPress={() => onChoose(plant.id)}
            />
          </View>
        )}
      />
    </Page>
  );
}
