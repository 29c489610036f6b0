import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Header, Page, PagedList, SearchField } from '../../components';
import { useFollowedGardens, useGardenSearch } from '../../hooks/queries/garden-pages';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { NoMatches } from '../../components/community/NoMatches';
import { SectionHeading } from '../../components/community/SectionHeading';
import { styles } from '../../components/community/styles/Content.styles';
import { GardenRow } from '../../components/garden-page/GardenRow';
import { GardenSuggestions } from '../../components/garden-page/GardenSuggestions';

export function FindGardensScreen() {
  const { t } = useTranslation(['community', 'garden']);
  const navigation = useAppNavigation();
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim());

  return (
    <Page
      isScrollable={false}
      header={<Header title={t('find.title')} onBack={navigation.goBack} />}
    >
      <View style={styles.filterBar}>
        <SearchField label={t('garden:name')} value={inputText} onChange={setInputText} />
      </View>
      {searchText ? <SearchResults searchText={searchText} /> : <GardenDirectory />}
    </Page>
  );
}

function SearchResults({ searchText }: { searchText: string }) {
  const searchQuery = useGardenSearch(searchText);

  return (
    <PagedList
      query={searchQuery}
      keyExtractor={(garden) => garden.id}
      renderItem={({ item }) => <GardenRow garden={item} />}
      emptyState={<NoMatches />}
    />
  );
}

function GardenDirectory() {
  const { t } = useTranslation('community');
  const followedQuery = useFollowedGardens();

  return (
    <PagedList
      query={followedQuery}
      keyExtractor={(garden) => garden.id}
      renderItem={({ item }) => <GardenRow garden={item} />}
      emptyState={<AppText color="secondary">{t('feed.emptyMessage')}</AppText>}
      ListHeaderComponent={
        <>
          <GardenSuggestions />
          <SectionHeading>{t('find.followed')}</SectionHeading>
        </>
      }
    />
  );
}
