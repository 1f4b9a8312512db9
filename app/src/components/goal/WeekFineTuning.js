import { DAY_MINUTES, sportsOfPlan, WEEKDAYS } from '@tercet/core';
import { omit, without } from 'es-toolkit';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { SlidersHorizontal } from '../ui/icons.js';
import { Card, Disclosure, Field, Group, SwitchRow } from '../ui/index.js';
import { LadderStepper } from './LadderStepper.js';
import { Problems } from './Problems.js';
import { RegularSessions } from './RegularSessions.js';
import { WeekdayField } from './WeekdayField.js';

const FIELDS = ['fixedSessions', 'dayMinutes', 'longDays', 'strength'];

const NO_LIMITS = Array(7).fill(null);

function DayLimits({ goal, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  const limits = goal.dayMinutes ?? NO_LIMITS;
  return (
    <Field label={t('goal.dayMinutes')}>
      <Card>
        {without(WEEKDAYS, goal.restDay).map(day => (
          <LadderStepper
            key={day}
            label={format.weekday(day)}
            ladder={[...DAY_MINUTES, null]}
            value={limits[day]}
            figure={limits[day] ? format.duration(limits[day] * 60) : { value: t('goal.noLimit') }}
            onChange={minutes =>
              onChange({
                dayMinutes: limits.map((limit, other) => (other === day ? minutes : limit)),
              })
            }
          />
        ))}
      </Card>
    </Field>
  );
}

export function WeekFineTuning({ goal, problems, onChange }) {
  const t = useTranslate();
  const { longDays = {} } = goal;
  const longSports = goal.type === 'swim' ? ['swim'] : without(sportsOfPlan(goal), 'swim');

  // Choosing the same day again hands the choice back to the coach.
  const chooseLongDay = (sport, day) =>
    onChange({
      longDays: longDays[sport] === day ? omit(longDays, [sport]) : { ...longDays, [sport]: day },
    });

  return (
    <Disclosure
      icon={SlidersHorizontal}
      title={t('goal.fineTune')}
      detail={t('goal.fineTuneWeek')}
      demandsAttention={problems.some(
        problem => problem.blocking && FIELDS.includes(problem.field),
      )}
    >
      <RegularSessions goal={goal} onChange={onChange} />
      <Problems problems={problems} field="fixedSessions" />
      <DayLimits goal={goal} onChange={onChange} />
      <Problems problems={problems} field="dayMinutes" />
      {longSports.map(sport => (
        <WeekdayField
          key={sport}
          label={t(`goal.longDays.${sport}`)}
          allowed={without(goal.sportDays[sport], goal.restDay)}
          value={longDays[sport]}
          onChange={day => chooseLongDay(sport, day)}
        />
      ))}
      <Problems problems={problems} field="longDays" />
      <Group>
        <SwitchRow
          title={t('goal.strength')}
          detail={t('goal.strengthDetail')}
          value={Boolean(goal.strength)}
          onChange={strength => onChange({ strength })}
        />
      </Group>
      <Problems problems={problems} field="strength" />
    </Disclosure>
  );
}
