import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { instantOnWheels } from '../../../test/fakes/modules/dateTimePicker.js';
import { renderInApp } from '../../../test/support/renderInApp.js';
import { DatePicker } from './DatePicker.ios.js';

const onChange = jest.fn();

function turnTo(localTime, field) {
  renderInApp(
    <DatePicker {...field} onChange={onChange}>
      <Text>Field</Text>
    </DatePicker>,
  );
  fireEvent.press(screen.getByText('Field'));
  const picker = screen.UNSAFE_getByType('RNDateTimePicker');
  fireEvent(picker, 'change', {
    nativeEvent: { timestamp: instantOnWheels(localTime, picker.props) },
  });
}

test.each([
  ['date', '2027-05-09', '2027-06-06'],
  ['time', '07:00', '23:30'],
])('a %s changes once it is saved', (mode, value, chosen) => {
  turnTo('2027-06-06T23:30', { mode, value });
  expect(onChange).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Save'));
  expect(onChange.mock.calls).toEqual([[chosen]]);
});

test('a cancel closes the picker and changes nothing', () => {
  turnTo('2027-06-06T23:30', { mode: 'time', value: '07:00' });
  fireEvent.press(screen.getByText('Cancel'));
  expect(screen.queryByText('Save')).toBeNull();
  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  ['date', '2027-05-09', 'en-GB'],
  ['time', '07:00', undefined],
])(
  'the calendar speaks the app’s language, the clock is the phone’s: %s',
  (mode, value, locale) => {
    turnTo('2027-06-06T23:30', { mode, value });
    expect(screen.UNSAFE_getByType('RNDateTimePicker').props.locale).toBe(locale);
  },
);
