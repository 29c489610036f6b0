import type { CareProfile, Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { Button, QueryView, Skeleton } from '..';
import { useScheduleFacts } from '../../hooks/care-sheet/useScheduleFacts';
import { useSiteFacts } from '../../hooks/care-sheet/useSiteFacts';
import { usePlantCare } from '../../hooks/queries/care';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ProvenanceNote } from '../guides/ProvenanceNote';
import { CareFactCard } from './CareFactCard';
import { GenusNotice } from './GenusNotice';
import { ToxicityCard } from './ToxicityCard';
import { WeedNotices } from './WeedNotices';

/** The main facts of a plant's care sheet, and the way to all of them. */
export function CareSheetCards({ plant }: { plant: Plant }) {
  const careQuery = usePlantCare(plant);

  return (
    <QueryView query={careQuery} skeleton={<Skeleton rowCount={2} rowHeight={160} />}>
      {(profile) => (
        <>
          <GenusNotice species={profile} />
          <WeedNotices species={profile} />
          <MainFactsCard plantId={plant.id} profile={profile} />
          <ToxicityCard profile={profile} />
        </>
      )}
    </QueryView>
  );
}

function MainFactsCard({ plantId, profile }: { plantId: string; profile: CareProfile }) {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const listScheduleFacts = useScheduleFacts(profile);
  const { light } = useSiteFacts(profile);

  return (
    <CareFactCard
      title={t('title')}
      facts={[light, ...listScheduleFacts('feed', 'repot', 'mow', 'prune', 'harvest')]}
    >
      <Button
        variant="outline"
        icon="book-outline"
        label={t('allFacts')}
        onPress={() => navigation.navigate('PlantCare', { plantId })}
      />
      <ProvenanceNote />
    </CareFactCard>
  );
}
