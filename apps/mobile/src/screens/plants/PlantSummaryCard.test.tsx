import { beforeAll, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { useCanWateringWait } from '../../hooks/queries/soil';
import { activateLanguage } from '../../locales/i18n';
import { PlantSummaryCard } from './PlantSummaryCard';

jest.mock('../../hooks/queries/gardens', () => ({ useOwnGarden: () => ({}) }));
jest.mock('../../hooks/queries/soil');

const TODAY = '2027-06-10';
const PLANT = {
  status: 'healthy',
  exposure: 'open',
  zone: null,
  plantedOn: null,
  wateringEveryDays: 3,
  nextWateringOn: TODAY,
};

beforeAll(() => activateLanguage('en'));

test.each([
  ['moist', 'Can wait'],
  ['dry', 'Due today'],
])('a due watering in %s soil reads "%s"', (soilState, expectedText) => {
  useCanWateringWait.mockReturnValue(soilState === 'moist');

  render(<PlantSummaryCard plant={PLANT} today={TODAY} />);

  expect(screen.getByText(expectedText)).toBeTruthy();
});
