import type { Species, SpeciesMatch } from '@plotling/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, ListItem, PlantSprite, QueryView, SearchField, Sprite } from '..';
import { spotImages } from '../../constants/art';
import { useSpeciesSearch, useSpeciesSelection } from '../../hooks/queries/species';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { styles } from './styles/SpeciesSearch.styles';
import { formatCultivarName } from '../../utils/cultivar-name';

interface SpeciesSearchProps {
  /** Shown until a name is typed. The keyboard then starts closed, so that it covers nothing. */
  placeholder?: ReactNode;
  /** Returns the title of the row that selects `typedName` without a care sheet. */
  formatFreeText(typedName: string): string;
  /** `species` is undefined when `speciesName` is free text. */
  onSelect(speciesName: string, species?: Species, variety?: string): void;
}

export function SpeciesSearch({ placeholder, ...props }: SpeciesSearchProps) {
  const { t } = useTranslation('plants');
  const [typedText, setTypedText] = useState('');
  const typedName = typedText.trim();
  const searchText = useDebouncedValue(typedName);

  return (
    <>
      <SearchField
        autoFocus={!placeholder}
        label={t('speciesSearch.label')}
        value={typedText}
        onChange={setTypedText}
      />
      {typedName === '' || searchText === '' ? (
        (placeholder ?? (
          <EmptyState
            image={spotImages.magnifier}
            title={t('speciesSearch.title')}
            message={t('speciesSearch.message')}
          />
        ))
      ) : (
        <SpeciesResults {...props} searchText={searchText} />
      )}
    </>
  );
}

function SpeciesResults({
  searchText,
  formatFreeText,
  onSelect,
}: SpeciesSearchProps & { searchText: string }) {
  const { t } = useTranslation('plants');
  const searchQuery = useSpeciesSearch(searchText);
  const selection = useSpeciesSelection();

  function selectMatch({ speciesName, variety }: SpeciesMatch) {
    selection.mutate(speciesName, {
      onSuccess: (species) => onSelect(speciesName, species, variety ?? undefined),
    });
  }

  function describeMatch({ speciesName, scientificName, fallbackGenus, variety }: SpeciesMatch) {
    return fallbackGenus
      ? t('speciesSearch.genusCare', { genus: fallbackGenus })
      : formatCultivarName(scientificName ?? speciesName, variety);
  }

  return (
    <QueryView query={searchQuery}>
      {(result) => (
        <View style={styles.results}>
          {result.matches.map((species) => (
            <ListItem
              key={species.speciesName}
              leading={<PlantSprite plant={species} size={48} />}
              title={species.commonName}
              subtitle={describeMatch(species)}
              onPress={() => selectMatch(species)}
            />
          ))}
          {!result.matches.some((species) => species.isExactMatch) && (
            <ListItem
              leading={<Sprite source={spotImages.seedling} size={48} />}
              title={formatFreeText(result.searchText)}
              subtitle={t('speciesSearch.addAsTypedHint')}
              onPress={() => onSelect(result.searchText)}
            />
          )}
        </View>
      )}
    </QueryView>
  );
}
