import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { activateLanguage } from '../../locales/i18n';
import { ProblemResult } from './ProblemResult';

jest.mock('../../components/Icon');
jest.mock('../../components/scan/PhotoVerdict');
jest.mock('./useSaveDiagnosis', () => ({ useSaveDiagnosis: () => ({ guard: {} }) }));

const CANDIDATE = {
  kind: 'pest',
  confidence: 0.9,
  severity: 3,
  treatment: [],
  followUpOn: '2027-06-17',
};

function pressBack(isFromAnswers) {
  const onBack = jest.fn();
  render(<ProblemResult candidate={CANDIDATE} isFromAnswers={isFromAnswers} onBack={onBack} />);
  fireEvent.press(screen.getByLabelText('Back'));
  return onBack;
}

beforeAll(() => activateLanguage('en'));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("going back keeps a photo's result until the gardener confirms", () => {
  const onBack = pressBack(false);
  expect(onBack).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Discard'));

  expect(onBack).toHaveBeenCalledTimes(1);
});

test('going back to the last symptom question needs no confirmation', () => {
  expect(pressBack(true)).toHaveBeenCalledTimes(1);
});
