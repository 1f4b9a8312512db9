import { addDays, datesBetween } from '@tercet/core';
import { StyleSheet, View } from 'react-native';
import { Figure, Stack, Text } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { RADIUS, useColors, useIsTextLarge } from '../../theme/index.js';

// Two columns side by side leave little room to grow.
const TABLE_SCALE = 1.2;

function DaySessions({ sessions }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  return (
    <Stack
      grow
      gap={6}
      style={[
        styles.day,
        {
          backgroundColor: sessions.length ? colors.inset : colors.card,
          borderColor: colors.inset,
        },
      ]}
    >
      {sessions.length === 0 && (
        <Text variant="caption" tone="second" maxFontSizeMultiplier={TABLE_SCALE}>
          {t('tuneUps.dayOff')}
        </Text>
      )}
      {sessions.map(({ id, sport, title, regular, plannedDurationS }) => (
        <View key={id} style={[styles.session, { borderColor: colors.sport[sport] }]}>
          <Text variant="caption" maxFontSizeMultiplier={TABLE_SCALE}>
            {sessionTitle({ title, regular }, t)}
          </Text>
          <Text variant="caption" tone="second" maxFontSizeMultiplier={TABLE_SCALE}>
            {t(`sports.${sport}`)}, {format.duration(plannedDurationS).text}
          </Text>
        </View>
      ))}
    </Stack>
  );
}

export function WeekComparison({ monday, before, after, beforeS, afterS }) {
  const t = useTranslate();
  const format = useFormat();
  const isTextLarge = useIsTextLarge();
  return (
    <Stack gap={6}>
      <Stack row gap={6}>
        {!isTextLarge && <View style={styles.weekday} />}
        <Stack grow>
          <Figure size="small" label={t('schedule.before')} {...format.hours(beforeS)} />
        </Stack>
        <Stack grow>
          <Figure
            size="small"
            tone="accent"
            label={t('schedule.after')}
            {...format.hours(afterS)}
          />
        </Stack>
      </Stack>
      {datesBetween(monday, addDays(monday, 6)).map(date => (
        <Stack key={date} row wrap={isTextLarge} gap={6} align="stretch">
          <Text
            variant="label"
            tone="second"
            maxFontSizeMultiplier={TABLE_SCALE}
            style={isTextLarge ? styles.weekdayAbove : styles.weekday}
          >
            {format.date(date, 'weekdayShort')}
          </Text>
          <DaySessions sessions={before.filter(session => session.date === date)} />
          <DaySessions sessions={after.filter(session => session.date === date)} />
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  weekday: { width: 36, alignSelf: 'center' },
  weekdayAbove: { width: '100%' },
  day: {
    minHeight: 28,
    justifyContent: 'center',
    padding: 6,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  session: { paddingLeft: 6, borderLeftWidth: 3 },
});
