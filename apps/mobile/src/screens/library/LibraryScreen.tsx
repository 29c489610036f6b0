import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header, Page, SearchField, Segments } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { GuideDirectory, GuideSearchResults } from './GuideLists';
import { SpeciesBrowser } from './SpeciesBrowser';
import { styles } from './styles/Library.styles';

export function LibraryScreen() {
  const { t } = useTranslation(['library', 'plants', 'guides']);
  const navigation = useAppNavigation();
  const [segment, setSegment] = useState<'plants' | 'guides'>('plants');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const guideList = searchText ? (
    <GuideSearchResults searchText={searchText} />
  ) : (
    <GuideDirectory />
  );

  return (
    <Page isScrollable={false} header={<Header title={t('title')} onBack={navigation.goBack} />}>
      <View style={styles.searchBar}>
        <Segments
          label={t('title')}
          options={
            [
              { value: 'plants', label: t('plants:title') },
              { value: 'guides', label: t('guides:title') },
            ] as const
          }
          value={segment}
          onChange={setSegment}
        />
        <SearchField
          label={segment === 'plants' ? t('plants:speciesSearch.label') : t('guides:search')}
          value={typedText}
          onChange={setTypedText}
        />
      </View>
      {segment === 'plants' ? <SpeciesBrowser searchText={searchText} /> : guideList}
    </Page>
  );
}
