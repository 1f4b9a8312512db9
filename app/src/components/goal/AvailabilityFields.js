import { WEEKDAYS, sportsOfPlan } from '@tercet/core';
import { without } from 'es-toolkit';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Problems } from './Problems.js';
import { WeekdayField } from './WeekdayField.js';
import { WeekFineTuning } from './WeekFineTuning.js';
import { WeekSize } from './WeekSize.js';

export function AvailabilityFields({ goal, problems, onChange }) {
  const t = useTranslate();
  return (
    <>
      <WeekSize goal={goal} problems={problems} onChange={onChange} />
      <WeekdayField
        label={t('goal.restDay')}
        value={goal.restDay}
        onChange={restDay => onChange({ restDay })}
      />
      {sportsOfPlan(goal).map(sport => (
        <WeekdayField
          key={sport}
          label={t(`goal.sportDays.${sport}`)}
          allowed={without(WEEKDAYS, goal.restDay)}
          value={goal.sportDays[sport]}
          onChange={days => onChange({ sportDays: { ...goal.sportDays, [sport]: days } })}
        />
      ))}
      <Problems problems={problems} field="sportDays" />
      <WeekFineTuning goal={goal} problems={problems} onChange={onChange} />
    </>
  );
}
