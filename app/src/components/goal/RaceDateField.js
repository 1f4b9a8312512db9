import { RACE_WEEKS_AHEAD, addDays, daysBetween, raceDateRange } from '@tercet/core';
import { mapValues } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { DateField } from '../ui/index.js';
import { Problems } from './Problems.js';

export function RaceDateField({ goal, problems, onChange }) {
  const t = useTranslate();
  const today = useSelector(selectToday);
  const weeks = Math.floor(daysBetween(today, goal.raceDate) / 7);
  const range = goal.startDate
    ? raceDateRange(goal, today)
    : mapValues(RACE_WEEKS_AHEAD, count => addDays(today, 7 * count));
  return (
    <>
      <DateField
        label={t('goal.raceDate')}
        hint={weeks > 0 && t('goal.weeksAway', { count: weeks })}
        value={goal.raceDate}
        {...range}
        onChange={raceDate => onChange({ raceDate })}
      />
      <Problems problems={problems} field="raceDate" />
    </>
  );
}
