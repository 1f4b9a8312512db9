import { uniq } from 'es-toolkit';
import { BriefcaseMedical, Coffee, Plane, Thermometer } from '../ui/icons.js';

export const TIME_OFF_ICONS = {
  illness: Thermometer,
  injury: BriefcaseMedical,
  travel: Plane,
  break: Coffee,
};

export function timeOffDates({ startDate, endDate }, { t, format }) {
  if (!endDate) return t('training.timeOff.since', { date: format.date(startDate, 'short') });
  return uniq([startDate, endDate])
    .map(date => format.date(date))
    .join(' – ');
}
