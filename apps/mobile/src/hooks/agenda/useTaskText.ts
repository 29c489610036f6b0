import { countDaysBetween, getTaskKind, type Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { useFormatters } from '../useFormatters';
import { useIsOnline } from '../useIsOnline';
import { useUnitFormatters } from '../useUnitFormatters';
import { useCompletionQueueStore } from '../../offline/completion-queue-store';
import { useWateringReasons } from '../soil/useWateringReasons';
import { getTaskAppearance } from '../../constants/task-appearances';
import { isSoilMoist } from '../../utils/plant-mood';
import { getTaskZone } from '../../utils/task-state';

interface TaskReason {
  text: string;
  color?: ColorName;
}

/** False while a first attempt is in flight, so that an online tick shows no message. */
function useIsAwaitingSync(taskId: string): boolean {
  const isOnline = useIsOnline();
  return useCompletionQueueStore(({ items }) => {
    const item = items.find(({ state, taskIds }) => state !== 'synced' && taskIds.includes(taskId));
    if (!item) return false;
    return (
      !isOnline || items.some(({ state, userId }) => state === 'failed' && userId === item.userId)
    );
  });
}

/** What to do, to which plant, and why it is due, moved or skipped. */
export function useTaskText(task: Task, today: string) {
  const { t } = useTranslation(['agenda', 'care', 'soil']);
  const { formatDayAndMonth, formatTime } = useFormatters();
  const { formatRainfall, formatTemperature } = useUnitFormatters();
  const isAwaitingSync = useIsAwaitingSync(task.id);
  const watering = useWateringReasons(task, today);
  const { canBeLate, gardenSubject } = getTaskAppearance(task);

  function appendForecast(text: string): string {
    if (task.forecastValue === null) return text;
    const formatValue = task.skipReason === 'rain expected' ? formatRainfall : formatTemperature;
    return `${text} (${formatValue(task.forecastValue)})`;
  }

  function describeOrigin(): TaskReason {
    const { problem, remindAt } = task;
    const kind = getTaskKind(task);
    switch (kind) {
      case 'water':
        return watering.origin;
      case 'prune':
      case 'harvest':
        return {
          text: t('origins.season', { date: formatDayAndMonth(task.windowEndsOn ?? task.dueOn) }),
        };
      case 'feed':
      case 'repot':
      case 'mulch':
      case 'divide':
      case 'mow':
      case 'repairLawn':
      case 'wrap':
      case 'lift':
      case 'clear':
      case 'remove':
      case 'kindQuestion':
        return { text: t(`why.${kind}`) };
      case 'plantOut':
      case 'putOut':
        return { text: t('why.spring') };
      case 'bringIn':
        return { text: appendForecast(t('why.bringIn')), color: 'waterText' };
      case 'frost':
      case 'blossom':
        return { text: appendForecast(t('origins.frost')), color: 'waterText' };
      case 'inspection':
        return { text: t('origins.inspection') };
      case 'treat':
      case 'recheck':
        return { text: problem ?? t('origins.diagnosis') };
      case 'custom':
        return {
          text: remindAt
            ? t('remindAt', { time: formatTime(new Date(remindAt)) })
            : t('origins.user'),
        };
    }
  }

  function listReasons(): TaskReason[] {
    if (task.state === 'done') return [{ text: t('states.done'), color: 'primary' }];
    if (task.skipReason)
      return [{ text: appendForecast(t(`reasons.${task.skipReason}`)), color: 'waterText' }];

    const reasons = [describeOrigin()];
    const overdueDays = countDaysBetween(task.dueOn, today);
    if (overdueDays > 0 && canBeLate && !isSoilMoist(task, today)) {
      reasons.push({ text: t('overdue', { count: overdueDays }), color: 'danger' });
    } else if (task.state === 'snoozed') {
      reasons.push({ text: t('states.snoozed'), color: 'care' });
    }
    if (task.weatherTag)
      reasons.push({ text: appendForecast(t(`reasons.${task.weatherTag}`)), color: 'care' });
    reasons.push(...watering.adjustments);
    if (task.repeat) {
      const { unit, every } = task.repeat;
      reasons.push({
        text: unit === 'day' ? t('care:interval', { count: every }) : t(`repeat.${unit}`),
      });
    }
    if (task.contactHazard === 'irritatesSkin')
      reasons.push({ text: t('hazards.irritates'), color: 'care' });
    else if (task.contactHazard) reasons.push({ text: t('hazards.burns'), color: 'danger' });
    if (task.hasToxicLookalike) reasons.push({ text: t('lookalikeWarning'), color: 'care' });
    return reasons.filter((reason) => reason.text !== '');
  }

  const reasons = listReasons();
  if (isAwaitingSync) reasons.push({ text: t('states.awaitingSync'), color: 'care' });

  const action = task.pruneMethod
    ? t(`care:pruneMethods.${task.pruneMethod}`)
    : t(`taskTypes.${task.type}`);
  const frostPlantNames = [...new Set(task.frostPlants.map((plant) => plant.commonName))];
  return {
    action,
    subject:
      task.title ?? task.plant?.commonName ?? (gardenSubject ? t(gardenSubject.key) : action),
    detail:
      frostPlantNames.length > 0
        ? frostPlantNames.join(', ')
        : [action, getTaskZone(task)].filter(Boolean).join(' · '),
    reasons,
  };
}

export type TaskText = ReturnType<typeof useTaskText>;
