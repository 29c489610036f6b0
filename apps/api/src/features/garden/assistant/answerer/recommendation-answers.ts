import { SOIL_TYPES, type CareSheet, type SoilType } from '@plotling/contract';
import {
  careSheets,
  commonNames,
  GUIDE_ID_BY_SOIL_TYPE,
  guides,
  listTaxa,
  type GuideId,
} from '@plotling/data';
import { findNearestWinter } from '../../../knowledge/climate/frost-dates.rules';
import { isWinterHardy } from '../../../knowledge/climate/hardiness.rules';
import { getCommonName, getGenus } from '../../../knowledge/species/species-catalog';
import { hasAnyConcept, type Concept } from '../../../knowledge/text/terms';
import { createFormatters } from '../formatters';
import type { GardenSnapshot } from '../garden-snapshot';
import { HOUSEHOLD_CONCEPTS, PLANT_GROUP_CONCEPTS } from '../question/concept-groups';
import { listCareTimes, listNamedMonths, listTimeMonths, type TimedTopic } from './care-times';
import {
  hasNamedPlant,
  hasOnlyConcepts,
  type Answerer,
  type QuestionContext,
  type Reply,
} from './reply';
import { listToxicityGroups } from './safety-answers';

const MAX_RECOMMENDATIONS = 8;
const MAX_POT_PLANT_HEIGHT_CM = 120;
const MIN_DRY_INDOOR_INTERVAL_DAYS = 12;
/** Ranks a plant that a guide gives as an example above every other. */
const GUIDE_EXAMPLE_SCORE = 100;
/** A compound such as "Sandboden" reaches it, and the bare word for soil does not. */
const MIN_SOIL_NAME_WEIGHT = 4;
const GROUP_CONCEPTS: Concept[] = [
  'plants',
  'indoor',
  'bloom',
  'evergreen',
  ...PLANT_GROUP_CONCEPTS,
];

interface Requirement {
  matches(sheet: CareSheet): boolean;
  guideId?: GuideId;
}

const isIndoor = (sheet: CareSheet) => sheet.usualExposure === 'indoor';

const REQUIREMENTS: Partial<Record<Concept, Requirement>> = {
  shade: {
    matches: ({ light }) => light === 'shade' || light === 'partShade',
    guideId: 'light-shade',
  },
  sun: { matches: ({ light }) => light === 'fullSun', guideId: 'light-full-sun' },
  dry: {
    matches: (sheet) =>
      sheet.droughtTolerance === 'high' ||
      (isIndoor(sheet) && sheet.wateringDays.summer >= MIN_DRY_INDOOR_INTERVAL_DAYS),
    guideId: 'drought',
  },
  indoor: { matches: isIndoor, guideId: 'easy-houseplants' },
  pot: {
    matches: ({ heightCm }) => (heightCm?.max ?? Infinity) <= MAX_POT_PLANT_HEIGHT_CM,
    guideId: 'container-growing',
  },
  tree: { matches: ({ growthForm }) => growthForm === 'tree', guideId: 'choose-tree' },
  shrub: { matches: ({ growthForm }) => growthForm === 'shrub' },
  climber: { matches: ({ growthForm }) => growthForm === 'climber', guideId: 'support-climbers' },
  hedge: {
    matches: ({ hedgeTrimWindows }) => hedgeTrimWindows !== undefined,
    guideId: 'plant-hedge',
  },
  vegetables: {
    matches: ({ sowing, ripeness, growthForm }) =>
      Boolean(sowing && ripeness) && ripeness !== 'flowersOpen' && growthForm !== 'herb',
  },
  herbs: { matches: ({ growthForm, ripeness }) => growthForm === 'herb' && ripeness !== undefined },
  fruit: {
    matches: ({ yearsToFirstHarvest, growthForm }) =>
      yearsToFirstHarvest !== undefined && ['tree', 'berry'].includes(growthForm),
  },
  evergreen: { matches: ({ foliage }) => foliage === 'evergreen' },
  bloom: {
    matches: ({ bloomWindows, ripeness, accentColor }) =>
      bloomWindows.length > 0 && !ripeness && accentColor !== 'green',
  },
};
const REQUIREMENT_CONCEPTS = Object.keys(REQUIREMENTS) as Concept[];
const SITE_CONCEPTS: Concept[] = [
  'shade',
  'sun',
  'dry',
  'pot',
  'soil',
  'hardiness',
  'hedge',
  'safe',
];

/** A plant with a name in more languages is more widely grown. */
const popularSheets = careSheets
  .filter((sheet) => !sheet.isWeed && !sheet.isInvasive && sheet.needsWatering && !sheet.lawn)
  .map((sheet) => ({
    sheet,
    taxa: listTaxa(sheet),
    popularity: Object.values(commonNames).filter((names) => names[sheet.speciesName]).length,
  }));

/** What to grow in a place, on a soil, in this climate or with a pet. */
export const answerWhatToGrow: Answerer = (context) => {
  const { question, garden } = context;
  const { concepts } = question;
  const soil = findNamedSoil(context);
  const hasSite =
    hasAnyConcept(question, SITE_CONCEPTS) ||
    soil !== undefined ||
    (concepts.has('not') && concepts.has('toxic'));
  const hasGroup = hasAnyConcept(question, ['plants', 'indoor', 'bloom', ...PLANT_GROUP_CONCEPTS]);
  const months = listNamedMonths(question, garden);
  const hasTime = months.length > 0 || hasAnyConcept(question, ['present', 'month', 'week']);
  const isRequest = concepts.has('recommend')
    ? hasSite || !hasTime
    : hasGroup &&
      hasSite &&
      (concepts.has('safe') || isWhichBeforeGroup(context) || isGroupWithSite(context));
  const isPlain = hasOnlyConcepts(question, [
    ...REQUIREMENT_CONCEPTS,
    ...SITE_CONCEPTS,
    ...HOUSEHOLD_CONCEPTS,
    'recommend',
    'plants',
    'planting',
    'care',
    'outdoor',
    'date',
    'light',
    'tasks',
    'toxic',
    'not',
  ]);
  const hasOtherWords = question.freeIndexes.some(
    (index) => !soil?.wordIndexes.includes(index) && question.emphases[index] === 1,
  );
  if (
    !isRequest ||
    !isPlain ||
    hasNamedPlant(question) ||
    hasAnyConcept(question, ['when', 'why', 'howOften'])
  )
    return undefined;
  if (
    hasOtherWords &&
    !(hasAnyConcept(question, ['shade', 'sun', 'dry', 'safe']) && question.freeIndexes.length <= 2)
  )
    return undefined;

  const timing =
    months.length > 0 && concepts.has('bloom') ? { topic: 'bloom' as const, months } : undefined;
  const reply = recommendPlants(context, timing);
  return reply.facts.length > 0 ? reply : undefined;
};

/** Outdoor plants also suit the garden's soil and winter. `facts` is empty if no plant fits. */
export function recommendPlants(
  context: QuestionContext,
  timing?: { topic: TimedTopic; months: number[] },
): Reply {
  const { garden } = context;
  const requirements = listRequirements(context, timing?.topic);
  const guideIds = requirements.flatMap(({ guideId }) => guideId ?? []);
  const exampleTaxa = guides
    .filter(({ id }) => guideIds.includes(id))
    .flatMap(({ plants }) => plants);
  const isInTime = (careSheet: CareSheet) => {
    if (!timing) return true;
    const times = listCareTimes(
      timing.topic,
      { speciesName: careSheet.speciesName, careSheet, plants: [] },
      garden,
    );
    const topicTimes = times.filter(
      ({ action, isDated }) => timing.topic !== 'sow' || (isDated && action !== 'planting'),
    );
    return listTimeMonths(topicTimes).some((month) => timing.months.includes(month));
  };

  const candidates = popularSheets
    .filter(({ sheet }) => requirements.every((requirement) => requirement.matches(sheet)))
    .map(({ sheet, taxa, popularity }) => ({
      sheet,
      score:
        popularity + (taxa.some((taxon) => exampleTaxa.includes(taxon)) ? GUIDE_EXAMPLE_SCORE : 0),
    }))
    .sort((first, second) => second.score - first.score);
  const namesByGenus = new Map<string, string>();
  for (const { sheet } of candidates) {
    if (namesByGenus.size === MAX_RECOMMENDATIONS) break;
    const genus = getGenus(sheet.speciesName);
    if (!namesByGenus.has(genus) && isInTime(sheet))
      namesByGenus.set(genus, getCommonName(sheet.speciesName, garden.language));
  }
  const { translate, formatList } = createFormatters(garden);
  const value = formatList([...namesByGenus.values()]);
  return { facts: value ? [translate('recommendations', { value })] : [], guideIds };
}

function listRequirements(context: QuestionContext, topic: TimedTopic | undefined): Requirement[] {
  const { question, garden } = context;
  const concepts = new Set(question.concepts);
  // Herbs on a windowsill and seed trays are indoors without being houseplants.
  if (topic === 'sow' || hasAnyConcept(question, ['herbs', 'vegetables']))
    concepts.delete('indoor');
  if (concepts.has('shade') || concepts.has('not')) {
    if (concepts.delete('sun')) concepts.add('shade');
  }
  const requirements = REQUIREMENT_CONCEPTS.flatMap(
    (concept) => (concepts.has(concept) && REQUIREMENTS[concept]) || [],
  );

  if (hasAnyConcept(question, [...HOUSEHOLD_CONCEPTS, 'safe', 'toxic'])) {
    const groups = listToxicityGroups(question);
    requirements.unshift({
      matches: ({ toxicity }) => groups.every((group) => toxicity[group] === 'safe'),
      guideId: 'pet-friendly-plants',
    });
    if (requirements.length === 1 && !concepts.has('outdoor')) return requirements;
  }
  if (concepts.has('indoor')) return requirements;

  const winter = findNearestWinter(garden.climate, garden.today);
  requirements.push({
    matches: (sheet) =>
      !isIndoor(sheet) &&
      (sheet.overwintering === 'clear' ? !concepts.has('hardiness') : isWinterHardy(sheet, winter)),
  });
  return concepts.has('pot')
    ? requirements
    : [...requirements, createSoilRequirement(context, garden)];
}

function createSoilRequirement(context: QuestionContext, garden: GardenSnapshot): Requirement {
  const namedSoil = findNamedSoil(context)?.soilType;
  const soilType = namedSoil ?? garden.soilType;
  const isAsked = namedSoil !== undefined || context.question.concepts.has('soil');
  return {
    // A vegetable bed's soil is usually improved, so it limits crops only on request.
    matches: ({ soils, sowing }) => soils.includes(soilType) || (!isAsked && sowing !== undefined),
    guideId: isAsked ? GUIDE_ID_BY_SOIL_TYPE[soilType] : undefined,
  };
}

/** A soil's guide has its names as keywords in every language. */
function findNamedSoil({
  question,
}: QuestionContext): { soilType: SoilType; wordIndexes: number[] } | undefined {
  if (question.freeIndexes.length === 0 && !question.concepts.has('soil')) return undefined;
  for (const { guide, keywordIndexes, phraseWeight } of question.guideMatches.slice(0, 3)) {
    const soilType = SOIL_TYPES.find((type) => GUIDE_ID_BY_SOIL_TYPE[type] === guide.id);
    const isNamed =
      phraseWeight >= MIN_SOIL_NAME_WEIGHT ||
      keywordIndexes.some((index) => question.freeIndexes.includes(index));
    if (soilType && isNamed) return { soilType, wordIndexes: keywordIndexes };
  }
  return undefined;
}

/** "Which plants like shade" asks for plants; "which soil do houseplants like" does not. */
function isWhichBeforeGroup({ question: { tags } }: QuestionContext): boolean {
  return tags.some(
    (wordTags, index) =>
      wordTags.includes('which') &&
      GROUP_CONCEPTS.some((group) => tags[index + 1]?.includes(group)),
  );
}

/** A request without a verb, as in "herbs for pots". */
function isGroupWithSite({ question }: QuestionContext): boolean {
  return (
    GROUP_CONCEPTS.some((group) => question.tags[0]?.includes(group)) &&
    hasAnyConcept(question, ['shade', 'sun', 'pot']) &&
    !hasAnyConcept(question, ['own', 'care', 'tasks', 'not', 'soil', 'hardiness', 'planting']) &&
    question.seasons.length === 0 &&
    question.freeIndexes.length <=
      Number(question.concepts.has('shade') && question.concepts.has('indoor'))
  );
}
