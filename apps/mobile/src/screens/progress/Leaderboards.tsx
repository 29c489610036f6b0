import {
  addDays,
  LEADERBOARD_SCOPES,
  type Leaderboard,
  type LeaderboardScope,
} from '@plotling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, ChipGroup, EmptyState, Notice, QueryView } from '../../components';
import { spotImages } from '../../constants/art';
import { useLeaderboard } from '../../hooks/queries/progress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/details';
import { LeaderboardRow } from './LeaderboardRow';
import { styles } from './styles/Leaderboard.styles';

export function Leaderboards() {
  const { t } = useTranslation('progress');
  const [scope, setScope] = useState<LeaderboardScope>('friends');
  const query = useLeaderboard(scope);

  return (
    <>
      <ChipGroup
        label={t('sections.leaderboard')}
        options={LEADERBOARD_SCOPES.map((value) => ({ value, label: t(`leaderboard.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <QueryView query={query}>
        {(leaderboard) => <Standings scope={scope} leaderboard={leaderboard} />}
      </QueryView>
    </>
  );
}

function Standings({ scope, leaderboard }: { scope: LeaderboardScope; leaderboard: Leaderboard }) {
  const { t } = useTranslation(['progress', 'community', 'settings']);
  const navigation = useAppNavigation();
  const { formatDayAndMonth } = useFormatters();
  const { items, ownEntry, isOwnEntryShared, weekStartsOn, regionName } = leaderboard;
  const week = t('leaderboard.week', {
    from: formatDayAndMonth(weekStartsOn),
    to: formatDayAndMonth(addDays(weekStartsOn, 6)),
  });

  return (
    <>
      <AppText role="heading" variant="heading">
        {t('leaderboard.ownRank')}
      </AppText>
      <Card style={styles.card}>
        <LeaderboardRow entry={ownEntry} isOwn />
      </Card>
      {!isOwnEntryShared && (
        <Notice tone="neutral" icon="eye-off-outline" message={t('leaderboard.notShared')}>
          <Button
            variant="plain"
            icon="settings-outline"
            label={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </Notice>
      )}
      <AppText variant="captionStrong" color="secondary">
        {scope === 'region' ? joinDetails(regionName, week) : week}
      </AppText>
      {items.some((entry) => entry.userId !== ownEntry.userId) ? (
        <Card style={styles.card}>
          {items.map((entry) => (
            <LeaderboardRow
              key={entry.userId}
              entry={entry}
              isOwn={entry.userId === ownEntry.userId}
            />
          ))}
        </Card>
      ) : (
        <EmptyState
          image={spotImages.trophy}
          title={t('leaderboard.emptyTitle')}
          message={t(scope === 'friends' ? 'leaderboard.noFriends' : 'leaderboard.noOthers')}
        >
          {scope === 'friends' && (
            <Button
              icon="search"
              label={t('community:find.title')}
              onPress={() => navigation.navigate('FindGardens')}
            />
          )}
        </EmptyState>
      )}
    </>
  );
}
