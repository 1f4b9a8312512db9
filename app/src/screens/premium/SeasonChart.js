import { PHASES, mondayOf } from '@tercet/core';
import { isEqual } from 'es-toolkit';
import { useSelector } from 'react-redux';
import Svg, { Circle, Path } from 'react-native-svg';
import { Bars } from '../../components/charts/Bars.js';
import { Legend } from '../../components/charts/Legend.js';
import { Card, CardHeader, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useWidth } from '../../hooks/useWidth.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectSeasonChart, selectSeasonPlans } from '../../store/plans/index.js';
import { useColors } from '../../theme/index.js';

const [HEIGHT, FOOT, FLAG] = [112, 102, 12];
const BAR_SHARE = 0.76;

/** All the season's weeks, with a flag on each race and a dot under the present week. */
export function SeasonChart() {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const thisMonday = mondayOf(useSelector(selectToday));
  const plans = useSelector(selectSeasonPlans);
  const weeks = useSelector(selectSeasonChart, isEqual);
  if (plans.length === 0) return null;

  const inks = { ...colors.phase, recovery: colors.zone.Z1 };
  const themes = [...PHASES, 'recovery'].filter(theme => weeks.some(week => week.theme === theme));
  const mostS = Math.max(1, ...weeks.map(week => week.plannedS));
  const step = (width - FLAG) / weeks.length;
  const middleOf = index => step * (index + 0.5);
  const bars = weeks.map(({ plannedS, theme }, index) => {
    const height = Math.max(2, ((FOOT - 2 * FLAG) * plannedS) / mostS);
    return {
      x: middleOf(index - BAR_SHARE / 2),
      y: FOOT - height,
      width: step * BAR_SHARE,
      height,
      color: inks[theme],
    };
  });
  const spoken = plans.map(
    plan => `${format.raceName(plan)}, ${format.date(plan.raceDate, 'long')}`,
  );

  return (
    <Card testID="season-chart" tint={colors.accent}>
      <CardHeader label={t('season.chart', { time: format.hours(mostS).text })} />
      <Stack gap={0} accessible role="img" aria-label={spoken.join('; ')} onLayout={onLayout}>
        <Svg aria-hidden width={width} height={HEIGHT}>
          <Bars bars={bars} />
          {weeks.flatMap(({ races }, index) =>
            races.map(({ id, isTuneUp }) => (
              <Path
                key={id}
                testID="race-flag"
                d={`M${middleOf(index)} ${bars[index].y - 2}V2l${FLAG} 5l${-FLAG} 5`}
                fill={isTuneUp ? 'none' : colors.text}
                stroke={colors.text}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            )),
          )}
          <Circle
            cx={middleOf(weeks.findIndex(({ monday }) => monday === thisMonday))}
            cy={HEIGHT - 4}
            r={3}
            fill={colors.text}
          />
        </Svg>
        <Stack row justify="space-between">
          {[weeks[0].monday, plans.at(-1).raceDate].map(date => (
            <Text key={date} variant="caption" tone="second">
              {format.date(date, 'dated')}
            </Text>
          ))}
        </Stack>
      </Stack>
      <Legend
        items={themes.map(theme => ({
          color: inks[theme],
          label: t(theme === 'recovery' ? 'today.recovery' : `phases.${theme}`),
        }))}
      />
    </Card>
  );
}
