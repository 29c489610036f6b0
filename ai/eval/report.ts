import type { Measurement } from './measurement';

/** Measures the share of true `outcomes`, and appends the sample size to `name`. */
export function measureRate(
  name: string,
  outcomes: boolean[],
  target?: Measurement['target'],
): Measurement {
  const value = (100 * outcomes.filter(Boolean).length) / outcomes.length;
  return { name: `${name} (n=${outcomes.length})`, value, unit: 'percent', target };
}

/** Counts the true `outcomes`, with the target that all are true. */
export function measurePassCount(name: string, outcomes: boolean[]): Measurement {
  const value = outcomes.filter(Boolean).length;
  return { name, value, unit: 'count', target: { comparison: 'atLeast', value: outcomes.length } };
}

/** Skips the rates of empty samples. */
export function printMeasurements(measurements: Measurement[]): void {
  for (const measurement of measurements) {
    if (!Number.isNaN(measurement.value)) console.log(formatMeasurement(measurement));
  }
}

export function formatMeasurement({ name, value, unit, target }: Measurement): string {
  const suffix = unit === 'percent' ? '%' : '';
  const formattedValue = unit === 'percent' ? value.toFixed(1) : String(value);
  const line = `${(formattedValue + suffix).padStart(8)}  ${name}`;
  if (!target) return line;

  const isMinimum = target.comparison === 'atLeast';
  const isMet = isMinimum ? value >= target.value : value <= target.value;
  const operator = isMinimum ? '>=' : '<=';
  return `${line}  [target ${operator} ${target.value}${suffix}: ${isMet ? 'met' : 'MISSED'}]`;
}
