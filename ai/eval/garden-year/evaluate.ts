import type { Measurement } from '../measurement';
import { evaluateSoilReplayDryDays } from '../soil-replay';
import { getScenario, type GardenName } from './scenarios';
import { simulateGardenYear, type ClosedTask, type GardenYear } from './simulation';

interface Figure extends Pick<Measurement, 'name' | 'unit'> {
  maxValue: number;
  measure(year: GardenYear): number;
}

const RECENT_RAIN = { dayCount: 3, minMm: 10 };
/** The first year of each series only supplies the past weather of the second. */
const WEATHER_YEARS = [2001, 2002, 2003, 2004, 2005, 2006, 2007, 2008, 2009];

const FIGURES: [GardenName, Figure[]][] = [
  [
    'leeds',
    [
      { name: 'Leeds: waterings', unit: 'count', maxValue: 600, measure: countWaterings },
      {
        name: 'Leeds: waterings after 10 mm in three days',
        unit: 'percent',
        maxValue: 5,
        measure: getPercentAfterRain,
      },
    ],
  ],
  [
    'helsinki',
    [{ name: 'Helsinki: waterings', unit: 'count', maxValue: 250, measure: countWaterings }],
  ],
  [
    'madrid',
    [
      {
        name: 'Madrid: days with indoor watering',
        unit: 'count',
        maxValue: 105,
        measure: countIndoorWateringDays,
      },
    ],
  ],
];

export async function evaluateGardenYear(dataDirectory: string): Promise<Measurement[]> {
  const measurements: Measurement[] = [];
  for (const [garden, figures] of FIGURES) {
    const year = await simulateGardenYear(getScenario(dataDirectory, garden));
    for (const { name, unit, maxValue, measure } of figures) {
      const target = { comparison: 'atMost', value: maxValue } as const;
      measurements.push({ name, unit, value: measure(year), target });
    }
  }
  return [...measurements, await evaluateSoilReplayDryDays(dataDirectory)];
}

/** The same gardens under the other years of their weather series, and with planting dates. */
export async function evaluateOtherGardenYears(dataDirectory: string): Promise<Measurement[]> {
  const measurements: Measurement[] = [];
  for (const [garden, figures] of FIGURES) {
    const scenario = getScenario(dataDirectory, garden);
    const years: GardenYear[] = [];
    for (const year of WEATHER_YEARS) {
      if (year !== scenario.year) years.push(await simulateGardenYear({ ...scenario, year }));
    }
    for (const { name, unit, measure } of figures) {
      const values = years.map(measure);
      const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
      measurements.push(
        { name: `${name}, mean of ${years.length} years`, unit, value: Number(mean.toFixed(1)) },
        { name: `${name}, highest`, unit, value: Math.max(...values) },
      );
    }
  }
  const datedLeeds = { ...getScenario(dataDirectory, 'leeds'), hasPlantingDates: true };
  measurements.push({
    name: 'Leeds with planting dates: waterings',
    unit: 'count',
    value: countWaterings(await simulateGardenYear(datedLeeds)),
  });
  return measurements;
}

function listWaterings({ closedTasks }: GardenYear): ClosedTask[] {
  return closedTasks.filter((task) => task.type === 'water' && task.state === 'done');
}

function countWaterings(year: GardenYear): number {
  return listWaterings(year).length;
}

function countIndoorWateringDays(year: GardenYear): number {
  const waterings = listWaterings(year).filter((task) => task.plant?.exposure === 'indoor');
  return new Set(waterings.map((task) => task.closedOn)).size;
}

function getPercentAfterRain(year: GardenYear): number {
  const wetDays = year.weather.filter((_, index, days) => {
    const previousDays = days.slice(Math.max(0, index - RECENT_RAIN.dayCount), index);
    return previousDays.reduce((sum, day) => sum + (day.precipMm ?? 0), 0) >= RECENT_RAIN.minMm;
  });
  const wetDates = new Set(wetDays.map((day) => day.date));
  const waterings = listWaterings(year);
  return (100 * waterings.filter((task) => wetDates.has(task.closedOn)).length) / waterings.length;
}
