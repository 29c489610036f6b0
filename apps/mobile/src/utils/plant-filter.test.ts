import { expect, test } from '@jest/globals';
import { filterPlants, listZones } from './plant-filter';

const ROSE = { commonName: 'Rose', speciesName: 'Rosa', zone: 'front bed', status: 'dead' };
const CARROT = {
  commonName: 'Möhre',
  speciesName: 'Daucus carota',
  zone: 'Front bed',
  status: 'healthy',
};
const MINT = { commonName: 'Mint', speciesName: 'Mentha', zone: null, status: 'sick' };
const PLANTS = [ROSE, CARROT, MINT];

test.each([' MOHRE ', 'moehre', 'daucus', 'front möhre'])('finds a plant by %p', (searchText) => {
  expect(filterPlants(PLANTS, { searchText, zone: null })).toEqual([CARROT]);
});

test('lists dead plants last', () => {
  expect(filterPlants(PLANTS, { searchText: '', zone: null })).toEqual([CARROT, MINT, ROSE]);
});

test('filters by zone in any case', () => {
  expect(filterPlants(PLANTS, { searchText: '', zone: 'Front bed' })).toEqual([CARROT, ROSE]);
});

test('lists zones that differ only in case once', () => {
  expect(listZones(PLANTS)).toEqual(['Front bed']);
});

test.each(['tomato', 'tomatoes', 'marzano', 'roma'])(
  'finds a nicknamed tomato by %p',
  (searchText) => {
    const tomato = {
      ...MINT,
      commonName: 'San Marzano',
      speciesCommonName: 'Tomato',
      variety: 'Roma',
    };

    expect(filterPlants([...PLANTS, tomato], { searchText, zone: null })).toEqual([tomato]);
  },
);

test('finds a plant by its plural', () => {
  expect(filterPlants(PLANTS, { searchText: 'roses', zone: null })).toEqual([ROSE]);
});

test('lists zones in natural order, and keeps a negative number apart', () => {
  const plants = ['Floor 1', 'Bed 10', 'Floor -1', 'Bed 2'].map((zone) => ({ zone }));

  expect(listZones(plants)).toEqual(['Bed 2', 'Bed 10', 'Floor -1', 'Floor 1']);
});
