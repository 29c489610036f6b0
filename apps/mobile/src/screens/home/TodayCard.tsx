import { HOME_TASK_LIMIT, type Home } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Tag } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGardenToday } from '../../hooks/useGardenToday';
import { useOpenRounds } from '../../hooks/agenda/useOpenRounds';
import { RoundRow } from '../../components/agenda/RoundRow';
import { TaskRow } from '../../components/agenda/TaskRow';
import { WeatherCredit } from '../../components/agenda/WeatherCredit';
import { styles } from '../../components/home/styles/TodayCard.styles';
import { useTodayTasks } from './useTodayTasks';

/** Home is not a virtualized list, so the rest of a larger round is in the agenda. */
const MAX_ROUND_TASK_COUNT = 30;

export function TodayCard({ home }: { home: Home }) {
  const { t } = useTranslation(['home', 'plants']);
  const navigation = useAppNavigation();
  const today = useGardenToday();
  const { entries: closedEntries, dueTaskCount, retainTasks } = useTodayTasks(home, today);
  const { entries, openKeys, toggleRound } = useOpenRounds(closedEntries, MAX_ROUND_TASK_COUNT);
  const hasPlants = home.plantCount > 0;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {hasPlants ? t('today') : t('plants:empty.title')}
        </AppText>
        <Tag
          tone={dueTaskCount > 0 ? 'care' : 'leaf'}
          label={t('taskCount', { count: dueTaskCount })}
        />
      </View>

      {!hasPlants && (
        <>
          <AppText variant="caption" color="secondary" style={styles.message}>
            {t('plants:empty.message')}
          </AppText>
          <Button
            icon="camera"
            label={t('plants:add.scan')}
            onPress={() => navigation.navigate('Scan')}
          />
        </>
      )}
      {hasPlants && dueTaskCount === 0 && (
        <AppText color="secondary" style={styles.message}>
          {t('allDone')}
        </AppText>
      )}

      {entries.map((entry) =>
        entry.type === 'round' ? (
          <RoundRow
            key={entry.key}
            round={entry}
            today={today}
            isExpanded={openKeys.includes(entry.key)}
            onPress={toggleRound}
            onToggle={retainTasks}
          />
        ) : (
          <TaskRow
            key={entry.key}
            task={entry.task}
            today={today}
            isInRound={entry.isInRound}
            onToggle={retainTasks}
          />
        ),
      )}
      {dueTaskCount > HOME_TASK_LIMIT && (
        <Button
          variant="plain"
          label={t('openAgenda')}
          onPress={() =>
            navigation.navigate('Dock', { screen: 'Agenda', params: { view: 'list' } })
          }
        />
      )}
      <WeatherCredit />
    </Card>
  );
}
