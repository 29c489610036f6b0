import type { Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, Touchable } from '../../components';
import { isInSeasonAfter, isTaskOpen } from '../../utils/task-state';
import { showWarningToast } from '../../utils/toasts';
import { styles } from './styles/Heading.styles';
import { useTaskCompletion } from '../../hooks/agenda/useTaskCompletion';

interface CompleteAllButtonProps {
  /** The name of the day or zone. */
  groupName: string;
  /** The day under which `tasks` are listed. */
  date: string;
  tasks: Task[];
  today: string;
}

/** Excludes skipped waterings and tasks in season after `date`. Hidden for a single task. */
export function CompleteAllButton({ groupName, date, tasks, today }: CompleteAllButtonProps) {
  const { t } = useTranslation('agenda');
  const plannedTasks = tasks.filter(
    (task) => task.state !== 'skipped' && !isInSeasonAfter(task, date),
  );
  const { isDone, canToggle, toggleCompletion } = useTaskCompletion(plannedTasks, today);
  if (plannedTasks.length < 2 || !canToggle) return null;

  function toggleTasks() {
    toggleCompletion();
    const hasOpenSeasonTask = tasks.some((task) => isTaskOpen(task) && isInSeasonAfter(task, date));
    if (!isDone && hasOpenSeasonTask) showWarningToast(t('seasonTasksKept'));
  }

  const label = isDone ? t('undoAll') : t('completeAll');
  return (
    <Touchable aria-label={`${label}: ${groupName}`} onPress={toggleTasks} style={styles.button}>
      <Icon name={isDone ? 'arrow-undo-outline' : 'checkmark-done'} size={18} color="primary" />
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}
