import type { ReportState } from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup, EmptyState, Header, Page, PagedList } from '../../components';
import { spotImages } from '../../constants/art';
import {
  useLiveModeration,
  useModerationActions,
  useReportedItems,
  useSuspendedUsers,
} from '../../hooks/queries/moderation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { styles } from '../../components/community/styles/Content.styles';
import { ModerationActionCard } from './ModerationActionCard';
import { ReportedItemCard } from './ReportedItemCard';
import { SuspendedUserCard } from './SuspendedUserCard';

const SEGMENTS = ['open', 'actioned', 'history', 'suspended'] as const;

export function ModerationScreen() {
  const { t } = useTranslation('moderation');
  const navigation = useAppNavigation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('open');
  useLiveModeration();

  return (
    <Page
      isScrollable={false}
      header={<Header title={t('queue.title')} onBack={navigation.goBack} />}
    >
      <View style={styles.listHeader}>
        <ChipGroup
          isScrollable
          label={t('queue.title')}
          options={SEGMENTS.map((value) => ({ value, label: t(`queue.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {(segment === 'open' || segment === 'actioned') && (
        <ReportedItemList key={segment} state={segment} />
      )}
      {segment === 'history' && <ActionList />}
      {segment === 'suspended' && <SuspendedUserList />}
    </Page>
  );
}

function ReportedItemList({ state }: { state: ReportState }) {
  const itemsQuery = useReportedItems(state);

  return (
    <PagedList
      query={itemsQuery}
      keyExtractor={(item) => item.targetId}
      renderItem={({ item }) => <ReportedItemCard item={item} hasOpenReports={state === 'open'} />}
      emptyState={<EmptyQueue />}
    />
  );
}

function ActionList() {
  const actionsQuery = useModerationActions();

  return (
    <PagedList
      query={actionsQuery}
      keyExtractor={(action) => action.id}
      renderItem={({ item }) => <ModerationActionCard entry={item} />}
      emptyState={<EmptyQueue />}
    />
  );
}

function SuspendedUserList() {
  const usersQuery = useSuspendedUsers();

  return (
    <PagedList
      query={usersQuery}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => <SuspendedUserCard user={item} />}
      emptyState={<EmptyQueue />}
    />
  );
}

function EmptyQueue() {
  const { t } = useTranslation('moderation');
  return (
    <EmptyState
      image={spotImages.trophy}
      title={t('queue.emptyTitle')}
      message={t('queue.emptyMessage')}
    />
  );
}
