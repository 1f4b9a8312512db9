import dayjs from 'dayjs';

// Hermes and the system disagree on a zone's past offsets, and a clock change skips an hour. A time
// of day needs no zone, so its picker runs in UTC.
const timeProps = ({ value }) => ({
  value: new Date(`2000-01-01T${value}:00Z`),
  timeZoneName: 'GMT',
});

const dateProps = ({ value, min, max }) => ({
  value: dayjs(`${value}T12:00`).toDate(),
  minimumDate: min ? dayjs(min).toDate() : undefined,
  maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
});

/** The system's pickers work in instants; the app in `YYYY-MM-DD` and `HH:mm`. */
export const pickerProps = ({ mode, ...field }) => ({
  mode,
  ...(mode === 'time' ? timeProps : dateProps)(field),
});

export const pickedValue = (mode, instant) =>
  mode === 'time' ? instant.toISOString().slice(11, 16) : dayjs(instant).format('YYYY-MM-DD');
