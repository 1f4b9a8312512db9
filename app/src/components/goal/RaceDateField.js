import { RACE_WEEKS_AHEAD, addDays, daysBetween } from '@tercet/core';
import { useSelector } from 'react-redux';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { DateField } from '../ui/index.js';
import { Problems } from './Problems.js';

export function RaceDateField({ goal, problems, onChange }) {
  const t = useTranslate();
  const today = useSelector(selectToday);
  const weeks = Math.floor(daysBetween(today, goal.raceDate) / 7);
  return (
    <>
      <DateField
        label={t('goal.raceDate')}
        hint={weeks > 0 && t('goal.weeksAway', { count: weeks })}
        value={goal.raceDate}
        min={addDays(today, 7 * RACE_WEEKS_AHEAD.min)}
        max={addDays(today, 7 * RACE_WEEKS_AHEAD.max)}
        onChange={raceDate => onChange({ raceDate })}
      />
      <Problems problems={problems} field="raceDate" />
    </>
  );
}
