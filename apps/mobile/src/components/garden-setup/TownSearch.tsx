import type { Town } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, ListItem, QueryView, SearchField } from '..';
import { useTownSearch } from '../../hooks/queries/gardens';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatPlaceName, listTownQualifiers } from '../../utils/place';
import { styles } from './styles/TownSearch.styles';

interface TownSearchProps {
  onSelect(town: Town): void;
}

export function TownSearch({ onSelect }: TownSearchProps) {
  const { t } = useTranslation('garden');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  return (
    <View style={styles.search}>
      <SearchField autoFocus label={t('place.town')} value={typedText} onChange={setTypedText} />
      {searchText === '' ? (
        <AppText variant="caption" color="secondary">
          {t('place.townHint')}
        </AppText>
      ) : (
        <TownResults searchText={searchText} onSelect={onSelect} />
      )}
    </View>
  );
}

function TownResults({ searchText, onSelect }: TownSearchProps & { searchText: string }) {
  const { t } = useTranslation('garden');
  const townsQuery = useTownSearch(searchText);

  if (townsQuery.data?.length === 0) {
    return (
      <AppText variant="caption" color="secondary">
        {t('place.noTowns')}
      </AppText>
    );
  }

  return (
    <QueryView query={townsQuery}>
      {(towns) =>
        towns.map((town) => (
          <ListItem
            key={`${town.name},${town.lat},${town.lng}`}
            leading={<Icon name="location-outline" color="selected" />}
            title={town.name}
            subtitle={formatPlaceName(...listTownQualifiers(town, t))}
            onPress={() => onSelect(town)}
          />
        ))
      }
    </QueryView>
  );
}
