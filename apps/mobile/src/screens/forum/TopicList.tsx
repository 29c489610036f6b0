import type { ForumCategory } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ChipGroup,
  EmptyState,
  IconButton,
  PagedList,
  SearchField,
  Skeleton,
} from '../../components';
import { spotImages } from '../../constants/art';
import { useTopics } from '../../hooks/queries/forum';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { NoMatches } from '../../components/community/NoMatches';
import { styles } from '../../components/community/styles/Content.styles';
import { useCommunityParams } from '../../hooks/community/useCommunityParams';
import { TopicRow } from './TopicRow';
import { useCategoryOptions } from './useCategoryOptions';

type TopicListFilter = ForumCategory | 'own' | undefined;

export function TopicList() {
  const { t } = useTranslation('forum');
  const navigation = useAppNavigation();
  const categoryOptions = useCategoryOptions();
  const { forumCategory: category, setParams } = useCommunityParams();
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim());
  const [scope, setScope] = useState<'own'>();
  const topicsQuery = useTopics({ category, scope, q: searchText || undefined });

  function selectFilter(filter: TopicListFilter) {
    setScope(filter === 'own' ? filter : undefined);
    setParams({ forumCategory: filter === 'own' ? undefined : filter });
  }

  return (
    <PagedList
      query={topicsQuery}
      keyExtractor={(topic) => topic.id}
      renderItem={({ item }) => <TopicRow topic={item} />}
      skeleton={<Skeleton rowHeight={130} />}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <SearchField label={t('search')} value={inputText} onChange={setInputText} />
          <View style={styles.fullBleed}>
            <ChipGroup<TopicListFilter>
              isScrollable
              label={t('category')}
              options={[
                { value: undefined, label: t('allCategories') },
                { value: 'own', label: t('ownTopics') },
                ...categoryOptions,
              ]}
              value={scope ?? category}
              onChange={selectFilter}
            />
          </View>
        </View>
      }
      emptyState={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState image={spotImages.speech} title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button
              label={t('startFirst')}
              onPress={() => navigation.navigate('NewTopic', { category })}
            />
          </EmptyState>
        )
      }
    />
  );
}

export function NewTopicButton() {
  const { t } = useTranslation('forum');
  const navigation = useAppNavigation();
  const { forumCategory: category } = useCommunityParams();

  return (
    <IconButton
      icon="add"
      variant="filled"
      label={t('new')}
      onPress={() => navigation.navigate('NewTopic', { category })}
    />
  );
}
