import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { instantOnWheels, openAndroidPicker } from '../../../test/fakes/modules/dateTimePicker.js';
import { renderInApp } from '../../../test/support/renderInApp.js';
import { DatePicker } from './DatePicker.android.js';

const onChange = jest.fn();
const ms = localTime => new Date(localTime).getTime();

async function pick(field, { action, reading }) {
  openAndroidPicker.mockImplementation(async options => ({
    action,
    timestamp: instantOnWheels(reading, options),
  }));
  renderInApp(
    <DatePicker {...field} onChange={onChange}>
      <Text>Field</Text>
    </DatePicker>,
  );
  fireEvent.press(screen.getByText('Field'));
  await waitFor(() => expect(openAndroidPicker).toHaveBeenCalled());
}

test('offers the whole of the first and last day, and gives a plain date', async () => {
  const field = { mode: 'date', value: '2027-05-09', min: '2027-02-09', max: '2028-01-11' };
  await pick(field, { action: 'dateSetAction', reading: '2027-06-06T12:00' });
  expect(openAndroidPicker.mock.lastCall[0]).toMatchObject({
    minimumDate: ms('2027-02-09T00:00'),
    maximumDate: ms('2028-01-11T23:59:59.999'),
  });
  expect(onChange.mock.calls).toEqual([['2027-06-06']]);
});

test('weeks start on Monday, counted from Sunday as 0', async () => {
  await pick({ mode: 'date', value: '2027-05-09' }, { action: 'dismissedAction' });
  expect(openAndroidPicker.mock.lastCall[0].firstDayOfWeek).toBe(1);
});

test('gives a time as hours and minutes', async () => {
  await pick(
    { mode: 'time', value: '07:00' },
    { action: 'timeSetAction', reading: '2000-01-01T18:05' },
  );
  const [options] = openAndroidPicker.mock.lastCall;
  expect(options.value).toBe(instantOnWheels('2000-01-01T07:00', options));
  expect(onChange.mock.calls).toEqual([['18:05']]);
});

test('a dismissal changes nothing', async () => {
  await pick({ mode: 'time', value: '07:00' }, { action: 'dismissedAction' });
  expect(onChange).not.toHaveBeenCalled();
});
