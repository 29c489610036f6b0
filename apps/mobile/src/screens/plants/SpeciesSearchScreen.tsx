import type { Photo, Species } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  Header,
  ListItem,
  Page,
  PlantSprite,
  QueryView,
  SearchField,
  Sprite,
} from '../../components';
import { spotImages } from '../../constants/art';
import { useSpeciesSearch } from '../../hooks/queries/species';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { styles } from './styles/SpeciesSearchScreen.styles';

type Props = StaticScreenProps<{ photo: Photo } | undefined>;

export function SpeciesSearchScreen({ route }: Props) {
  const { t } = useTranslation('plants');
  const navigation = useAppNavigation();
  const [typedText, setTypedText] = useState('');
  const typedName = typedText.trim();
  const searchText = useDebouncedValue(typedName);

  function openForm(speciesName: string, species?: Species) {
    navigation.navigate('NewPlant', { speciesName, species, photo: route.params?.photo });
  }

  return (
    <Page header={<Header title={t('add.byName')} onBack={navigation.goBack} />}>
      <SearchField
        autoFocus
        label={t('speciesSearch.label')}
        value={typedText}
        onChange={setTypedText}
      />
      {typedName === '' || searchText === '' ? (
        <EmptyState
          image={spotImages.magnifier}
          title={t('speciesSearch.title')}
          message={t('speciesSearch.message')}
        />
      ) : (
        <SpeciesResults searchText={searchText} onSelect={openForm} />
      )}
    </Page>
  );
}

interface SpeciesResultsProps {
  searchText: string;
  onSelect(speciesName: string, species?: Species): void;
}

function SpeciesResults({ searchText, onSelect }: SpeciesResultsProps) {
  const { t } = useTranslation('plants');
  const searchQuery = useSpeciesSearch(searchText);

  return (
    <QueryView query={searchQuery}>
      {(result) => (
        <View style={styles.results}>
          {result.matches.map((species) => (
            <ListItem
              key={species.speciesName}
              leading={<PlantSprite plant={species} size={48} />}
              title={species.commonName}
              subtitle={species.speciesName}
              onPress={() => onSelect(species.speciesName, species)}
            />
          ))}
          {!result.matches.some((species) => species.isExactMatch) && (
            <ListItem
              leading={<Sprite source={spotImages.seedling} size={48} />}
              title={t('speciesSearch.addAsTyped', { name: result.searchText })}
              subtitle={t('speciesSearch.addAsTypedHint')}
              onPress={() => onSelect(result.searchText)}
            />
          )}
        </View>
      )}
    </QueryView>
  );
}
