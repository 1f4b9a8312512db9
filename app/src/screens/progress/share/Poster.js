import { mondayOf } from '@tercet/core';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Logo, SPORT_ICONS, Stack, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectToday } from '../../../store/device/selectors.js';
import { selectTotals } from '../../../store/progress/index.js';
import { selectFollowedPlan } from '../../../store/training/index.js';
import { totalDistance, totalTime } from '../totalFigures.js';
import { PosterStrokes } from './PosterStrokes.js';

// The picture is the same whatever the phone's text size.
const Print = ({ ink, ...props }) => (
  <Text allowFontScaling={false} role={undefined} style={{ color: ink }} {...props} />
);

function SportTotal({ total, ink, isTight }) {
  const t = useTranslate();
  const format = useFormat();
  return (
    <Stack gap={6} grow>
      <Icon of={SPORT_ICONS[total.sport]} size={22} color={ink} />
      <View>
        <Print ink={ink} variant={isTight ? 'rowTitle' : 'section'}>
          {totalTime(total, format).text}
        </Print>
        <Print ink={ink} variant="caption">
          {total.distanceM ? totalDistance(total, format).text : t(`sports.${total.sport}`)}
        </Print>
      </View>
    </Stack>
  );
}

export function Poster({ ref, period, look: { ground, ink, strokes } }) {
  const t = useTranslate();
  const format = useFormat();
  const today = useSelector(selectToday);
  const plan = useSelector(selectFollowedPlan);
  const totals = useSelector(state => selectTotals(state, period));
  const monday = mondayOf(today);
  const periodNames = {
    week: format.week(monday),
    month: format.date(today, 'monthYear'),
    year: today.slice(0, 4),
    all: t('progress.periods.all'),
  };
  const sports = totals.sports.filter(total => total.count > 0);

  return (
    <View
      ref={ref}
      collapsable={false}
      accessible
      testID="poster"
      style={[styles.poster, { backgroundColor: ground }]}
    >
      <Stack row gap={8}>
        <Logo size={28} />
        <Print ink={ink} variant="section" grow>
          {t('progress.share.brand')}
        </Print>
        <Print ink={ink} variant="label">
          {periodNames[period]}
        </Print>
      </Stack>
      <View>
        <Print ink={ink} variant="label">
          {t('progress.totals.workouts', { count: totals.count })}
        </Print>
        <Print ink={ink} variant="figureLarge">
          {totalTime(totals, format).text}
        </Print>
        {plan && !plan.noRace && (
          <Print ink={ink} variant="rowTitle" numberOfLines={2}>
            {t('progress.share.goal', { race: format.raceName(plan) })}
          </Print>
        )}
      </View>
      <PosterStrokes color={strokes} />
      <Stack row gap={4}>
        {sports.map(total => (
          <SportTotal key={total.sport} total={total} ink={ink} isTight={sports.length > 3} />
        ))}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { aspectRatio: 4 / 5, justifyContent: 'space-between', padding: 20 },
});
