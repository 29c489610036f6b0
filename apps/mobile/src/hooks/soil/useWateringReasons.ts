import type { Task } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../constants/theme';
import { useUnitFormatters } from '../useUnitFormatters';
import { useStillMoistText } from './useStillMoistText';

interface WateringReason {
  text: string;
  color?: ColorName;
}

/** What set a watering's date (`origin`), and what then moved it, apart from the forecast. */
export function useWateringReasons(task: Task, today: string) {
  const { t } = useTranslation(['soil', 'agenda', 'care']);
  const { formatRainfall } = useUnitFormatters();
  const stillMoistText = useStillMoistText(task.moistUntil, today);
  const { problem, plant, wateringReason, missedRain } = task;

  function describeOrigin(): WateringReason {
    if (problem) return { text: t('agenda:origins.wetSoil', { problem }), color: 'care' };
    if (wateringReason === 'soilDry' || wateringReason === 'drought') {
      return { text: t(`reasons.${wateringReason}`), color: 'care' };
    }
    if (wateringReason === 'soilMoist') {
      return stillMoistText
        ? { text: stillMoistText, color: 'waterText' }
        : { text: t('gauge.needsWater') };
    }
    if (wateringReason && task.moistUntil) return { text: t('interval.soil') };
    return { text: plant ? t('care:interval', { count: plant.wateringEveryDays }) : '' };
  }

  const adjustments: WateringReason[] = [];
  if (wateringReason === 'rainFell' || wateringReason === 'round') {
    adjustments.push({ text: t(`reasons.${wateringReason}`), color: 'waterText' });
  }
  // A watering that is due shows this text in its `MoistSnoozeButton`.
  if (!wateringReason && stillMoistText && task.dueOn > today) {
    adjustments.push({ text: stillMoistText, color: 'waterText' });
  }
  if (missedRain) {
    const forecast = formatRainfall(missedRain.forecastMm);
    const fallen = formatRainfall(missedRain.fallenMm);
    adjustments.push({ text: t('missedRain', { forecast, fallen }), color: 'care' });
  }
  return { origin: describeOrigin(), adjustments };
}
