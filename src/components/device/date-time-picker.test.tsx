import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const onChange = jest.fn();
const onClose = jest.fn();

function renderPicker(mode: 'date' | 'time', value: string) {
  const props = { mode, value, onChange, onClose };
  render(<NativeDateTimePicker {...props} language="pl" accessibilityLabel="Visit" />);

  return screen.getByLabelText('Visit');
}

afterEach(() => jest.restoreAllMocks());

test('shows the given calendar date in the local time zone', () => {
  expect(renderPicker('date', '2027-03-01')).toHaveProp('value', new Date(2027, 2, 1, 12));
});

test.each([
  ['date', '2027-03-01', '2027-03-09'],
  ['time', '12:00', '00:05'],
] as const)('reports the chosen %s as text', (mode, value, expected) => {
  fireEvent(renderPicker(mode, value), 'valueChange', {}, new Date(2027, 2, 9, 0, 5));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  ['android', 1],
  ['ios', 0],
] as const)('on %s a choice closes the picker %i times', (platform, closeCount) => {
  jest.replaceProperty(Platform, 'OS', platform);

  fireEvent(renderPicker('date', '2027-03-01'), 'valueChange', {}, new Date(2027, 2, 9));

  expect(onClose).toHaveBeenCalledTimes(closeCount);
});

test.each([
  ['ios', [['2027-03-01']]],
  ['android', []],
] as const)('on %s opening the picker reports %j', (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);

  renderPicker('date', '2027-03-01');

  expect(onChange.mock.calls).toEqual(expectedCalls);
});
