import type { Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, Touchable } from '../../components';
import { styles } from './styles/Heading.styles';
import { useTaskCompletion } from './useTaskCompletion';

interface CompleteAllButtonProps {
  /** The name of the day or zone. */
  groupName: string;
  tasks: Task[];
  today: string;
}

/** Leaves skipped waterings alone, and is hidden for a single task. */
export function CompleteAllButton({ groupName, tasks, today }: CompleteAllButtonProps) {
  const { t } = useTranslation('agenda');
  const plannedTasks = tasks.filter((task) => task.state !== 'skipped');
  const { isDone, canToggle, toggleCompletion } = useTaskCompletion(plannedTasks, today);
  if (plannedTasks.length < 2 || !canToggle) return null;

  const label = isDone ? t('undoAll') : t('completeAll');
  return (
    <Touchable
      aria-label={`${label}: ${groupName}`}
      onPress={toggleCompletion}
      style={styles.button}
    >
      <Icon name={isDone ? 'arrow-undo-outline' : 'checkmark-done'} size={18} color="primary" />
      <AppText variant="captionStrong" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}
