import type { Task } from '@plotling/contract';
import { View } from 'react-native';
import { Icon, Touchable } from '..';
import { useTaskCompletion } from '../../hooks/agenda/useTaskCompletion';
import { styles } from './styles/TaskRow.styles';

interface TaskCheckboxProps {
  label: string;
  tasks: Task[];
  today: string;
  onToggle?(taskIds: string[]): void;
}

/** Completes the open ones among `tasks`, or reopens them once all are done. */
export function TaskCheckbox({ label, tasks, today, onToggle }: TaskCheckboxProps) {
  const { isDone, canToggle, toggleCompletion } = useTaskCompletion(tasks, today);

  function toggleTasks() {
    onToggle?.(tasks.map((task) => task.id));
    toggleCompletion();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      disabled={!canToggle}
      onPress={toggleTasks}
      style={styles.checkTarget}
    >
      <View style={[styles.checkbox, isDone && styles.checkedBox]}>
        {isDone && <Icon name="checkmark" size={20} color="inverse" />}
      </View>
    </Touchable>
  );
}
