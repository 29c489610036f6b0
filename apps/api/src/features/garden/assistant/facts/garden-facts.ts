import type { Fact, GardenSnapshot } from './fact';
import { createFactFormatters } from './formatters';

export function listGardenFacts(garden: GardenSnapshot): Fact[] {
  const { translate } = createFactFormatters(garden);
  const soilSentence = translate('gardenSoil', { soil: translate(`soils.${garden.soilType}`) });
  return [
    { id: 'garden.soil', topic: 'soil', value: garden.soilType, sentence: soilSentence },
    { id: 'garden.tasksDueToday', topic: 'tasks', ...describeDueTasks(garden) },
    { id: 'garden.forecast', topic: 'weather', ...describeForecast(garden) },
  ];
}

/** Each distinct value with its count, the most frequent first. */
export function countValues<Value>(values: Value[]): [Value, number][] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
}

function describeDueTasks(garden: GardenSnapshot): Pick<Fact, 'value' | 'sentence'> {
  const { translate, formatList } = createFactFormatters(garden);
  const dueTasks = garden.openTasks.filter((task) => task.dueOn <= garden.today);
  if (dueTasks.length === 0) return { value: 'none', sentence: translate('noDueTasks') };

  const counts = countValues(dueTasks.map((task) => task.type));
  const labels = counts.map(([type, count]) => `${translate(`taskTypes.${type}`)} (${count})`);
  return {
    value: counts.map(([type, count]) => `${count} ${type}`).join(),
    sentence: translate('dueTasks', { tasks: formatList(labels) }),
  };
}

function describeForecast(garden: GardenSnapshot): Pick<Fact, 'value' | 'sentence'> {
  const { translate, formatTemperature, formatRainfall } = createFactFormatters(garden);
  // A missing value makes the result NaN, so that it never reads as 0.
  const lowC = Math.min(...garden.forecast.map((day) => day.minC ?? NaN));
  const highC = Math.max(...garden.forecast.map((day) => day.maxC ?? NaN));
  const rainMm = garden.forecast.reduce((sum, day) => sum + (day.precipMm ?? NaN), 0);
  if (![lowC, highC, rainMm].every(Number.isFinite))
    return { value: 'unavailable', sentence: translate('noForecast') };

  return {
    value: `low ${Math.round(lowC)}C,high ${Math.round(highC)}C,rain ${Math.round(rainMm)}mm`,
    sentence: translate('forecast', {
      low: formatTemperature(lowC),
      high: formatTemperature(highC),
      rain: formatRainfall(rainMm),
    }),
  };
}
