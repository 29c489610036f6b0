import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, View } from 'react-native';
import { durationsMs } from '../constants/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';

function TestOverlay(props) {
  return <Overlay isVisible placement="center" label="test" onClose={() => {}} {...props} />;
}

function Siblings({ visibleLabel }) {
  return ['first', 'second'].map((label) => (
    <TestOverlay key={label} label={label} isVisible={label === visibleLabel} />
  ));
}

function NestedOverlays({ isInnerVisible }) {
  return (
    <TestOverlay label="outer">
      <TestOverlay label="inner" isVisible={isInnerVisible} />
    </TestOverlay>
  );
}

function listModalLabels() {
  return screen.UNSAFE_queryAllByType(Modal).map((modal) => modal.props['aria-label']);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('an overlay is not presented while its sibling is closing', () => {
  render(<Siblings visibleLabel="first" />);

  screen.rerender(<Siblings visibleLabel="second" />);

  expect(listModalLabels()).toEqual(['first']);
});

test('an overlay is presented once its sibling has closed', () => {
  render(<Siblings visibleLabel="first" />);

  screen.rerender(<Siblings visibleLabel="second" />);
  act(() => jest.advanceTimersByTime(durationsMs.exit));

  expect(listModalLabels()).toEqual(['second']);
});

test('a nested overlay is presented over its parent', () => {
  render(<NestedOverlays isInnerVisible />);

  expect(listModalLabels()).toEqual(['outer', 'inner']);
});

test('a nested overlay closes without a transition', () => {
  render(<NestedOverlays isInnerVisible />);

  screen.rerender(<NestedOverlays isInnerVisible={false} />);
  act(() => jest.advanceTimersByTime(0));

  expect(listModalLabels()).toEqual(['outer']);
});

test('a closing overlay ignores a second press', () => {
  const handlePress = jest.fn();
  const button = <Button label="Delete" onPress={handlePress} />;
  render(<TestOverlay>{button}</TestOverlay>);

  fireEvent.press(screen.getByText('Delete'));
  screen.rerender(<TestOverlay isVisible={false}>{button}</TestOverlay>);
  fireEvent.press(screen.getByText('Delete'));

  expect(handlePress).toHaveBeenCalledTimes(1);
});

test('an overlay closes when another screen opens', () => {
  const handleClose = jest.fn();
  const Stack = createNativeStackNavigator();
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="First">{() => <TestOverlay onClose={handleClose} />}</Stack.Screen>
        <Stack.Screen name="Second" component={View} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

  act(() => navigationRef.navigate('Second'));

  expect(handleClose).toHaveBeenCalledTimes(1);
});
