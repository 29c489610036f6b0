import { expect } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** The last match, which is in the topmost overlay. */
async function findByRole(role, name) {
  return (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
}

export async function findText(text) {
  return (await screen.findAllByText(text))[0];
}

export function waitForNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function pressRole(role, name) {
  await fireEventAsync.press(await findByRole(role, name));
}

export function pressButton(name) {
  return pressRole('button', name);
}

export function selectOption(name) {
  return pressRole('radio', name);
}

export async function fillField(label, text) {
  await fireEventAsync.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

export async function setSwitch(name, value) {
  await fireEventAsync(await findByRole('switch', name), 'valueChange', value);
}

/** On iOS, the dock's tabs have the role of a button. */
export function openTab(name) {
  return pressRole(/^(button|tab)$/, name);
}

export async function openMenuItem(name) {
  await pressButton('Menu');
  await pressButton(name);
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function pickDate(fieldName, date) {
  await pressButton(fieldName);
  await fireEventAsync(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await pressButton('Done');
}
