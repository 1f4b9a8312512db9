import { WEEKDAYS, weekdayOf } from '@tercet/core';
import { minBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Chips, Notice, Stack, Text } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';

const STEPS = [30, 60, 90];

/** A day whose usual limit is 45 minutes offers that in place of the nearest step. */
function stepsWith(usual) {
  const nearest = usual && minBy(STEPS, step => Math.abs(step - usual));
  return STEPS.map(step => (step === nearest ? usual : step));
}

/** One day's time and pool, under the sessions that it would get. It names the athlete's own that are `lost`. */
export function DayChoice({ date, plan, days, asksPool, sessions, lost, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  const isOpen = useSelector(selectToday) <= date && date <= plan.raceDate;
  const weekday = weekdayOf(date);
  const day = format.date(date, 'weekday');
  const minutes = days.minutes[weekday];
  const options = [
    { value: 0, label: t('ownWeek.off') },
    ...stepsWith(STEPS.includes(minutes) ? minutes : minutes || plan.dayMinutes?.[weekday]).map(
      value => ({
        value,
        label: format.number(value),
        name: t('ownWeek.minutes', { count: value }),
      }),
    ),
    { value: null, label: t('ownWeek.free') },
  ];
  const planned = sessions
    .filter(({ status }) => status !== 'skipped')
    .map(
      session => `${sessionTitle(session, t)} ${format.duration(session.plannedDurationS).text}`,
    );

  const setMinutes = chosen =>
    onChange({ ...days, minutes: days.minutes.map((old, at) => (at === weekday ? chosen : old)) });
  const setPoolDays = chosen =>
    onChange({ ...days, poolDays: WEEKDAYS.filter(each => chosen.includes(each)) });

  return (
    <Stack gap={6} testID={`own-${date}`} style={styles.day}>
      <Stack row wrap gap={8}>
        <Stack gap={1} accessible style={styles.words}>
          <Text variant="rowTitle" tone={isOpen ? 'main' : 'second'}>
            {format.date(date, 'long')}
          </Text>
          <Text variant="caption" tone="second">
            {planned.join(' · ') ||
              t(minutes === 0 ? 'training.week.restDay' : 'training.week.noSession')}
          </Text>
        </Stack>
        {isOpen && asksPool && (
          <Chips
            label={t('ownWeek.poolOn', { day })}
            options={[{ value: weekday, label: t('ownWeek.pool'), disabled: minutes === 0 }]}
            value={days.poolDays}
            onChange={setPoolDays}
          />
        )}
      </Stack>
      {isOpen && <Chips fill label={day} options={options} value={minutes} onChange={setMinutes} />}
      {lost.map(session => (
        <Notice
          key={session.id}
          tone="warning"
          message={t('ownWeek.lost', { title: sessionTitle(session, t) })}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { padding: 12 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
