import { beforeAll, expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { activateLanguage } from '../../locales/i18n';
import { RecheckForm } from './RecheckForm';

jest.mock('../../components/Icon');
jest.mock('../../components/scan/PhotoVerdict');
jest.mock('../../hooks/queries/diagnoses', () => ({ useCreateRecoveryCheck: () => ({}) }));
jest.mock('../../hooks/useDiscardGuard', () => ({ useDiscardGuard: () => ({}) }));

beforeAll(() => activateLanguage('en'));

test.each([
  ['notPlant', 0],
  ['uncertain', 1],
])('the outcome %s gives %i save buttons', (outcome, expectedCount) => {
  const analyzed = { photo: { id: 'photo' }, result: { outcome, severity: 3 } };

  render(
    <RecheckForm diagnosis={{ severity: 3, checks: [] }} analyzed={analyzed} initialNote="" />,
  );

  expect(screen.queryAllByText('Save check')).toHaveLength(expectedCount);
});
