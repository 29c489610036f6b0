import type { CareProfile } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { iconImages, taskImages } from '../../constants/art';
import { compactFacts, joinDetailLines, type CareFact } from '../../hooks/care-sheet/care-fact';
import { useRangeFormatters } from '../../hooks/care-sheet/useRangeFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useUnitFormatters } from '../../hooks/useUnitFormatters';

const ACTION_IMAGES = {
  sowIndoors: taskImages.bringIn,
  sowOutdoors: iconImages.sprout,
  plantOut: taskImages.plantOut,
};

export function useSowingFacts({ sowing, schedules, guideIdByFact }: CareProfile): CareFact[] {
  const { t } = useTranslation('care');
  const { formatDayAndMonth } = useFormatters();
  const { formatLength } = useUnitFormatters();
  const { formatRange } = useRangeFormatters();
  if (!sowing) return [];

  const periodFacts = sowing.periods.map(({ action, fromOn, toOn, guideId }): CareFact => ({
    key: `${action} ${fromOn} ${toOn}`,
    image: ACTION_IMAGES[action],
    tone: 'leaf',
    label: t(`sowing.${action}`),
    value: `${formatDayAndMonth(fromOn)} – ${formatDayAndMonth(toOn)}`,
    detail: t('sowing.estimate'),
    guideId,
  }));

  return compactFacts([
    ...periodFacts,
    {
      key: 'spacing',
      image: iconImages.ruler,
      tone: 'water',
      label: t('sowing.spacing'),
      value: formatLength(sowing.spacingCm),
      detail: joinDetailLines(
        t('sowing.rowSpacing', { length: formatLength(sowing.rowSpacingCm) }),
        t('sowing.depth', { length: formatLength(sowing.depthCm) }),
      ),
      guideId: guideIdByFact.spacing,
    },
    sowing.daysToMaturity && {
      key: 'maturity',
      image: schedules.harvest ? iconImages.basket : iconImages.flower,
      tone: 'care',
      label: t('sowing.daysToMaturity'),
      value: formatRange(sowing.daysToMaturity),
      detail: sowing.maturityFrom === 'plantingOut' ? t('sowing.afterPlantingOut') : undefined,
      guideId: schedules.harvest?.guideId ?? guideIdByFact.lifecycle,
    },
    sowing.successionDays !== undefined && {
      key: 'succession',
      image: iconImages.sprout,
      tone: 'care',
      label: t('sowing.succession'),
      value: t('interval', { count: sowing.successionDays }),
      guideId: guideIdByFact.succession,
    },
  ]);
}
