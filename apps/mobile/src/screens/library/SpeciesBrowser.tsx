import { LIVING_STATUSES, type CareSheetListItem, type SpeciesFilter } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, ListItem, PagedList, PlantSprite, Tag } from '../../components';
import { ProvenanceNote } from '../../components/guides/ProvenanceNote';
import { spotImages } from '../../constants/art';
import { useCareSheets } from '../../hooks/queries/care';
import { usePlants } from '../../hooks/queries/plants';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SpeciesFilterBar } from './SpeciesFilterBar';
import { styles } from './styles/Library.styles';

export function SpeciesBrowser({ searchText }: { searchText: string }) {
  const { t } = useTranslation(['library', 'plants']);
  const [filter, setFilter] = useState<SpeciesFilter>({});
  const sheetsQuery = useCareSheets({ ...filter, q: searchText });
  const livingPlants = usePlants().data?.filter((plant) => LIVING_STATUSES.includes(plant.status));
  const ownSpeciesNames = new Set(livingPlants?.map((plant) => plant.speciesName));

  return (
    <>
      <SpeciesFilterBar filter={filter} onChange={setFilter} />
      <PagedList
        query={sheetsQuery}
        keyExtractor={(species) => species.speciesName}
        renderItem={({ item }) => (
          <SpeciesRow species={item} isOwned={ownSpeciesNames.has(item.speciesName)} />
        )}
        ListHeaderComponent={
          filter.pets && (
            <View style={styles.chipBar}>
              <ProvenanceNote />
            </View>
          )
        }
        emptyState={
          <EmptyState image={spotImages.magnifier} title={t('plants:noMatches.title')}>
            {Object.values(filter).some(Boolean) && (
              <Button variant="outline" label={t('clearFilters')} onPress={() => setFilter({})} />
            )}
          </EmptyState>
        }
      />
    </>
  );
}

function SpeciesRow({ species, isOwned }: { species: CareSheetListItem; isOwned: boolean }) {
  const { t } = useTranslation('film');
  const navigation = useAppNavigation();
  const { speciesName, scientificName = speciesName, commonName } = species;

  return (
    <ListItem
      leading={<PlantSprite plant={species} size={48} />}
      title={commonName}
      subtitle={scientificName === commonName ? undefined : scientificName}
      onPress={() => navigation.navigate('Species', { speciesName })}
    >
      {isOwned && (
        <View style={styles.tag}>
          <Tag tone="water" label={t('alreadyInGarden')} />
        </View>
      )}
    </ListItem>
  );
}
