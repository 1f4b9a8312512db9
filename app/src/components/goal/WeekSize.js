import { defaultSessionsPerWeek, SESSIONS_PER_WEEK, usualMostHours } from '@tercet/core';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Button, Card, Stack, Stepper, Text } from '../ui/index.js';
import { Problems } from './Problems.js';

const LOWEST_CEILING_HOURS = 1.5;

function SessionCount({ goal, onChange }) {
  const t = useTranslate();
  const suggested = defaultSessionsPerWeek(goal);
  const choose = sessionsPerWeek => onChange({ sessionsPerWeek });
  return (
    <Card>
      <Stepper
        label={t('goal.sessionsPerWeek')}
        {...SESSIONS_PER_WEEK}
        value={goal.sessionsPerWeek}
        onChange={choose}
      />
      <Stack row gap={8}>
        <Text grow variant="caption" tone="second">
          {t('goal.suggestedSessions', { sessions: suggested })}
        </Text>
        {suggested !== goal.sessionsPerWeek && (
          <Button
            small
            variant="secondary"
            label={t('goal.useSuggested', { sessions: suggested })}
            onPress={() => choose(suggested)}
          />
        )}
      </Stack>
    </Card>
  );
}

/** At its top the stepper shows all that the race can use, and sets no ceiling. */
function MostHours({ goal, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  const most = usualMostHours(goal);
  const hours = Math.min(goal.maxWeeklyHours ?? most, most);
  return (
    <Card>
      <Stepper
        label={t('goal.mostHours')}
        min={LOWEST_CEILING_HOURS}
        max={most}
        step={0.5}
        value={hours}
        figure={{ value: format.number(hours, 1), unit: t('units.h') }}
        onChange={chosen => onChange({ maxWeeklyHours: chosen < most ? chosen : null })}
      />
      <Text variant="caption" tone="second">
        {t('goal.mostHoursHint')}
      </Text>
    </Card>
  );
}

export function WeekSize({ goal, problems, onChange }) {
  return (
    <>
      <SessionCount goal={goal} onChange={onChange} />
      <Problems problems={problems} field="sessionsPerWeek" />
      <MostHours goal={goal} onChange={onChange} />
      <Problems problems={problems} field="maxWeeklyHours" />
    </>
  );
}
