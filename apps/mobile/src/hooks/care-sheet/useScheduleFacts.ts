import type { CareProfile, CareSchedule, CareScheduleTopic } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { iconImages, taskImages } from '../../constants/art';
import { joinDetailLines, type CareFact } from './care-fact';
import { useRangeFormatters } from './useRangeFormatters';

const TOPIC_APPEARANCES: Record<CareScheduleTopic, Pick<CareFact, 'image' | 'tone'>> = {
  feed: { image: taskImages.feed, tone: 'leaf' },
  repot: { image: taskImages.repot, tone: 'care' },
  mulch: { image: taskImages.mulch, tone: 'care' },
  mow: { image: taskImages.mow, tone: 'leaf' },
  repairLawn: { image: taskImages.repairLawn, tone: 'care' },
  bloom: { image: iconImages.flower, tone: 'danger' },
  harvest: { image: iconImages.basket, tone: 'care' },
  prune: { image: iconImages.scissors, tone: 'leaf' },
  hedgeTrim: { image: iconImages.scissors, tone: 'leaf' },
  divide: { image: taskImages.divide, tone: 'care' },
  dormancy: { image: iconImages.moon, tone: 'water' },
  planting: { image: taskImages.plantOut, tone: 'leaf' },
};

/** Returns a function that lists the facts of those topics that `profile` has months for. */
export function useScheduleFacts(profile: CareProfile) {
  const { t } = useTranslation('care');
  const { formatWindows } = useRangeFormatters();

  function describeTopic(topic: CareScheduleTopic) {
    const { feed, pruneMethod, yearsToFirstHarvest, isKeptDryInDormancy } = profile;
    if (topic === 'feed' && feed && feed !== 'none') return t(`feeds.${feed}`);
    if (topic === 'prune' && pruneMethod !== 'prune') return t(`pruneMethods.${pruneMethod}`);
    if (topic === 'harvest' && yearsToFirstHarvest) {
      return t('firstHarvest', { year: yearsToFirstHarvest + 1 });
    }
    return topic === 'dormancy' && isKeptDryInDormancy ? t('keptDry') : undefined;
  }

  function describeFrequency({ everyDays, everyYears }: CareSchedule) {
    if (everyDays) return t('interval', { count: everyDays });
    return everyYears ? t('yearInterval', { count: everyYears }) : undefined;
  }

  return (...topics: CareScheduleTopic[]): CareFact[] =>
    topics.flatMap((topic) => {
      const schedule = profile.schedules[topic];
      if (!schedule) return [];
      return {
        key: topic,
        ...TOPIC_APPEARANCES[topic],
        label: t(`topics.${topic}`),
        value: schedule.windows.length > 0 ? formatWindows(schedule.windows) : t('unfed'),
        detail: joinDetailLines(describeFrequency(schedule), describeTopic(topic)),
        guideId: schedule.guideId,
      };
    });
}
