import {
  computeFrostEstimate,
  type FrostEstimate,
} from '../../apps/api/src/features/knowledge/climate/frost-dates.rules';
import type { FrostModelName } from '../../apps/api/src/features/knowledge/climate/frost-predictors';
import { fitFrostCoefficients, readStationSamples } from '../frost/regression';
import type { Measurement } from './measurement';

const MAX_LAST_FROST_ERROR_DAYS = 9;

const LABELS: Record<keyof FrostEstimate, string> = {
  lastDay: 'median last frost, days',
  safeLastDay: 'last frost of nine years in ten, days',
  firstDay: 'median first frost, days',
  earlyFirstDay: 'first frost of nine years in ten, days',
  winterMinC: 'coldest night, °C',
};

/** Mean absolute errors, with each station left out of its own fit. */
export async function evaluateFrostDates(dataDirectory: string): Promise<Measurement[]> {
  return [
    ...(await measureModel(dataDirectory, 'europe')),
    ...(await measureModel(dataDirectory, 'world')),
  ];
}

async function measureModel(dataDirectory: string, model: FrostModelName): Promise<Measurement[]> {
  const isEurope = model === 'europe';
  const samples = await readStationSamples(dataDirectory, model);
  const results = samples
    .filter((sample) => sample.isEuropean === isEurope)
    .map((sample) => {
      const coefficients = fitFrostCoefficients(samples.filter((other) => other !== sample));
      return { ...sample, estimate: computeFrostEstimate(sample.predictors, coefficients) };
    });

  const stations = `${results.length} stations ${isEurope ? 'in' : 'outside'} Europe`;
  return (Object.keys(LABELS) as (keyof FrostEstimate)[]).map((name) => {
    const errors = results.map(({ estimate, observed }) =>
      Math.abs(estimate[name] - observed[name]),
    );
    return {
      name: `${stations}, mean error of the ${LABELS[name]}`,
      value: Number((errors.reduce((sum, error) => sum + error) / errors.length).toFixed(2)),
      unit: 'count',
      target:
        isEurope && name === 'lastDay'
          ? { comparison: 'atMost', value: MAX_LAST_FROST_ERROR_DAYS }
          : undefined,
    };
  });
}
