import { beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { render, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { activateLanguage, i18n } from '../locales/i18n';
import { showErrorToast, showToast } from '../utils/toasts';
import { Field } from './Field';
import { LiveText } from './LiveText';
import { Notice } from './Notice';

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

beforeAll(() => activateLanguage('en'));
beforeEach(() => jest.clearAllMocks());

test('announces a toast', () => {
  showToast('Photo added');

  expect(listAnnouncements()).toEqual(['Photo added']);
});

test('announces an error toast', () => {
  showErrorToast('network');

  expect(listAnnouncements()).toEqual([i18n.t('errors:network')]);
});

test("announces a field's error with its label", () => {
  render(<Field label="Name" error="Too long" />);

  expect(listAnnouncements()).toEqual(['Name, Too long']);
});

test('announces a warning notice', async () => {
  await renderAsync(<Notice tone="care" title="No plant found" message="Move closer" />);

  expect(listAnnouncements()).toEqual(['No plant found, Move closer']);
});

test('does not announce a hint notice', async () => {
  await renderAsync(<Notice tone="leaf" message="Your address stays private" />);

  expect(listAnnouncements()).toEqual([]);
});

test('announces only the changes of a live text', () => {
  render(<LiveText>1 of 2</LiveText>);

  screen.rerender(<LiveText>2 of 2</LiveText>);
  screen.rerender(<LiveText>1 of 2</LiveText>);

  expect(listAnnouncements()).toEqual(['2 of 2', '1 of 2']);
});
