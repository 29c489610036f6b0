import { countDaysBetween, type Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';

interface TaskTag {
  label: string;
  tone: Tone;
}

const REASON_TONES = {
  'rain expected': 'water',
  'ground frozen': 'water',
  'moved for heat': 'care',
  'weather unavailable': 'neutral',
} as const;

export function useTaskText(task: Task, today: string) {
  const { t } = useTranslation('agenda');
  const action = t(`taskTypes.${task.type}`);
  const gardenSubject = task.origin === 'frost' ? t('protectFromFrost') : t('inspectGarden');

  const tags: TaskTag[] = [];
  const overdueDays = countDaysBetween(task.dueOn, today);
  if (overdueDays > 0 && task.state !== 'skipped') {
    tags.push({ label: t('overdue', { count: overdueDays }), tone: 'danger' });
  }
  const reason = task.skipReason ?? task.weatherTag;
  if (reason) tags.push({ label: t(`reasons.${reason}`), tone: REASON_TONES[reason] });

  return { action, subject: task.title ?? task.plant?.commonName ?? gardenSubject, tags };
}
