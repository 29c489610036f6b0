import type { LockedGarden } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Page } from '../../components';
import { spotImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ContentMenu } from '../../components/moderation/ContentMenu';
import { FollowButton } from './FollowButton';
import { getGardenTarget } from '../../utils/showcase';

export function LockedGardenPage({ garden }: { garden: LockedGarden }) {
  const { t } = useTranslation('gardenPage');
  const { goBack } = useAppNavigation();
  const menu = <ContentMenu {...getGardenTarget(garden)} onRemoved={goBack} />;

  return (
    <Page header={<Header title={garden.name} onBack={goBack} action={menu} />}>
      <EmptyState
        image={spotImages.lock}
        title={garden.followState === 'requested' ? t('locked.requested') : t('locked.title')}
        message={t('locked.message', { name: garden.ownerName })}
      >
        <FollowButton garden={garden} />
      </EmptyState>
    </Page>
  );
}
