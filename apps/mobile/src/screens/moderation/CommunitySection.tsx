import type { User } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { LinkRow, RowGroup } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function CommunitySection({ user }: { user: User }) {
  const { t } = useTranslation(['moderation', 'community']);
  const navigation = useAppNavigation();

  return (
    <RowGroup icon="people-outline" title={t('community:title')}>
      <LinkRow label={t('rules.title')} onPress={() => navigation.navigate('CommunityRules')} />
      <LinkRow label={t('blocked.title')} onPress={() => navigation.navigate('BlockedUsers')} />
      {user.role === 'moderator' && (
        <LinkRow label={t('queue.title')} onPress={() => navigation.navigate('Moderation')} />
      )}
    </RowGroup>
  );
}
