import { addDays, daysBetween } from '@tercet/core';
import { isEqual, range } from 'es-toolkit';
import { Repeat } from '../../components/ui/icons.js';
import { Card, Chips, Disclosure, Field } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';

const ROSTER_WEEKS = [2, 3, 4, 5, 6];

/** The later weeks that get the same days: by a roster's rhythm, or one by one. */
export function OtherWeeks({ plan, monday, value, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  const every = weeks =>
    range(7 * weeks, daysBetween(monday, plan.raceDate) + 1, 7 * weeks).map(days =>
      addDays(monday, days),
    );
  const rhythms = ROSTER_WEEKS.filter(weeks => every(weeks).length > 0);
  if (every(1).length === 0) return null;

  return (
    <Disclosure icon={Repeat} title={t('ownWeek.others')}>
      <Card>
        {rhythms.length > 0 && (
          <Field label={t('ownWeek.repeat')}>
            <Chips
              label={t('ownWeek.repeat')}
              options={rhythms.map(count => ({
                value: count,
                label: t('ownWeek.weeks', { count }),
              }))}
              value={rhythms.find(weeks => isEqual(every(weeks), value))}
              onChange={weeks => onChange(isEqual(every(weeks), value) ? [] : every(weeks))}
            />
          </Field>
        )}
        <Field label={t('ownWeek.copy')}>
          <Chips
            label={t('ownWeek.copy')}
            options={every(1).map(each => ({ value: each, label: format.date(each, 'short') }))}
            value={value}
            onChange={chosen => onChange([...chosen].sort())}
          />
        </Field>
      </Card>
    </Disclosure>
  );
}
