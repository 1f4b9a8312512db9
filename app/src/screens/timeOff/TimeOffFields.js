import {
  ENDURANCE_SPORTS,
  TIME_OFF_REASONS,
  comebackRamp,
  daysBetween,
  sportsOfPlan,
} from '@tercet/core';
import { difference } from 'es-toolkit';
import { useSelector } from 'react-redux';
import {
  Card,
  Chips,
  DateField,
  Field,
  Group,
  Notice,
  SwitchRow,
} from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectLastPlan } from '../../store/training/index.js';

const allBut = sports => difference(ENDURANCE_SPORTS, sports);

/** An injury names the sports that stop; travel names those that go on. */
function SportsField({ draft: { reason, blockedSports }, error, onChange }) {
  const t = useTranslate();
  const label = t(`training.timeOff.sports.${reason}`);
  const shown = sports => (reason === 'travel' ? allBut(sports) : sports);
  return (
    <Field
      label={label}
      hint={reason === 'travel' && t('training.timeOff.possibleHint')}
      error={error}
    >
      <Chips
        fill
        label={label}
        options={ENDURANCE_SPORTS.map(sport => ({ value: sport, label: t(`sports.${sport}`) }))}
        value={shown(blockedSports)}
        onChange={sports => onChange({ blockedSports: shown(sports) })}
      />
    </Field>
  );
}

export function TimeOffFields({ draft, problem, onChange }) {
  const t = useTranslate();
  const plan = useSelector(selectLastPlan);
  const { reason, startDate, endDate } = draft;
  const sports = plan ? sportsOfPlan(plan) : ENDURANCE_SPORTS;
  const asksSports = each => sports.length > 1 && ['injury', 'travel'].includes(each);
  const errorOf = code => problem === code && t(`refusals.${code}`);
  const ramp = endDate
    ? comebackRamp(Math.max(0, daysBetween(startDate, endDate) + 1)).name
    : 'open';

  const setReason = chosen =>
    chosen !== reason &&
    onChange({
      reason: chosen,
      blockedSports: chosen === 'injury' && asksSports(chosen) ? ['run'] : ENDURANCE_SPORTS,
    });
  const setStart = date =>
    onChange({ startDate: date, endDate: endDate && endDate < date ? date : endDate });

  return (
    <>
      <Card>
        <Field label={t('training.timeOff.reason')}>
          <Chips
            label={t('training.timeOff.reason')}
            options={TIME_OFF_REASONS.map(value => ({
              value,
              label: t(`training.timeOff.reasons.${value}`),
            }))}
            value={reason}
            onChange={setReason}
          />
        </Field>
        {asksSports(reason) && (
          <SportsField draft={draft} error={errorOf('timeOffBlocksNothing')} onChange={onChange} />
        )}
      </Card>
      <Card>
        <DateField label={t('training.timeOff.from')} value={startDate} onChange={setStart} />
        {endDate && (
          <DateField
            label={t('training.timeOff.until')}
            error={errorOf('timeOffEndsFirst')}
            min={startDate}
            value={endDate}
            onChange={date => onChange({ endDate: date })}
          />
        )}
      </Card>
      <Group>
        <SwitchRow
          title={t('training.timeOff.openEnded')}
          value={!endDate}
          onChange={isOpen => onChange({ endDate: isOpen ? null : startDate })}
        />
      </Group>
      <Notice title={t('training.timeOff.comeback')} message={t(`training.ramp.${ramp}`)} />
      {['illness', 'injury'].includes(reason) && (
        <Notice tone="warning" message={t(`training.timeOff.advice.${reason}`)} />
      )}
    </>
  );
}
