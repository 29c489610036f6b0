import { beforeAll, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { activateLanguage } from '../../locales/i18n';
import { ActivityRow } from './ActivityRow';

jest.mock('../../components/Icon');
jest.mock('./useActivityOpener');

beforeAll(() => activateLanguage('en'));

test.each([
  ['contentHidden', 'answer', 'An answer you reported was hidden'],
  ['contentRestored', 'answer', 'An answer you reported is visible again'],
  ['contentHidden', 'post', 'Something you shared was hidden'],
])('%s with the target type %s reads "%s"', (kind, targetType, expectedTitle) => {
  const activity = {
    kind,
    details: { targetType },
    excerpt: '',
    createdAt: '2027-06-10T08:00:00Z',
  };

  render(<ActivityRow activity={activity} />);

  expect(screen.getByText(expectedTitle)).toBeTruthy();
});
