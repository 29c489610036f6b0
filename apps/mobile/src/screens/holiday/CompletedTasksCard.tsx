import type { Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useGardenToday } from '../../hooks/useGardenToday';
import { TaskSummary } from '../../components/agenda/TaskSummary';
import { useTaskText } from '../../hooks/agenda/useTaskText';

export function CompletedTasksCard({ tasks }: { tasks: Task[] }) {
  const { t } = useTranslation('holiday');
  const today = useGardenToday();

  return (
    <Card title={t('completed.title')}>
      {tasks.length === 0 && <AppText color="secondary">{t('completed.empty')}</AppText>}
      {tasks.map((task) => (
        <CompletedTaskRow key={task.id} task={task} today={today} />
      ))}
    </Card>
  );
}

function CompletedTaskRow({ task, today }: { task: Task; today: string }) {
  const { formatDayAndTime } = useFormatters();
  const text = useTaskText(task, today);
  const reasons = task.completedAt ? [{ text: formatDayAndTime(new Date(task.completedAt)) }] : [];

  return (
    <View accessible>
      <TaskSummary task={task} text={{ ...text, reasons }} today={today} />
    </View>
  );
}
