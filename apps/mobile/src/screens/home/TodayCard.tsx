import { HOME_TASK_LIMIT, type Home } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, Tag } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGardenToday } from '../../hooks/useGardenToday';
import { TaskRow } from '../../components/agenda/TaskRow';
import { WeatherCredit } from '../../components/agenda/WeatherCredit';
import { styles } from '../../components/home/styles/TodayCard.styles';
import { useTodayTasks } from './useTodayTasks';

export function TodayCard({ home }: { home: Home }) {
  const { t } = useTranslation(['home', 'plants']);
  const navigation = useAppNavigation();
  const today = useGardenToday();
  const { tasks, dueTaskCount, retainTask } = useTodayTasks(home, today);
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

      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} today={today} onToggle={retainTask} />
      ))}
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
