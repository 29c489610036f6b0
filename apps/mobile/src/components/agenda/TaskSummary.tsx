import type { Task } from '@plotling/contract';
import { useWindowDimensions, View } from 'react-native';
import { AppText, PlantSprite, Sprite } from '..';
import { getTaskAppearance, getTaskImage } from '../../constants/task-appearances';
import { getPlantMood, indicatesThirst } from '../../utils/plant-mood';
import { isTaskOpen } from '../../utils/task-state';
import { styles } from './styles/TaskSummary.styles';
import type { TaskText } from '../../hooks/agenda/useTaskText';

export const SPRITE_SIZE = 48;
/** Larger text needs the sprite's width, or a long name breaks within a word. */
export const MAX_FONT_SCALE_WITH_SPRITE = 1.5;

interface TaskSummaryProps {
  task: Task;
  text: TaskText;
  today: string;
  maxDetailLines?: number;
}

export function TaskSummary({ task, text, today, maxDetailLines }: TaskSummaryProps) {
  const { fontScale } = useWindowDimensions();
  const isOpen = isTaskOpen(task);

  return (
    <View style={styles.summary}>
      {fontScale <= MAX_FONT_SCALE_WITH_SPRITE && <TaskSprite task={task} today={today} />}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={isOpen ? 'text' : 'secondary'}
          style={task.state === 'done' && styles.doneText}
        >
          {text.subject}
        </AppText>
        <View style={styles.detail}>
          {task.frostPlants.length === 0 && <Sprite source={getTaskImage(task.type)} size={16} />}
          <AppText
            variant="caption"
            color="secondary"
            numberOfLines={maxDetailLines}
            style={styles.detailText}
          >
            {text.detail}
          </AppText>
        </View>
        <TaskReasons reasons={text.reasons} />
      </View>
    </View>
  );
}

export function TaskReasons({ reasons }: Pick<TaskText, 'reasons'>) {
  return (
    <View style={styles.reasons}>
      {reasons.map((reason) => (
        <AppText key={reason.text} variant="label" color={reason.color ?? 'secondary'}>
          {reason.text}
        </AppText>
      ))}
    </View>
  );
}

function TaskSprite({ task, today }: Pick<TaskSummaryProps, 'task' | 'today'>) {
  const { plant } = task;

  return (
    <View style={!isTaskOpen(task) && styles.mutedSprite}>
      {plant ? (
        <PlantSprite
          plant={plant}
          mood={getPlantMood(plant, indicatesThirst(task, today))}
          size={SPRITE_SIZE}
        />
      ) : (
        <Sprite
          source={getTaskAppearance(task).gardenSubject?.image ?? getTaskImage(task.type)}
          size={SPRITE_SIZE}
        />
      )}
    </View>
  );
}
