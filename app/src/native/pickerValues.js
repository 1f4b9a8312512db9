import dayjs from 'dayjs';

// No clock changes on this day, so every time of day exists on it.
const PLAIN_DAY = '2000-01-01';

/** The system's pickers work in instants; the app in `YYYY-MM-DD` and `HH:mm`. */
export const pickerProps = ({ mode, value, min, max }) => ({
  mode,
  value: dayjs(mode === 'time' ? `${PLAIN_DAY}T${value}` : `${value}T12:00`).toDate(),
  minimumDate: min ? dayjs(min).toDate() : undefined,
  maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
});

export const pickedValue = (mode, instant) =>
  dayjs(instant).format(mode === 'time' ? 'HH:mm' : 'YYYY-MM-DD');
