import { SESSIONS_PER_WEEK, WEEKDAYS, sportsOfPlan } from '@tercet/core';
import { without } from 'es-toolkit';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Card, Stepper } from '../ui/index.js';
import { Problems } from './Problems.js';
import { WeekdayField } from './WeekdayField.js';
import { WeekFineTuning } from './WeekFineTuning.js';

export function AvailabilityFields({ goal, problems, onChange }) {
  const t = useTranslate();
  return (
    <>
      <Card>
        <Stepper
          label={t('goal.sessionsPerWeek')}
          {...SESSIONS_PER_WEEK}
          value={goal.sessionsPerWeek}
          onChange={sessionsPerWeek => onChange({ sessionsPerWeek })}
        />
      </Card>
      <Problems problems={problems} field="sessionsPerWeek" />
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
