import { expect, test } from 'vitest';
import { getTranslator } from './translate';

test('Portuguese uses the plural for 0', () => {
  expect(getTranslator('pt', 'studio')('growth', { count: 0 })).toBe('0 dias de crescimento');
});
