import type { Task } from '@plotling/contract';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Touchable } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isTaskOpen } from '../../utils/task-state';
import { MoistSnoozeButton } from '../soil/MoistSnoozeButton';
import { styles } from './styles/TaskRow.styles';
import { TaskSheet } from './TaskSheet';
import { TaskSummary } from './TaskSummary';
import { useTaskCompletion } from '../../hooks/agenda/useTaskCompletion';
import { useTaskText } from '../../hooks/agenda/useTaskText';
import { getTaskAppearance } from '../../constants/task-appearances';

interface TaskRowProps {
  /** From `useTasks`, so that it includes the completion queue. */
  task: Task;
  today: string;
  /** Hides the checkbox. */
  isLocked?: boolean;
  onToggle?(taskId: string): void;
}

export const TaskRow = memo(function TaskRow({ task, today, isLocked, onToggle }: TaskRowProps) {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const text = useTaskText(task, today);
  const { isDone, canToggle, toggleCompletion } = useTaskCompletion([task], today);
  // The sheet keeps its own task, since the list may recycle this row while it is open.
  const [sheet, setSheet] = useState<{ task: Task; isVisible: boolean } | null>(null);
  const { tapTarget, isAnsweredElsewhere } = getTaskAppearance(task);
  const targetPlantId = tapTarget === 'plant' ? task.plantId : null;

  function openSheet() {
    setSheet({ task, isVisible: true });
  }

  function openTask() {
    if (targetPlantId) navigation.navigate('PlantDetail', { plantId: targetPlantId });
    else openSheet();
  }

  function toggleTask() {
    onToggle?.(task.id);
    toggleCompletion();
  }

  return (
    <View style={[styles.row, !isTaskOpen(task) && styles.mutedRow]}>
      <View style={styles.controls}>
        <Touchable onPress={openTask} style={styles.summary}>
          <TaskSummary task={task} text={text} today={today} maxDetailLines={3} />
        </Touchable>
        <View style={styles.actions}>
          {!isLocked && !isAnsweredElsewhere && (
            <Touchable
              role="checkbox"
              aria-label={`${text.action}: ${text.subject}`}
              aria-checked={isDone}
              disabled={!canToggle}
              onPress={toggleTask}
              style={styles.checkTarget}
            >
              <View style={[styles.checkbox, isDone && styles.checkedBox]}>
                {isDone && <Icon name="checkmark" size={20} color="inverse" />}
              </View>
            </Touchable>
          )}
          {targetPlantId !== null && !isDone && (
            <IconButton
              icon="alarm-outline"
              color="secondary"
              label={`${t('snooze.title')}: ${text.subject}`}
              onPress={openSheet}
            />
          )}
        </View>
      </View>
      {task.moistUntil && <MoistSnoozeButton task={task} today={today} />}
      {sheet && (
        <TaskSheet
          {...sheet}
          today={today}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </View>
  );
});
