import type { CareSheet } from '@plotling/contract';
import {
  getTaskGuideId,
  GUIDE_ID_BY_FACT,
  GUIDE_ID_BY_LIGHT_LEVEL,
  GUIDE_ID_BY_OVERWINTERING_METHOD,
  GUIDE_ID_BY_PROPAGATION_METHOD,
  type GuideId,
} from '@plotling/data';
import { listQuestionKinds } from '../../../knowledge/species/species-catalog';
import type { OwnedPlant } from '../garden-snapshot';
import type { CareTopic } from '../question/concept-groups';

const WOODY_FORMS = ['tree', 'shrub', 'conifer', 'rose', 'climber', 'palm'];

/** The guide that says how to do `topic` for this plant. */
export function findCareGuideId(
  topic: CareTopic,
  sheet: CareSheet,
  plant: OwnedPlant | undefined,
): GuideId | undefined {
  const [propagation] = sheet.propagation;
  const propagationGuideId = propagation && GUIDE_ID_BY_PROPAGATION_METHOD[propagation.method];
  const winterGuideId =
    sheet.overwintering && GUIDE_ID_BY_OVERWINTERING_METHOD[sheet.overwintering];
  const isIndoor = (plant?.exposure ?? sheet.usualExposure) === 'indoor';
  const frostGuideId =
    sheet.overwintering === 'clear' ? GUIDE_ID_BY_FACT.frostAlert : winterGuideId;
  const guideIds: Record<CareTopic, GuideId | undefined> = {
    water: findWateringGuideId(sheet, plant, isIndoor),
    prune: sheet.lawn
      ? GUIDE_ID_BY_FACT.mowing
      : getTaskGuideId('prune', listQuestionKinds(sheet.speciesName)[0] ?? sheet),
    harvest: sheet.ripeness && getTaskGuideId('harvest', sheet),
    feed: getTaskGuideId('feed', sheet),
    repot: GUIDE_ID_BY_FACT.repotting,
    mulch: GUIDE_ID_BY_FACT.mulching,
    mow: sheet.lawn && GUIDE_ID_BY_FACT.mowing,
    divide: sheet.dividing ? GUIDE_ID_BY_FACT.dividing : propagationGuideId,
    propagate: propagationGuideId,
    sow: findSowingGuideId(sheet),
    planting: findPlantingGuideId(sheet),
    spacing:
      sheet.growthForm === 'bulb' && !sheet.sowing
        ? GUIDE_ID_BY_FACT.plantingBulbs
        : GUIDE_ID_BY_FACT.spacing,
    light: GUIDE_ID_BY_LIGHT_LEVEL[sheet.light],
    soil: findSoilGuideId(sheet),
    hardiness: isIndoor ? GUIDE_ID_BY_FACT.comfortTemperature : frostGuideId,
    overwinter: isIndoor ? 'houseplants-in-winter' : winterGuideId,
    humidity: GUIDE_ID_BY_FACT.humidity,
    size: undefined,
    bloom: undefined,
  };
  return guideIds[topic];
}

function findWateringGuideId(
  sheet: CareSheet,
  plant: OwnedPlant | undefined,
  isIndoor: boolean,
): GuideId | undefined {
  if (!sheet.needsWatering) return undefined;
  if (sheet.lawn) return GUIDE_ID_BY_FACT.wateringLawn;
  if (sheet.feeding?.feed === 'cactus') return GUIDE_ID_BY_FACT.wateringSucculents;
  if (sheet.growthForm === 'orchid') return 'orchid-care';
  if (isIndoor) return GUIDE_ID_BY_FACT.wateringIndoors;
  return plant?.isInGround === false
    ? GUIDE_ID_BY_FACT.wateringInPots
    : GUIDE_ID_BY_FACT.wateringInGround;
}

function findSowingGuideId({ lawn, sowing, growthForm }: CareSheet): GuideId | undefined {
  if (lawn) return 'new-lawn';
  if (!sowing) return growthForm === 'tree' ? 'grow-from-pips' : undefined;
  if (sowing.material !== 'seed') return undefined;
  return sowing.sowIndoors ? GUIDE_ID_BY_FACT.sowingIndoors : GUIDE_ID_BY_FACT.sowingOutdoors;
}

function findPlantingGuideId(sheet: CareSheet): GuideId | undefined {
  if (sheet.overwintering === 'liftAndStore') return GUIDE_ID_BY_FACT.plantingStoredTubers;
  if (sheet.sowing?.sowIndoors) return GUIDE_ID_BY_FACT.plantingOut;
  if (sheet.sowing || sheet.lawn) return findSowingGuideId(sheet);
  if (sheet.growthForm === 'bulb') return GUIDE_ID_BY_FACT.plantingBulbs;
  if (sheet.usualExposure === 'indoor') return undefined;
  return WOODY_FORMS.includes(sheet.growthForm)
    ? GUIDE_ID_BY_FACT.plantingTrees
    : GUIDE_ID_BY_FACT.plantingPerennials;
}

function findSoilGuideId({ feeding, growthForm, usualExposure }: CareSheet): GuideId | undefined {
  if (feeding?.feed === 'ericaceous') return 'feed-acid-lovers';
  if (growthForm === 'orchid') return 'orchid-care';
  return usualExposure === 'indoor' ? 'potting-mix' : undefined;
}
