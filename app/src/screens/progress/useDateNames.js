import { dateOfDay, dayNumber, mondayOf } from '@tercet/core';
import { uniq } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';

const LONGEST_YEARLESS_DAYS = 300;

/** How the charts name days and weeks, in their readouts and along their axes. */
export function useDateNames() {
  const t = useTranslate();
  const format = useFormat();
  const today = useSelector(selectToday);
  const short = date => format.date(date, 'short');

  return {
    today,
    dayName: date => (date === today ? t('progress.today') : format.date(date, 'dated')),
    weekName: monday => (monday === mondayOf(today) ? t('progress.thisWeek') : format.week(monday)),
    weekTick: week => short(week.monday),

    /** A LineChart's horizontal axis for `points` that each have a `date`. */
    dateAxis(points, { withYear } = {}) {
      const [first, last] = [points[0], points.at(-1)].map(point => dayNumber(point.date));
      const style = withYear || last - first > LONGEST_YEARLESS_DAYS ? 'dated' : 'short';
      const shares = style === 'short' ? [0, 0.5, 1] : [0, 1];
      return {
        points,
        x: point => dayNumber(point.date),
        xTicks: uniq(shares.map(share => Math.round(first + share * (last - first)))),
        formatX: day => format.date(dateOfDay(day), style),
      };
    },
  };
}
