import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Button,
  ChipGroup,
  EmptyState,
  Header,
  IconButton,
  Page,
  QueryList,
  SearchField,
  Sheet,
  Skeleton,
} from '../../components';
import { spotImages } from '../../constants/art';
import { usePlants } from '../../hooks/queries/plants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGardenToday } from '../../hooks/useGardenToday';
import { NewPlantButtons } from './NewPlantButtons';
import { filterPlants, listZones, type PlantFilter } from '../../utils/plant-filter';
import { PlantTile } from './PlantTile';
import { styles } from './styles/PlantsScreen.styles';
import { getColumnCount, getNameFontSize } from './tile-layout';

const EMPTY_FILTER: PlantFilter = { searchText: '', zone: null };

export function PlantsScreen() {
  const { t } = useTranslation(['plants', 'library']);
  const navigation = useAppNavigation();
  const today = useGardenToday();
  const windowSize = useWindowDimensions();
  const addSheet = useDisclosure();
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const plantsQuery = usePlants();
  const plants = plantsQuery.data;
  const columnCount = useMemo(
    () => getColumnCount(plants?.map((plant) => plant.commonName) ?? [], windowSize),
    [plants, windowSize],
  );
  const zones = useMemo(() => listZones(plants ?? []), [plants]);
  // The selected zone disappears when its last plant is moved or deleted.
  if (filter.zone !== null && !zones.includes(filter.zone)) setFilter({ ...filter, zone: null });
  const matchingPlants = useMemo(() => filterPlants(plants ?? [], filter), [plants, filter]);
  const hasPlants = Boolean(plants?.length);

  // A filter would hide the plant that is about to be added.
  function startAddingPlant() {
    addSheet.close();
    setFilter(EMPTY_FILTER);
  }

  const emptyState = hasPlants ? (
    <EmptyState
      image={spotImages.magnifier}
      title={t('noMatches.title')}
      message={t('noMatches.message')}
    >
      <Button
        variant="outline"
        label={t('noMatches.action')}
        onPress={() => setFilter(EMPTY_FILTER)}
      />
    </EmptyState>
  ) : (
    <EmptyState image={spotImages.seedling} title={t('empty.title')} message={t('empty.message')}>
      <NewPlantButtons />
    </EmptyState>
  );

  return (
    <Page
      isScrollable={false}
      header={
        <Header
          title={t('title')}
          leadingAction={
            <IconButton
              icon="book-outline"
              label={t('library:title')}
              onPress={() => navigation.navigate('Library')}
            />
          }
          action={
            <IconButton
              icon="add"
              variant="filled"
              label={t('add.title')}
              onPress={addSheet.open}
            />
          }
        />
      }
    >
      {hasPlants && (
        <View style={styles.filters}>
          <View style={styles.search}>
            <SearchField
              label={t('search')}
              value={filter.searchText}
              onChange={(searchText) => setFilter({ ...filter, searchText })}
            />
          </View>
          {zones.length > 0 && (
            <ChipGroup
              isScrollable
              label={t('zones')}
              options={[
                { value: null, label: t('allZones') },
                ...zones.map((zone) => ({ value: zone, label: zone })),
              ]}
              value={filter.zone}
              onChange={(zone) => setFilter({ ...filter, zone })}
            />
          )}
        </View>
      )}
      <QueryList
        query={plantsQuery}
        items={matchingPlants}
        numColumns={columnCount}
        keyExtractor={(plant) => plant.id}
        renderItem={({ item }) => (
          <PlantTile
            plant={item}
            today={today}
            nameFontSize={getNameFontSize(item.commonName, columnCount, windowSize)}
          />
        )}
        skeleton={<Skeleton rowCount={3} columnCount={columnCount} rowHeight={150} />}
        emptyState={emptyState}
      />
      <Sheet isVisible={addSheet.isOpen} title={t('add.title')} onClose={addSheet.close}>
        <NewPlantButtons onNavigate={startAddingPlant} />
      </Sheet>
    </Page>
  );
}
