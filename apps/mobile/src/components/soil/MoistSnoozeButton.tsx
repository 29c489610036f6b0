import type { Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, Touchable } from '..';
import { useSnoozeTask } from '../../hooks/queries/agenda';
import { useFormatters } from '../../hooks/useFormatters';
import { isTaskDue } from '../../utils/task-state';
import { showToast } from '../../utils/toasts';
import { styles } from './styles/MoistSnoozeButton.styles';
import { useStillMoistText } from '../../hooks/soil/useStillMoistText';

/** Snoozes a due watering until its soil dries. Renders nothing for any other task. */
export function MoistSnoozeButton({ task, today }: { task: Task; today: string }) {
  const { t } = useTranslation('agenda');
  const { formatDayAndMonth } = useFormatters();
  const { moistUntil } = task;
  const text = useStillMoistText(moistUntil, today);
  const snooze = useSnoozeTask(task.id, { hasInlineError: false });
  if (!text || !moistUntil || !isTaskDue(task, today)) return null;

  function confirmSnooze({ dueOn }: Task) {
    showToast(t('snooze.confirmation', { date: formatDayAndMonth(dueOn) }));
  }

  return (
    <Touchable
      aria-busy={snooze.isPending}
      disabled={snooze.isPending}
      onPress={() => snooze.mutate(moistUntil, { onSuccess: confirmSnooze })}
      style={styles.button}
    >
      <AppText variant="caption" color="waterText" style={styles.text}>
        {text}
      </AppText>
      <Icon name="alarm-outline" size={18} color="waterText" />
      <AppText variant="captionStrong" color="waterText" style={styles.action}>
        {t('snooze.title')}
      </AppText>
    </Touchable>
  );
}
