import {
  isPotted,
  type CareProfile,
  type CareScheduleTopic,
  type CareSheet,
  type Exposure,
  type PropagationMethod,
  type SoilType,
  type SowingPeriod,
} from '@plotling/contract';
import {
  getTaskGuideId,
  GUIDE_ID_BY_FACT,
  GUIDE_ID_BY_LIGHT_LEVEL,
  GUIDE_ID_BY_PROPAGATION_METHOD,
  GUIDE_ID_BY_SOIL_TYPE,
  type GuideId,
} from '@plotling/data';

export interface PlacedPlant {
  careSheet: CareSheet;
  exposure: Exposure;
  isInGround: boolean;
}

/** Plants that need this long to establish are planted as a tree or shrub is. */
const MIN_WOODY_YEARS_TO_ESTABLISH = 2;

const SCHEDULE_GUIDE_SELECTORS: Record<CareScheduleTopic, (sheet: CareSheet) => GuideId> = {
  feed: (sheet) => getTaskGuideId('feed', sheet),
  repot: (sheet) => getTaskGuideId('repot', sheet),
  mulch: (sheet) => getTaskGuideId('mulch', sheet),
  mow: (sheet) => getTaskGuideId('mow', sheet),
  repairLawn: (sheet) => getTaskGuideId('repairLawn', sheet),
  harvest: (sheet) => getTaskGuideId('harvest', sheet),
  prune: (sheet) => getTaskGuideId('prune', sheet),
  divide: (sheet) => getTaskGuideId('divide', sheet),
  bloom: () => GUIDE_ID_BY_FACT.flowering,
  hedgeTrim: () => GUIDE_ID_BY_FACT.hedgeTrimming,
  dormancy: () => GUIDE_ID_BY_FACT.dormancy,
  planting: getPlantingGuideId,
};

export function getScheduleGuideId(topic: CareScheduleTopic, sheet: CareSheet): GuideId {
  return SCHEDULE_GUIDE_SELECTORS[topic](sheet);
}

/** In the ground, the soil's guide is that of `gardenSoil`, which is the one to work with. */
export function getFactGuideIds(
  plant: PlacedPlant,
  gardenSoil: SoilType,
): Record<keyof CareProfile['guideIdByFact'], GuideId> {
  const { humidity, springFrost, spacing, succession, size, lifecycle } = GUIDE_ID_BY_FACT;
  return {
    watering: GUIDE_ID_BY_FACT[getWateringFact(plant)],
    light: GUIDE_ID_BY_LIGHT_LEVEL[plant.careSheet.light],
    soil: isPotted(plant) ? GUIDE_ID_BY_FACT.pottingMix : GUIDE_ID_BY_SOIL_TYPE[gardenSoil],
    temperature:
      GUIDE_ID_BY_FACT[plant.exposure === 'indoor' ? 'comfortTemperature' : 'minTemperature'],
    humidity,
    springFrost,
    spacing,
    succession,
    size,
    lifecycle,
  };
}

export function getSowingGuideId(action: SowingPeriod['action'], sheet: CareSheet): GuideId {
  if (sheet.sowing?.material === 'tubers' && sheet.overwintering === 'liftAndStore') {
    return GUIDE_ID_BY_FACT.plantingStoredTubers;
  }
  const { sowingIndoors, sowingOutdoors, plantingOut } = GUIDE_ID_BY_FACT;
  return { sowIndoors: sowingIndoors, sowOutdoors: sowingOutdoors, plantOut: plantingOut }[action];
}

export function getPropagationGuideId(method: PropagationMethod, sheet: CareSheet): GuideId {
  if (method === 'seed' && (sheet.lawn || (sheet.sowing && !sheet.sowing.sowIndoors))) {
    return GUIDE_ID_BY_FACT.sowingOutdoors;
  }
  return GUIDE_ID_BY_PROPAGATION_METHOD[method];
}

export function listSafetyGuideIds(sheet: CareSheet): GuideId[] {
  const mayBeToxic = Object.values(sheet.toxicity).some((level) => level !== 'safe');
  return [
    ...(mayBeToxic ? [GUIDE_ID_BY_FACT.poisoning] : []),
    ...(Object.values(sheet.toxicity).includes('toxic') ? [GUIDE_ID_BY_FACT.toxicity] : []),
    ...(sheet.contactHazard ? [GUIDE_ID_BY_FACT.contactHazard] : []),
    ...(sheet.hasToxicLookalike ? [GUIDE_ID_BY_FACT.toxicLookalike] : []),
  ];
}

function getWateringFact({ careSheet, exposure, isInGround }: PlacedPlant) {
  if (careSheet.lawn) return 'wateringLawn';
  if (careSheet.feeding?.feed === 'cactus') return 'wateringSucculents';
  if (exposure === 'indoor') return 'wateringIndoors';
  if (!isInGround) return 'wateringInPots';
  return isWoody(careSheet) ? 'wateringUntilEstablished' : 'wateringInGround';
}

function getPlantingGuideId(sheet: CareSheet): GuideId {
  if (sheet.lawn) return GUIDE_ID_BY_FACT.plantingLawn;
  if (sheet.growthForm === 'bulb') return GUIDE_ID_BY_FACT.plantingBulbs;
  return isWoody(sheet) ? GUIDE_ID_BY_FACT.plantingTrees : GUIDE_ID_BY_FACT.plantingPerennials;
}

function isWoody({ foliage, yearsToEstablish = 0 }: CareSheet): boolean {
  return foliage !== 'herbaceous' && yearsToEstablish >= MIN_WOODY_YEARS_TO_ESTABLISH;
}
