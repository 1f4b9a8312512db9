import { MINUTE_S } from '@tercet/core';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Figure,
  FigureRow,
  HeroCard,
  Pill,
  SportTile,
  Stack,
  Text,
} from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { PALETTES } from '../../../theme/index.js';
import { providerLook } from './providerLook.js';
import { isPaced } from './velocityAxis.js';

const HEADLINE_COUNT = 3;
const colors = PALETTES.dark;

/** `[name, figure]` for all that was measured, the most telling first. */
function figuresOf(activity, format) {
  const { sport, distanceM, durationS, elapsedS, elevationM, avgPowerW, avgHr, calories } =
    activity;
  return Object.entries({
    distance: distanceM && format.distance(distanceM, sport),
    time: { value: format.clock(durationS) },
    [isPaced(sport) ? 'pace' : 'speed']: distanceM && format.velocity(distanceM / durationS, sport),
    load: { value: format.number(activity.tss) },
    power: avgPowerW && format.power(avgPowerW),
    heartRate: avgHr && format.heartRate(avgHr),
    elevation: elevationM && format.elevation(elevationM),
    calories: calories && format.calories(calories),
    elapsed: elapsedS - durationS >= MINUTE_S && { value: format.clock(elapsedS) },
  }).filter(([, figure]) => figure);
}

export function SummaryCard({ activity }) {
  const { t } = useTranslation();
  const figures = figuresOf(activity, useFormat());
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
      <Stack row wrap gap={8} justify="space-between">
        <Stack row gap={10}>
          <SportTile sport={sport} />
          <Text variant="label" tone="second">
            {t(`sports.${sport}`)}
          </Text>
        </Stack>
        <Stack row wrap gap={6} style={styles.badges}>
          {badges}
        </Stack>
      </Stack>
      <FigureRow>
        {figures.slice(0, HEADLINE_COUNT).map(([name, figure]) => (
          <Figure key={name} label={t(`activities.figures.${name}`)} {...figure} />
        ))}
      </FigureRow>
      {figures.length > HEADLINE_COUNT && (
        <View style={styles.grid}>
          {figures.slice(HEADLINE_COUNT).map(([name, figure]) => (
            <View key={name} style={styles.cell}>
              <Figure size="small" label={t(`activities.figures.${name}`)} {...figure} />
            </View>
          ))}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingTop: 16,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  cell: { minWidth: '33.3%', paddingRight: 8 },
});
