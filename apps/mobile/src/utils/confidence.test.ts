import { expect, test } from '@jest/globals';
import { formatConfidence } from './confidence';

const { format: formatPercent } = new Intl.NumberFormat('en', { style: 'percent' });

test.each([
  [0.002, '<1%'],
  [0.86, '86%'],
  [0.998, '99%'],
])('formats a confidence of %p as %p', (confidence, expectedText) => {
  expect(formatConfidence(confidence, formatPercent)).toBe(expectedText);
});
