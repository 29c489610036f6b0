import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Sprite, Tag, Touchable } from '..';
import { spotImages } from '../../constants/art';
import { TASK_TYPE_IMAGES } from '../../constants/task-appearances';
import { useTaskText } from '../../hooks/agenda/useTaskText';
import { useFormatters } from '../../hooks/useFormatters';
import { createRoundSummary, type RoundEntry } from '../../utils/task-rounds';
import { isTaskOpen } from '../../utils/task-state';
import { styles } from './styles/RoundRow.styles';
import { styles as rowStyles } from './styles/TaskRow.styles';
import { styles as summaryStyles } from './styles/TaskSummary.styles';
import { TaskCheckbox } from './TaskCheckbox';
import { MAX_FONT_SCALE_WITH_SPRITE, SPRITE_SIZE, TaskReasons } from './TaskSummary';

/** More would not fit in two lines. */
const MAX_NAME_COUNT = 20;

interface RoundRowProps {
  round: RoundEntry;
  today: string;
  isExpanded: boolean;
  /** Tasks that the checkbox leaves alone. */
  lockedIds?: ReadonlySet<string>;
  onPress(roundKey: string): void;
  onToggle?(taskIds: string[]): void;
}

/** A zone's tasks of one kind as one row. The list shows them below it while it is expanded. */
export function RoundRow({
  round,
  today,
  isExpanded,
  lockedIds,
  onPress,
  onToggle,
}: RoundRowProps) {
  const { t } = useTranslation('agenda');
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const { tasks } = round;
  const [{ type, plant }] = tasks;
  const { reasons } = useTaskText(createRoundSummary(round), today);
  const action = t(`taskTypes.${type}`);
  const title = plant?.zone ? `${action}: ${plant.zone}` : action;
  const names = [...new Set(tasks.map((task) => task.plant?.commonName))].slice(0, MAX_NAME_COUNT);
  const openCount = tasks.filter(isTaskOpen).length;
  const unlockedTasks = tasks.filter((task) => !lockedIds?.has(task.id));

  return (
    <View style={[rowStyles.row, rowStyles.controls, openCount === 0 && rowStyles.mutedRow]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onPress(round.key)}
        style={[rowStyles.summary, summaryStyles.summary]}
      >
        {fontScale <= MAX_FONT_SCALE_WITH_SPRITE && (
          <View style={openCount === 0 && summaryStyles.mutedSprite}>
            <Sprite
              source={type === 'water' ? spotImages.wateringCan : TASK_TYPE_IMAGES[type]}
              size={SPRITE_SIZE}
            />
            {openCount > 0 && (
              <View style={styles.count}>
                <Tag tone={type === 'water' ? 'water' : 'leaf'} label={formatNumber(openCount)} />
              </View>
            )}
          </View>
        )}
        <View style={summaryStyles.texts}>
          <View style={styles.heading}>
            <AppText
              variant="bodyStrong"
              color={openCount > 0 ? 'text' : 'secondary'}
              style={styles.title}
            >
              {title}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
          </View>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {names.join(', ')}
          </AppText>
          {type === 'water' && reasons.length > 0 && <TaskReasons reasons={reasons} />}
        </View>
      </Touchable>
      <View style={rowStyles.actions}>
        {unlockedTasks.length > 0 && (
          <TaskCheckbox label={title} tasks={unlockedTasks} today={today} onToggle={onToggle} />
        )}
      </View>
    </View>
  );
}
