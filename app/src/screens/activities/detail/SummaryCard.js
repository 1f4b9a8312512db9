import { MINUTE_S } from '@tercet/core';
import { uniq } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { isPaced } from '../../../components/charts/index.js';
import {
  CardHeader,
  Figure,
  FigureGrid,
  HeroCard,
  Pill,
  SPORT_ICONS,
  Stack,
} from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { PALETTES } from '../../../theme/index.js';
import { providerLook } from './providerLook.js';

const colors = PALETTES.dark;

/** A figure for all that was measured, the most telling first. */
function figuresOf(activity, weightedPowerW, t, format) {
  const { sport, distanceM, durationS, elapsedS, elevationM, avgPowerW, avgHr, calories } =
    activity;
  return Object.entries({
    distance: distanceM && format.distance(distanceM, sport),
    time: { value: format.clock(durationS) },
    [isPaced(sport) ? 'pace' : 'speed']: distanceM && format.velocity(distanceM / durationS, sport),
    load: { value: format.number(activity.tss) },
    power: avgPowerW && format.power(avgPowerW),
    weightedPower: weightedPowerW && format.power(weightedPowerW),
    heartRate: avgHr && format.heartRate(avgHr),
    elevation: distanceM && sport !== 'swim' && format.elevation(elevationM),
    calories: format.calories(calories),
    elapsed: elapsedS - durationS >= MINUTE_S && { value: format.clock(elapsedS) },
  })
    .filter(([, figure]) => figure)
    .map(([name, figure]) => ({ ...figure, label: t(`activities.figures.${name}`) }));
}

const Cells = ({ figures, size }) => (
  <FigureGrid columns={[2, 4].includes(figures.length) ? 2 : 3}>
    {figures.map(figure => (
      <Figure key={figure.label} size={size} {...figure} />
    ))}
  </FigureGrid>
);

export function SummaryCard({ activity, recording }) {
  const t = useTranslate();
  const [lead, ...others] = figuresOf(activity, recording?.weightedPowerW, t, useFormat());
  const { sport, sources } = activity;
  const badges = uniq(sources.map(source => source.provider)).map(provider => (
    <View key={provider} testID="source-badge">
      <Pill
        label={t(`activities.providers.${provider}`)}
        dot={providerLook(provider, colors).tint}
      />
    </View>
  ));
  return (
    <HeroCard tint={colors.sport[sport]} testID="activity-summary">
      <CardHeader icon={SPORT_ICONS[sport]} tint={colors.sport[sport]} label={t(`sports.${sport}`)}>
        <Stack row wrap gap={6} style={styles.badges}>
          {badges}
        </Stack>
      </CardHeader>
      <Figure size="large" {...lead} />
      <Cells figures={others.slice(0, 2)} size="medium" />
      <View style={styles.divided}>
        <Cells figures={others.slice(2)} size="small" />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
  divided: { paddingTop: 16, borderTopWidth: 1, borderColor: colors.hairline },
});
