import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './button';
import { ListRow } from './list-row';
import { PowerButton } from './power-button';
import { SegmentedControl } from './segmented-control';
import { SwitchRow } from './switch-row';
import { TextField } from './text-field';

test('a loading Button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('PowerButton requests the opposite state', () => {
  const onChange = jest.fn();
  render(<PowerButton isOn onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Power', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a ListRow with disabledReason is disabled and speaks the reason', () => {
  render(<ListRow title="Tone" disabledReason="Turn off Dynamic EQ" onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Tone, Turn off Dynamic EQ' })).toBeDisabled();
});

test('a ListRow with isChecked is a radio button', () => {
  render(<ListRow title="Stereo" isChecked onPress={jest.fn()} />);
  expect(screen.getByRole('radio', { name: 'Stereo' })).toBeChecked();
});

test('SwitchRow labels its switch with the title', () => {
  render(<SwitchRow title="Night Mode" isOn onChange={jest.fn()} />);
  expect(screen.getByRole('switch', { name: 'Night Mode' })).toBeChecked();
});

test.each([
  { name: 'Fader', expected: ['fader'] },
  { name: 'Dial', expected: [] },
])('SegmentedControl on Dial reports $expected for a press on $name', ({ name, expected }) => {
  const onChange = jest.fn();
  const options = [
    { value: 'dial', label: 'Dial' },
    { value: 'fader', label: 'Fader' },
  ];
  render(<SegmentedControl label="Control" options={options} value="dial" onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', { name }));
  expect(onChange.mock.calls.flat()).toEqual(expected);
});

test('TextField shows its error as an alert', () => {
  render(<TextField label="Address" value="1" error="Not an address" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Not an address');
});

test('SwitchRow reports the new state', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Night Mode" isOn={false} onChange={onChange} />);
  fireEvent(screen.getByRole('switch', { name: 'Night Mode' }), 'valueChange', true);
  expect(onChange).toHaveBeenCalledWith(true);
});
