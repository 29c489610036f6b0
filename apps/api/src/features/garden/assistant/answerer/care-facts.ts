import { isEstablishedInGround, type CareSheet } from '@plotling/contract';
import { getTranslator } from '../../../../lib/translate';
import { getSeason } from '../../../knowledge/climate/climate.rules';
import { findNearestWinter } from '../../../knowledge/climate/frost-dates.rules';
import { isWinterHardy } from '../../../knowledge/climate/hardiness.rules';
import { canNeedWater } from '../../../knowledge/climate/life-stage.rules';
import { findWinterCare } from '../../../knowledge/climate/winter-care.rules';
import { getCommonName } from '../../../knowledge/species/species-catalog';
import { createFormatters } from '../formatters';
import type { GardenSnapshot } from '../garden-snapshot';
import type { CareTopic } from '../question/concept-groups';
import type { Subject } from '../question/subjects';
import { listCareTimes, type TimedTopic } from './care-times';
import { describeNextTask } from './garden-answers';
import type { QuestionContext } from './reply';

/** What the care sheet and the agenda say on `topic`. Empty if they say nothing. */
export function describeCare(
  topic: CareTopic,
  subject: Subject,
  context: QuestionContext,
): string[] {
  const { garden } = context;
  const sheet = subject.careSheet;
  if (topic === 'water')
    return [...describeWatering(subject, context), ...describeNextTask(topic, subject, context)];
  if (!sheet) return [];
  const { translate, formatList, formatRange, formatLength, formatLengths } =
    createFormatters(garden);
  const describe = <Value>(
    key: string,
    value: Value | undefined,
    format: (value: Value) => string,
  ) => (value ? [translate(key, { value: format(value) })] : []);

  switch (topic) {
    case 'light':
      return [getTranslator(garden.language, 'care')(`light.${sheet.light}`)];
    case 'soil':
      if (sheet.usualExposure === 'indoor') return [];
      return [
        translate('suitableSoils', {
          soils: formatList(sheet.soils.map((soil) => translate(`soils.${soil}`))),
        }),
        translate('gardenSoil', { soil: translate(`soils.${garden.soilType}`) }),
      ];
    case 'hardiness':
    case 'overwinter':
      return [...describeHardiness(sheet, garden), ...describeWinterCare(subject, garden)];
    case 'humidity':
      return describe('humidity', sheet.humidityPercent, (range) => formatRange(range, 'percent'));
    case 'size':
      return [
        ...describe('height', sheet.heightCm, formatLengths),
        ...describe('spread', sheet.spreadCm, formatLengths),
      ];
    case 'spacing':
      if (!sheet.sowing) return describe('spread', sheet.spreadCm, formatLengths);
      return [
        ...describe('spacing', sheet.sowing.spacingCm, formatLength),
        ...describe('rowSpacing', sheet.sowing.rowSpacingCm, formatLength),
        ...describe('depth', sheet.sowing.depthCm, formatLength),
      ];
    default:
      return [
        ...describeTimes(topic, subject, context),
        ...describeInterval(topic, sheet, garden),
        ...describeNextTask(topic, subject, context),
      ];
  }
}

function describeTimes(
  topic: TimedTopic,
  subject: Subject,
  { question, garden }: QuestionContext,
): string[] {
  const { translate, formatList, formatWindow, formatPeriod } = createFormatters(garden);
  const times = listCareTimes(topic, subject, garden);
  if (times.length === 0)
    return ['prune', 'harvest', 'bloom'].includes(topic) ? [translate(`noWindows.${topic}`)] : [];

  const kindLabels = times.flatMap(({ months, kind }) =>
    kind
      ? `${formatList(months.map(formatWindow))} (${getCommonName(kind.speciesName, garden.language)})`
      : [],
  );
  if (kindLabels.length > 0)
    return [translate('windows.prune', { months: formatList(kindLabels) })];

  const sentences = times.map(({ action, months, periods, isDated }) =>
    translate(`windows.${action}`, {
      months: formatList(isDated ? periods.map(formatPeriod) : months.map(formatWindow)),
    }),
  );
  if (!question.concepts.has('present') || topic === 'bloom') return sentences;
  const askedTimes = times.filter(({ action }) => topic !== 'sow' || action !== 'planting');
  const isTimeNow = askedTimes.some(({ periods }) =>
    periods.some(({ startsOn }) => startsOn <= garden.today),
  );
  return [translate(isTimeNow ? 'isTimeNow' : 'isNotTimeNow'), ...sentences];
}

function describeInterval(topic: TimedTopic, sheet: CareSheet, garden: GardenSnapshot): string[] {
  const { translate, formatDuration } = createFormatters(garden);
  const intervals: Partial<Record<TimedTopic, [number | undefined, 'day' | 'year']>> = {
    feed: [sheet.feeding?.everyDays, 'day'],
    mow: [sheet.lawn?.mowEveryDays, 'day'],
    repot: [sheet.repotting?.everyYears, 'year'],
    divide: [sheet.dividing?.everyYears, 'year'],
  };
  const [count, unit] = intervals[topic] ?? [];
  return count && unit ? [translate('interval', { value: formatDuration(count, unit) })] : [];
}

function describeWatering(
  { careSheet, plants: [plant] }: Subject,
  { question, garden }: QuestionContext,
): string[] {
  const { translate } = createFormatters(garden);
  const { climate, today, language } = garden;
  const currentSeason = getSeason(today, climate);
  const [season = currentSeason] = question.seasons;
  if (careSheet?.needsWatering === false) return plant ? [translate('noWatering')] : [];

  if (plant && (season === currentSeason || !careSheet)) {
    if (!canNeedWater({ ...plant, careSheet }, climate, today)) return [translate('noWatering')];
    const followsSoil = plant.exposure === 'open' && plant.isInGround && !plant.hasCustomInterval;
    if (!followsSoil) return [translate('schedule', { count: plant.wateringEveryDays })];
    return [
      translate(
        isEstablishedInGround(plant, careSheet, today) ? 'establishedWatering' : 'soilWatering',
      ),
    ];
  }
  if (!careSheet) return [];
  const count = careSheet.wateringDays[season];
  const interval =
    season === currentSeason
      ? getTranslator(language, 'care')('watering', { count })
      : translate('interval', { value: createFormatters(garden).formatDuration(count, 'day') });
  return careSheet.yearsToEstablish && careSheet.usualExposure === 'open'
    ? [interval, translate('establishedWatering')]
    : [interval];
}

/** The dates from which the agenda plans its winter tasks. */
function describeWinterCare(
  { careSheet, plants: [plant] }: Subject,
  garden: GardenSnapshot,
): string[] {
  const { translate, formatDay, formatLabeled } = createFormatters(garden);
  const care = plant && findWinterCare({ ...plant, careSheet }, garden.climate, garden.today);
  if (!care) return [];
  const steps = [[care.action, care.autumnOn]];
  if (care.action !== 'wrap')
    steps.push([care.action === 'lift' ? 'plantOut' : 'putOut', care.springOn]);
  return steps.map(
    ([type, date = '']) => `${formatLabeled(translate(`taskTypes.${type}`), formatDay(date))}.`,
  );
}

function describeHardiness(sheet: CareSheet, garden: GardenSnapshot): string[] {
  const { translate, formatTemperature, formatTemperatures } = createFormatters(garden);
  const winter = findNearestWinter(garden.climate, garden.today);
  const limit = translate('hardiness', { temperature: formatTemperature(sheet.minTempC) });
  if (sheet.overwintering === 'clear') return [limit, translate('winter.annual')];
  if (sheet.usualExposure === 'indoor' && sheet.comfortTempC)
    return [
      limit,
      translate('comfortTemperature', { value: formatTemperatures(sheet.comfortTempC) }),
    ];
  if (!winter) return [limit, translate('winter.noFrost')];
  return [
    translate(isWinterHardy(sheet, winter) ? 'winter.hardy' : 'winter.tender'),
    limit,
    translate('winter.coldestNight', { value: formatTemperature(winter.minC) }),
  ];
}
