import type { CareProfile, Plant } from '@plotling/contract';
import { useTranslation } from 'react-i18next';
import { iconImages, spotImages } from '../../constants/art';
import { compactFacts, type CareFact } from '../../hooks/care-sheet/care-fact';
import { useRangeFormatters } from '../../hooks/care-sheet/useRangeFormatters';
import { useScheduleFacts } from '../../hooks/care-sheet/useScheduleFacts';
import { useSiteFacts } from '../../hooks/care-sheet/useSiteFacts';
import { useGuidesById } from '../../hooks/queries/guides';
import { useUnitFormatters } from '../../hooks/useUnitFormatters';
import { useSowingFacts } from './useSowingFacts';

/** The facts of each section of a care page. A section may be empty. */
export function useCareSections(profile: CareProfile, plant: Plant | undefined) {
  const { t } = useTranslation(['care', 'guides']);
  const { formatLength } = useUnitFormatters();
  const { formatRange, formatWindows } = useRangeFormatters();
  const guidesById = useGuidesById().data;
  const listScheduleFacts = useScheduleFacts(profile);
  const { light, soil, temperature, humidity, winter, springFrost } = useSiteFacts(profile);
  const sowingFacts = useSowingFacts(profile);
  const { heightCm, spreadCm, foliage, droughtTolerance, guideIdByFact } = profile;
  const getGuideTitle = (guideId: string) => guidesById?.get(guideId)?.title ?? t('guides:guide');

  function describeWatering(): Pick<CareFact, 'value' | 'detail'> {
    const followsInterval =
      plant?.hasCustomInterval || (plant?.nextWateringOn && !profile.isInGround);
    if (followsInterval) return { value: t('interval', { count: plant.wateringEveryDays }) };
    if (profile.isInGround && profile.yearsToEstablish && droughtTolerance) {
      return { value: t(`droughtTolerances.${droughtTolerance}`), detail: t('onceEstablished') };
    }
    // The sheet's interval would contradict the agenda, which follows the soil and the life stage.
    if (plant) return { value: t('wateringByAgenda') };
    return {
      value: t('interval', { count: profile.wateringDays.summer }),
      detail: t('kinds.answers.summer'),
    };
  }

  return {
    routine: compactFacts([
      profile.needsWatering && {
        key: 'watering',
        image: iconImages.drop,
        tone: 'water',
        label: t('watering'),
        ...describeWatering(),
        guideId: guideIdByFact.watering,
      },
      ...listScheduleFacts('feed', 'repot', 'mulch', 'mow', 'repairLawn'),
    ]),
    needs: compactFacts([light, soil, temperature, humidity]),
    seasons: compactFacts([
      ...listScheduleFacts('bloom', 'harvest', 'prune', 'hedgeTrim', 'divide', 'dormancy'),
      winter,
      springFrost,
    ]),
    planting: [
      ...(profile.sowing?.periods.length ? [] : listScheduleFacts('planting')),
      ...sowingFacts,
    ],
    propagation: compactFacts(
      profile.propagation.map(({ guideId, windows }) => ({
        key: guideId,
        image: iconImages.sprout,
        tone: 'leaf',
        label: formatWindows(windows),
        value: getGuideTitle(guideId),
        guideId,
      })),
    ),
    about: compactFacts([
      heightCm && {
        key: 'size',
        image: iconImages.ruler,
        tone: 'water',
        label: t('height'),
        value: formatRange(heightCm, formatLength),
        detail: spreadCm && t('spread', { length: formatRange(spreadCm, formatLength) }),
        guideId: guideIdByFact.size,
      },
      {
        key: 'lifecycle',
        image: spotImages.seedling,
        tone: 'leaf',
        label: t('lifespan'),
        value: t(`lifecycles.${profile.lifecycle}`),
        detail: foliage && profile.lifecycle === 'perennial' ? t(`foliage.${foliage}`) : undefined,
        guideId: guideIdByFact.lifecycle,
      },
    ]),
  };
}
