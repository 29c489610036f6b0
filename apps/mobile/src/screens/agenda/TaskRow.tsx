import type { Task, TaskType } from '@plotling/contract';
import { View } from 'react-native';
import { AppText, Icon, PlantSprite, Sprite, Tag, Touchable } from '../../components';
import { iconImages, spotImages } from '../../constants/art';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getPlantMood } from '../../utils/plant-mood';
import { styles } from './styles/TaskRow.styles';
import { useTaskCompletion } from './useTaskCompletion';
import { useTaskText } from './useTaskText';

const TASK_IMAGES: Record<TaskType, number> = {
  water: iconImages.drop,
  prune: iconImages.scissors,
  harvest: iconImages.basket,
  treat: iconImages.bottle,
  check: iconImages.eye,
  custom: iconImages.note,
};

const SPRITE_SIZE = 48;

export function TaskRow({ task, today }: { task: Task; today: string }) {
  const navigation = useAppNavigation();
  const { isDone, markDone } = useTaskCompletion(task);
  const { action, subject, tags } = useTaskText(task, today);
  const { plant } = task;
  const isMuted = isDone || task.state === 'skipped';
  const isThirsty = task.type === 'water' && task.dueOn <= today && !isMuted;

  const summary = (
    <>
      <View style={isMuted && styles.mutedSprite}>
        {plant ? (
          <PlantSprite
            plant={plant}
            mood={getPlantMood(plant.status, isThirsty)}
            size={SPRITE_SIZE}
          />
        ) : (
          <Sprite source={spotImages.signpost} size={SPRITE_SIZE} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={isMuted ? 'secondary' : 'text'}
          style={isDone && styles.doneText}
        >
          {subject}
        </AppText>
        <View style={styles.action}>
          <Sprite source={TASK_IMAGES[task.type]} size={16} />
          <AppText variant="caption" color="secondary" style={styles.actionText}>
            {plant?.zone ? `${action} · ${plant.zone}` : action}
          </AppText>
        </View>
        {!isDone && tags.map((tag) => <Tag key={tag.label} {...tag} />)}
      </View>
    </>
  );

  return (
    <View style={[styles.row, isMuted && styles.mutedRow]}>
      {plant ? (
        <Touchable
          onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <Touchable
        role="checkbox"
        aria-label={`${action}: ${subject}`}
        aria-checked={isDone}
        disabled={isDone}
        onPress={markDone}
        style={styles.checkTarget}
      >
        <View style={[styles.checkbox, isDone && styles.checkedBox]}>
          {isDone && <Icon name="checkmark" size={20} color="inverse" />}
        </View>
      </Touchable>
    </View>
  );
}
