import { beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { activateLanguage } from '../../locales/i18n';
import { enqueueItem } from '../../offline/completion-queue-store';
import { showWarningToast } from '../../utils/toasts';
import { CompleteAllButton } from './CompleteAllButton';

jest.mock('../../components/Icon');
jest.mock('../../hooks/queries/user', () => ({ useUser: () => ({ data: { id: 'user' } }) }));
jest.mock('../../offline/completion-queue-store');
jest.mock('../../utils/toasts');

const TODAY = '2027-07-10';
const WATERING_IDS = Array.from({ length: 40 }, (_, index) => `watering${index}`);
const WATERINGS = WATERING_IDS.map((id) => ({
  id,
  type: 'water',
  origin: 'interval',
  state: 'pending',
}));
const HARVEST = {
  id: 'harvest',
  type: 'harvest',
  origin: 'season',
  state: 'pending',
  windowEndsOn: '2027-09-30',
};

/** Returns the queued item. */
function pressButton(label, tasks, date = TODAY) {
  render(<CompleteAllButton groupName="Bed" date={date} tasks={tasks} today={TODAY} />);
  fireEvent.press(screen.getByText(label));
  return enqueueItem.mock.lastCall[0];
}

beforeAll(() => activateLanguage('en'));
beforeEach(() => jest.clearAllMocks());

test('completes 40 waterings, but not a harvest that stays in season', () => {
  expect(pressButton('Tick all', [...WATERINGS, HARVEST]).taskIds).toEqual(WATERING_IDS);
});

test('says why the harvest stays open', () => {
  pressButton('Tick all', [...WATERINGS, HARVEST]);

  expect(showWarningToast).toHaveBeenCalledWith(expect.stringContaining('in season'));
});

test('shows no message without a season task', () => {
  pressButton('Tick all', WATERINGS);

  expect(showWarningToast).not.toHaveBeenCalled();
});

test('completes a harvest on the last day of its window', () => {
  const { taskIds } = pressButton('Tick all', [...WATERINGS, HARVEST], HARVEST.windowEndsOn);

  expect(taskIds).toContain('harvest');
});

test('undoes the 40 waterings while the harvest is open', () => {
  const doneWaterings = WATERINGS.map((task) => ({ ...task, state: 'done', completedOn: TODAY }));

  expect(pressButton('Undo all', [...doneWaterings, HARVEST])).toMatchObject({
    action: 'undo',
    taskIds: WATERING_IDS,
  });
});
