import { expect, test } from 'vitest';
import { resolveClassifierLabel } from './classifier-labels';

test.each([
  ['Solanum lycopersicum L.', 'Solanum lycopersicum'],
  ['solanum_lycopersicum', 'Solanum lycopersicum'],
  ['Sansevieria trifasciata Prain', 'Dracaena trifasciata'],
  ['Rosa spp.', 'Rosa'],
  ['Welwitschia mirabilis subsp. namibiana', 'Welwitschia mirabilis'],
  ['Carex × boenninghausiana Weihe', 'Carex × boenninghausiana'],
])('resolves %s to %s', (label, expected) => {
  expect(resolveClassifierLabel(label)).toBe(expected);
});
