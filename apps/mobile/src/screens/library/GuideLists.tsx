import { GUIDE_CATEGORIES, type GuideCategory, type GuideSummary } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ChipGroup, ListItem, QueryList, type QueryState } from '../../components';
import { NoMatches } from '../../components/community/NoMatches';
import { useGuidesById, useGuideSearch } from '../../hooks/queries/guides';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from './styles/Library.styles';

/** The stored guides by category, so it also works offline. */
export function GuideDirectory() {
  const { t } = useTranslation(['guides', 'plants']);
  const guidesQuery = useGuidesById();
  const [selectedCategory, setSelectedCategory] = useState<GuideCategory | null>(null);
  const allGuides = [...(guidesQuery.data?.values() ?? [])];
  const guides = (selectedCategory ? [selectedCategory] : GUIDE_CATEGORIES).flatMap((category) =>
    allGuides.filter((guide) => guide.category === category),
  );

  return (
    <>
      <View style={styles.chipBar}>
        <ChipGroup
          isScrollable
          label={t('title')}
          options={[
            { value: null, label: t('plants:allZones') },
            ...GUIDE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) })),
          ]}
          value={selectedCategory}
          onChange={setSelectedCategory}
        />
      </View>
      <GuideList key={selectedCategory} query={guidesQuery} guides={guides} />
    </>
  );
}

export function GuideSearchResults({ searchText }: { searchText: string }) {
  const searchQuery = useGuideSearch(searchText);

  return <GuideList query={searchQuery} guides={searchQuery.data ?? []} />;
}

function GuideList({ query, guides }: { query: QueryState<unknown>; guides: GuideSummary[] }) {
  const navigation = useAppNavigation();

  return (
    <QueryList
      query={query}
      items={guides}
      keyExtractor={(guide) => guide.id}
      renderItem={({ item }) => (
        <View style={styles.guideRow}>
          <ListItem
            title={item.title}
            onPress={() => navigation.navigate('Guide', { guideId: item.id })}
          >
            <AppText variant="caption" color="secondary" numberOfLines={2}>
              {item.lead}
            </AppText>
          </ListItem>
        </View>
      )}
      emptyState={<NoMatches />}
    />
  );
}
