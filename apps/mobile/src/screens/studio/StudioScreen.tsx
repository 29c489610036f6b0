import { REEL_TEMPLATES } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, EmptyState, Header, Page, PagedList } from '../../components';
import { spotImages } from '../../constants/art';
import { useReels } from '../../hooks/queries/reels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OfflinePage } from './OfflinePage';
import { ReelRow } from './ReelRow';
import { styles } from './styles/StudioScreen.styles';
import { TemplateRow } from './TemplateRow';

export function StudioScreen() {
  const { t } = useTranslation('studio');
  const navigation = useAppNavigation();
  const reelsQuery = useReels();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflinePage />;

  return (
    <Page header={<Header title={t('title')} onBack={navigation.goBack} />} isScrollable={false}>
      <PagedList
        query={reelsQuery}
        keyExtractor={(reel) => reel.id}
        renderItem={({ item }) => <ReelRow reel={item} />}
        ListHeaderComponent={
          <View style={styles.templates}>
            {REEL_TEMPLATES.map((template) => (
              <TemplateRow
                key={template}
                template={template}
                hint={t(`templateHints.${template}`)}
              />
            ))}
            <AppText role="heading" variant="heading" style={styles.listHeading}>
              {t('list.title')}
            </AppText>
          </View>
        }
        emptyState={
          <EmptyState
            image={spotImages.film}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
    </Page>
  );
}
