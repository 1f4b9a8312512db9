import { addDays } from '@tercet/core';
import dayjs from 'dayjs';
import { memoize } from 'es-toolkit';

const A_SUNDAY = '2023-01-01';

const STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  dated: { day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
};

/** Plain dates and wall-clock times are formatted as UTC, so that no time zone can shift them. */
export function dateFormats({ languageTag, uses24HourClock }) {
  const formatter = memoize(
    style => new Intl.DateTimeFormat(languageTag, { ...STYLES[style], timeZone: 'UTC' }),
  );
  const datesIn = memoize(style => memoize(day => formatter(style).format(new Date(day))));
  const date = (plainDate, style = 'medium') => datesIn(style)(plainDate);
  const time = wallClock =>
    formatter(uses24HourClock ? 'time24' : 'time12').format(
      new Date(`${A_SUNDAY}T${wallClock}:00Z`),
    );

  return {
    date,
    time,
    weekday: (weekday, style = 'weekday') => date(addDays(A_SUNDAY, weekday), style),
    /** Monday to Sunday. A line may break between the two dates, and never inside one. */
    week: (monday, sundayStyle = 'short') =>
      [date(monday, 'short'), date(addDays(monday, 6), sundayStyle)]
        .map(day => day.replaceAll(' ', '\u00a0'))
        .join(' – '),
    /** An instant on this phone's calendar and clock. */
    moment(instant) {
      const local = dayjs(instant);
      return `${date(local.format('YYYY-MM-DD'), 'short')}, ${time(local.format('HH:mm'))}`;
    },
  };
}
