import { addDays, mondayOf, sportTotals } from '@tercet/core';
import { compact, sumBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Stack, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectToday } from '../../../store/device/selectors.js';

function weekName(monday, { today, t, format }) {
  if (monday === mondayOf(today)) return t('activities.thisWeek');
  if (monday === mondayOf(addDays(today, -7))) return t('activities.lastWeek');
  const sunday = addDays(monday, 6);
  const isThisYear = sunday.slice(0, 4) === today.slice(0, 4);
  return format.week(monday, isThisYear ? 'short' : 'dated');
}

export function WeekHeading({ activities }) {
  const t = useTranslate();
  const format = useFormat();
  const today = useSelector(selectToday);
  const [{ sport, localDate }] = activities;
  const total = field => sumBy(activities, activity => activity[field]);
  const distanceM = activities.every(activity => activity.sport === sport) && total('distanceM');
  const trainedS = sportTotals(activities).durationS;
  const otherS = Math.round(total('durationS') - trainedS);
  const totals = compact([
    distanceM && format.distance(distanceM, sport).text,
    trainedS && format.duration(trainedS).text,
    otherS && t('log.other', { time: format.duration(otherS).text }),
    t('activities.weekLoad', { load: format.number(total('tss')) }),
  ]);
  return (
    <Stack row wrap gap={2} align="baseline" justify="space-between" style={styles.heading}>
      <Text variant="section">{weekName(mondayOf(localDate), { today, t, format })}</Text>
      <Text variant="caption" tone="second" testID="week-totals">
        {totals.join(' · ')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 4, paddingTop: 20, paddingBottom: 8 },
});
