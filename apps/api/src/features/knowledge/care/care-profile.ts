import {
  CARE_SCHEDULE_TOPICS,
  getPlantingDefaults,
  isPotted,
  type CareProfile,
  type CareSchedule,
  type CareScheduleTopic,
  type CareSheet,
  type SoilType,
} from '@plotling/contract';
import {
  getProblemGuideId,
  GUIDE_ID_BY_FACT,
  GUIDE_ID_BY_OVERWINTERING_METHOD,
  listPlantGuides,
} from '@plotling/data';
import { convertHemisphereMonth, type GardenSite } from '../climate/climate.rules';
import { findNearestWinter } from '../climate/frost-dates.rules';
import { isWinterHardy } from '../climate/hardiness.rules';
import { getPlantWindows, type GardenPlant } from '../climate/life-stage.rules';
import { listSowingPeriods } from '../climate/sowing-periods.rules';
import { findWinterCare } from '../climate/winter-care.rules';
import { getProblemName } from '../problems/problem-catalog';
import { findCareSheet, localizeCareSheet, type SpeciesLocale } from '../species/species-catalog';
import {
  getFactGuideIds,
  getPropagationGuideId,
  getScheduleGuideId,
  getSowingGuideId,
  listSafetyGuideIds,
  type PlacedPlant,
} from './care-guides';

type ProfiledPlant = GardenPlant & PlacedPlant;

export interface CareLocale extends SpeciesLocale {
  climate: GardenSite & { soilType: SoilType };
}

/** The profile of a species at its usual place. */
export function createSpeciesProfile(careSheet: CareSheet, locale: CareLocale): CareProfile {
  const exposure = careSheet.usualExposure;
  const { isInGround } = getPlantingDefaults(careSheet, exposure);
  return createPlantProfile(
    { careSheet, exposure, isInGround, addedOn: locale.today, plantedOn: null },
    locale,
  );
}

export function createPlantProfile(plant: ProfiledPlant, locale: CareLocale): CareProfile {
  const sheet = plant.careSheet;
  const isIndoor = (plant.summerExposure ?? plant.exposure) === 'indoor';
  const schedules = getSchedules(plant, locale.climate, isIndoor);
  const guideIdByFact = getFactGuideIds(plant, locale.climate.soilType);
  const safetyGuideIds = listSafetyGuideIds(sheet);
  const propagation = listPropagation(sheet, locale.climate, isIndoor);
  const problems = sheet.problems.map((code) => ({
    name: getProblemName(code, locale.language),
    guideId: getProblemGuideId(code, sheet),
  }));
  const linkedGuideIds = new Set([
    ...[...Object.values(schedules), ...propagation, ...problems].map(({ guideId }) => guideId),
    ...Object.values(guideIdByFact),
    ...safetyGuideIds,
  ]);

  return {
    ...sheet,
    ...localizeCareSheet(sheet, locale),
    kindQuestion: findKindQuestion(sheet),
    comfortTempC: sheet.comfortTempC ?? sheet.sowing?.growingTempC,
    isInGround: !isPotted(plant),
    feed: sheet.feeding?.feed,
    isKeptDryInDormancy: sheet.dormancy?.isKeptDry ?? false,
    springFrost: isIndoor ? undefined : sheet.springFrost,
    winter: isIndoor ? undefined : getWinterFact(plant, locale),
    sowing: isIndoor ? undefined : getSowingFacts(sheet, locale),
    schedules,
    propagation,
    problems,
    guideIdByFact,
    safetyGuideIds,
    otherGuideIds: listPlantGuides(sheet)
      .map((guide) => guide.id)
      .filter((guideId) => !linkedGuideIds.has(guideId)),
  };
}

/** A kind keeps its general sheet's question, so that the answer can be changed. */
function findKindQuestion({ speciesName, kindOf, kindQuestion }: CareSheet) {
  if (!kindOf) return kindQuestion;
  const generalQuestion = findCareSheet(kindOf)?.kindQuestion;
  const isAnswer = generalQuestion?.answers.some((answer) => answer.speciesName === speciesName);
  return isAnswer ? generalQuestion : kindQuestion;
}

function getSchedules(
  plant: ProfiledPlant,
  site: GardenSite,
  isIndoor: boolean,
): CareProfile['schedules'] {
  const { feeding, lawn, repotting, dividing } = plant.careSheet;
  const frequencies: Partial<Record<CareScheduleTopic, Partial<CareSchedule>>> = {
    feed: { everyDays: feeding?.everyDays },
    mow: { everyDays: lawn?.mowEveryDays },
    repot: { everyYears: repotting?.everyYears },
    divide: { everyYears: dividing?.everyYears },
  };
  const omittedTopics = [isPotted(plant) ? 'mulch' : 'repot', isIndoor && 'planting'];

  const schedules: CareProfile['schedules'] = {};
  for (const topic of CARE_SCHEDULE_TOPICS) {
    const windows = getPlantWindows(plant, topic, site).months;
    const isUnfed = topic === 'feed' && feeding?.feed === 'none';
    if (omittedTopics.includes(topic) || (windows.length === 0 && !isUnfed)) continue;
    const guideId = getScheduleGuideId(topic, plant.careSheet);
    schedules[topic] = { windows, guideId, ...frequencies[topic] };
  }
  return schedules;
}

/** Seed is left out indoors, and where `sowing` gives this garden's dates for it. */
function listPropagation(sheet: CareSheet, site: GardenSite, isIndoor: boolean) {
  const isSeedListed = !isIndoor && sheet.sowing?.material !== 'seed';
  return sheet.propagation
    .filter(({ method }) => isSeedListed || method !== 'seed')
    .map(({ method, windows }) => ({
      guideId: getPropagationGuideId(method, sheet),
      windows: windows.map(({ from, to }) => ({
        from: convertHemisphereMonth(from, site),
        to: convertHemisphereMonth(to, site),
      })),
    }));
}

/** Where the agenda plans winter care, the guide is that task's. */
function getWinterFact(
  plant: ProfiledPlant,
  { climate, today }: CareLocale,
): CareProfile['winter'] {
  const { overwintering, lifecycle } = plant.careSheet;
  const care = findWinterCare(plant, climate, today);
  if (care) return { isHardy: false, guideId: GUIDE_ID_BY_OVERWINTERING_METHOD[care.method] };
  const winter = findNearestWinter(climate, today);
  if (!winter || overwintering === 'clear' || lifecycle === 'annual') return undefined;
  const isHardy = isWinterHardy(plant.careSheet, winter);
  return { isHardy, guideId: GUIDE_ID_BY_FACT[isHardy ? 'minTemperature' : 'frostAlert'] };
}

function getSowingFacts(sheet: CareSheet, { climate, today }: CareLocale): CareProfile['sowing'] {
  if (!sheet.sowing) return undefined;
  const periods = listSowingPeriods(sheet.sowing, findNearestWinter(climate, today));
  return {
    ...sheet.sowing,
    periods: periods.map((period) => ({
      ...period,
      guideId: getSowingGuideId(period.action, sheet),
    })),
  };
}
