import { weekdayOf } from '@tercet/core';
import { minBy, xor } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Square, SquareCheck } from '../../components/ui/icons.js';
import { Chips, Icon, Notice, Stack, Text, Touchable } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { TOUCH_SIZE, useColors } from '../../theme/index.js';

const STEPS = [30, 60, 90];

/** A day whose usual limit is 45 minutes offers that in place of the nearest step. */
function stepsWith(usual) {
  const nearest = usual && minBy(STEPS, step => Math.abs(step - usual));
  return STEPS.map(step => (step === nearest ? usual : step));
}

function PoolTick({ day, isOff, hasPool, onPress }) {
  const t = useTranslate();
  const colors = useColors();
  const isTicked = hasPool && !isOff;
  const box = isTicked ? SquareCheck : Square;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={t('ownWeek.poolOn', { day })}
      disabled={isOff}
      style={styles.pool}
      onPress={onPress}
    >
      <Text variant="rowTitle" tone={isTicked ? 'main' : 'second'}>
        {t('ownWeek.pool')}
      </Text>
      <Icon of={box} size={22} color={isTicked ? colors.accentText : colors.secondText} />
    </Touchable>
  );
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
  const switchPool = () => onChange({ ...days, poolDays: xor(days.poolDays, [weekday]).sort() });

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
          <PoolTick
            day={day}
            isOff={minutes === 0}
            hasPool={days.poolDays.includes(weekday)}
            onPress={switchPool}
          />
        )}
      </Stack>
      {isOpen && <Chips fill label={day} options={options} value={minutes} onChange={setMinutes} />}
      {lost.map(session => (
        <Notice
          key={session.id}
          tone="warning"
          message={t('ownWeek.lost', {
            context: session.added && 'added',
            title: sessionTitle(session, t),
          })}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { padding: 12 },
  pool: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_SIZE },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
