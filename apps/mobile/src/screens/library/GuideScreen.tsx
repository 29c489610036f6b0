import type { LocalizedGuide } from '@plotling/contract';
import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  EmptyState,
  Header,
  NumberedSteps,
  Page,
  QueryView,
  Skeleton,
} from '../../components';
import { GuideLinksCard } from '../../components/guides/GuideLinksCard';
import { ProvenanceNote } from '../../components/guides/ProvenanceNote';
import { spotImages } from '../../constants/art';
import { useGuidesById } from '../../hooks/queries/guides';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from './styles/GuideScreen.styles';

export function GuideScreen({ route }: StaticScreenProps<{ guideId: string }>) {
  const { t } = useTranslation(['guides', 'errors']);
  const navigation = useAppNavigation();
  const guidesQuery = useGuidesById();
  const guide = guidesQuery.data?.get(route.params.guideId);

  return (
    <Page header={<Header title={t('guide')} onBack={navigation.goBack} />}>
      <QueryView query={guidesQuery} skeleton={<Skeleton rowCount={3} rowHeight={160} />}>
        {() =>
          guide ? (
            <GuideCards guide={guide} />
          ) : (
            <EmptyState image={spotImages.signpost} title={t('errors:notFound')} />
          )
        }
      </QueryView>
    </Page>
  );
}

function GuideCards({ guide }: { guide: LocalizedGuide }) {
  const { t } = useTranslation('guides');

  return (
    <>
      <Card title={guide.title}>
        <AppText variant="bodyStrong">{guide.lead}</AppText>
        <NumberedSteps steps={guide.steps} />
      </Card>
      <Card style={styles.mistake}>
        <AppText role="heading" variant="heading" color="care">
          {t('mistake')}
        </AppText>
        <AppText>{guide.mistake}</AppText>
      </Card>
      <GuideLinksCard title={t('related')} guideIds={guide.relatedIds} />
      <ProvenanceNote />
    </>
  );
}
