import type { Task } from '@plotling/contract';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Touchable } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isTaskOpen } from '../../utils/task-state';
import { MoistSnoozeButton } from '../soil/MoistSnoozeButton';
import { styles } from './styles/TaskRow.styles';
import { TaskCheckbox } from './TaskCheckbox';
import { TaskSheet } from './TaskSheet';
import { TaskSummary } from './TaskSummary';
import { useTaskText } from '../../hooks/agenda/useTaskText';
import { getTaskAppearance } from '../../constants/task-appearances';

interface TaskRowProps {
  /** From `useTasks`, so that it includes the completion queue. */
  task: Task;
  today: string;
  /** Hides the checkbox. */
  isLocked?: boolean;
  /** Indents the row below its round. */
  isInRound?: boolean;
  onToggle?(taskIds: string[]): void;
}

export const TaskRow = memo(function TaskRow({
  task,
  today,
  isLocked,
  isInRound,
  onToggle,
}: TaskRowProps) {
  const { t } = useTranslation('agenda');
  const navigation = useAppNavigation();
  const text = useTaskText(task, today);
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

  return (
    <View style={[styles.row, !isTaskOpen(task) && styles.mutedRow, isInRound && styles.nestedRow]}>
      <View style={styles.controls}>
        <Touchable onPress={openTask} style={styles.summary}>
          <TaskSummary task={task} text={text} today={today} maxDetailLines={3} />
        </Touchable>
        <View style={styles.actions}>
          {!isLocked && !isAnsweredElsewhere && (
            <TaskCheckbox
              label={`${text.action}: ${text.subject}`}
              tasks={[task]}
              today={today}
              onToggle={onToggle}
            />
          )}
          {targetPlantId !== null && task.state !== 'done' && (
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
