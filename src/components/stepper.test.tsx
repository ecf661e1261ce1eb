import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AppState } from 'react-native';
import { Stepper } from './stepper';

function BassStepper({ initialValue = 0, isDisabled = false }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Stepper
      label="Bass"
      value={value}
      min={-6}
      max={6}
      isDisabled={isDisabled}
      onChange={setValue}
    />
  );
}

function advanceTimers(intervalCount) {
  for (let index = 0; index < intervalCount; index++) act(() => jest.advanceTimersByTime(120));
}

const getIncreaseButton = () => screen.getByRole('button', { name: 'Increase Bass' });
const getValue = () => screen.getByRole('adjustable', { name: 'Bass' });

beforeEach(() => jest.useFakeTimers());

test('a press makes one step', () => {
  render(<BassStepper />);
  fireEvent.press(getIncreaseButton());
  expect(getValue()).toHaveAccessibilityValue({ text: '1' });
});

test('the decrement action makes one step', () => {
  render(<BassStepper />);
  fireEvent(getValue(), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(getValue()).toHaveAccessibilityValue({ text: '-1' });
});

test('a held button repeats until it is released', () => {
  render(<BassStepper />);
  fireEvent(getIncreaseButton(), 'longPress');
  advanceTimers(2);
  fireEvent(getIncreaseButton(), 'pressOut');
  advanceTimers(2);
  expect(getValue()).toHaveAccessibilityValue({ text: '3' });
});

test('a hold does not resume after the stepper was disabled', () => {
  render(<BassStepper />);
  fireEvent(getIncreaseButton(), 'longPress');
  screen.rerender(<BassStepper isDisabled />);
  screen.rerender(<BassStepper />);
  advanceTimers(2);
  expect(getValue()).toHaveAccessibilityValue({ text: '1' });
});

test('a hold ends when the app leaves the foreground', () => {
  render(<BassStepper />);
  fireEvent(getIncreaseButton(), 'longPress');
  const [, notifyListener] = AppState.addEventListener.mock.lastCall;
  act(() => notifyListener('background'));
  advanceTimers(2);
  expect(getValue()).toHaveAccessibilityValue({ text: '1' });
});

test('a hold ends when the stepper unmounts', () => {
  const onChange = jest.fn();
  render(<Stepper label="Bass" value={0} min={-6} max={6} onChange={onChange} />);
  fireEvent(getIncreaseButton(), 'longPress');
  screen.unmount();
  advanceTimers(2);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('the increase button is disabled at the maximum', () => {
  render(<BassStepper initialValue={6} />);
  expect(getIncreaseButton()).toBeDisabled();
});
