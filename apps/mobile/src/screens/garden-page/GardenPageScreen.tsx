import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QueryPage, Skeleton } from '../../components';
import { useGardenPage } from '../../hooks/queries/garden-pages';
import { useUser } from '../../hooks/queries/user';
import { GardenShowcase, type ShowcaseSegment } from './GardenShowcase';
import { LockedGardenPage } from './LockedGardenPage';

type GardenPageParams = { gardenId: string; segment?: ShowcaseSegment; commentId?: string };

export function GardenPageScreen({ route }: StaticScreenProps<GardenPageParams>) {
  return <GardenPage {...route.params} />;
}

export function MyPageScreen() {
  const gardenId = useUser().data?.gardenId;
  return gardenId ? <GardenPage gardenId={gardenId} /> : null;
}

function GardenPage({ gardenId, segment = 'posts', commentId }: GardenPageParams) {
  const { t } = useTranslation('garden');
  const gardenQuery = useGardenPage(gardenId);

  return (
    <QueryPage
      title={t('title')}
      query={gardenQuery}
      skeleton={<Skeleton rowCount={3} rowHeight={200} />}
    >
      {(garden) =>
        garden.access === 'locked' ? (
          <LockedGardenPage garden={garden} />
        ) : (
          <GardenShowcase garden={garden} initialSegment={segment} initialCommentId={commentId} />
        )
      }
    </QueryPage>
  );
}
