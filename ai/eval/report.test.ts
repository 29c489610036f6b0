import { expect, test } from 'vitest';
import { formatMeasurement, measureRate } from './report';

test.each([
  { comparison: 'atLeast', value: 90, expected: 'met' },
  { comparison: 'atLeast', value: 89.99, expected: 'MISSED' },
  { comparison: 'atMost', value: 90, expected: 'met' },
  { comparison: 'atMost', value: 90.01, expected: 'MISSED' },
])('reports $value against $comparison 90 as $expected', ({ comparison, value, expected }) => {
  const target = { comparison, value: 90 };

  const line = formatMeasurement({ name: 'Top-1', value, unit: 'percent', target });

  expect(line).toContain(`: ${expected}]`);
});

test('reports a rate without samples as missed', () => {
  const measurement = measureRate('Errors', [], { comparison: 'atMost', value: 5 });

  expect(formatMeasurement(measurement)).toContain('MISSED');
});
