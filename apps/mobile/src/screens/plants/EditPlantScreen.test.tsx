import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { usePlant, usePlants, useUpdatePlant } from '../../hooks/queries/plants';
import { useSpecies, useSpeciesSearch, useSpeciesSelection } from '../../hooks/queries/species';
import { activateLanguage } from '../../locales/i18n';
import { EditPlantScreen } from './EditPlantScreen';

jest.mock('../../components/Icon');
jest.mock('../../hooks/queries/gardens', () => ({ useOwnGarden: () => ({}) }));
jest.mock('../../hooks/queries/plants');
jest.mock('../../hooks/queries/species');
jest.mock('../../hooks/queries/user', () => ({ useUser: () => ({}) }));
jest.mock('../../hooks/useDeviceServices', () => ({
  useDeviceServices: () => ({ DatePicker: () => null }),
}));
jest.mock('./DeletePlantButton');

const APPEARANCE = { growthForm: 'bulb', tint: 'white' };
const PLANT = {
  ...APPEARANCE,
  id: 'plant',
  speciesName: 'Tulipa',
  commonName: 'Tulip',
  exposure: 'indoor',
  wateringEveryDays: 9,
  createdAt: '2027-06-01T08:00:00Z',
};
const LILY = {
  ...APPEARANCE,
  speciesName: 'Lilium',
  commonName: 'Lily',
  toxicity: { cats: 'toxic', dogs: 'safe', people: 'unknown' },
  toxicitySeverity: { cats: 'mild', dogs: null, people: null },
  toxicParts: ['all'],
  season: 'summer',
  wateringDays: { summer: 4 },
};

const Stack = createNativeStackNavigator();

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
  await act(() => jest.runOnlyPendingTimersAsync());
}

/** Returns the mock that receives the saved changes. */
function renderEditor() {
  const mutate = jest.fn();
  usePlant.mockReturnValue({ data: PLANT });
  usePlants.mockReturnValue({ data: [] });
  useSpecies.mockReturnValue({});
  useSpeciesSelection.mockReturnValue({ mutate: (_name, { onSuccess }) => onSuccess(LILY) });
  useUpdatePlant.mockReturnValue({ mutate });
  useSpeciesSearch.mockImplementation((searchText) => ({ data: { searchText, matches: [LILY] } }));
  render(
    <QueryClientProvider client={new QueryClient()}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen
            name="Edit"
            component={EditPlantScreen}
            initialParams={{ plantId: 'plant' }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  return mutate;
}

async function selectLily() {
  await pressText('Change species');
  fireEvent.changeText(screen.getByLabelText('Plant name'), 'lil');
  await pressText('Lilium');
}

beforeAll(() => activateLanguage('en'));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("shows the new species' toxicity before saving", async () => {
  renderEditor();

  await selectLily();

  expect(screen.getByLabelText('Cats: Mildly toxic')).toBeTruthy();
});

test('saves a new species with the nickname typed before, and leaves the interval', async () => {
  const saveChanges = renderEditor();

  fireEvent.changeText(screen.getByLabelText('Nickname (optional)'), 'Audrey');
  await selectLily();
  await pressText('Save');

  expect(saveChanges.mock.lastCall[0]).toEqual({ speciesName: 'Lilium', commonName: 'Audrey' });
});

test("a typed interval starts from the new species' interval", async () => {
  const saveChanges = renderEditor();

  await selectLily();
  await pressText('My own interval');
  await pressText('Save');

  expect(saveChanges.mock.lastCall[0]).toEqual({ speciesName: 'Lilium', wateringEveryDays: 4 });
});
