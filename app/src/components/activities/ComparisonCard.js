import { sessionDistanceM } from '@tercet/core';
import { sumBy } from 'es-toolkit';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { RADIUS, themedStyles, useColors } from '../../theme/index.js';
import { Scale } from '../ui/icons.js';
import { Card, CardHeader, Figure, Meter, Pill, Stack, Text } from '../ui/index.js';

/** A bar for what was done, with a mark where the plan was. */
function Measure({ label, planned, actual, figureOf, color }) {
  const t = useTranslate();
  const styles = useStyles();
  const most = Math.max(1.15 * planned, actual);
  return (
    <Stack gap={8}>
      <Stack row wrap gap={4} align="flex-end" justify="space-between">
        <Figure size="small" label={label} {...figureOf(actual)} />
        <Text tone="second">
          {t('activities.plannedAmount', { amount: figureOf(planned).text })}
        </Text>
      </Stack>
      <Meter share={actual / most} color={color}>
        <View style={[styles.mark, { left: `${(100 * planned) / most}%` }]} />
      </Meter>
    </Stack>
  );
}

export function ComparisonCard({ session, children }) {
  const t = useTranslate();
  const format = useFormat();
  const color = useColors().sport[session.sport];
  const total = field => sumBy(session.activities, activity => activity[field]);
  const share = total('durationS') / session.plannedDurationS;
  const isSwum = [session, ...session.activities].every(({ sport }) => sport === 'swim');
  const measures = [
    {
      label: t('activities.figures.time'),
      planned: session.plannedDurationS,
      actual: total('durationS'),
      figureOf: format.duration,
    },
    {
      label: t('activities.figures.distance'),
      planned: isSwum && !session.regular && sessionDistanceM(session),
      actual: total('distanceM'),
      figureOf: metres => format.distance(metres, 'swim'),
    },
    {
      label: t('activities.figures.load'),
      planned: session.plannedTss,
      actual: total('tss'),
      figureOf: load => ({ value: format.number(load), text: format.number(load) }),
    },
  ];
  return (
    <Card tint={color} testID="comparison">
      <CardHeader icon={Scale} tint={color} label={t('activities.comparison')}>
        <Pill label={format.percent(share)} />
      </CardHeader>
      <Stack gap={16}>
        {measures
          .filter(({ planned, actual }) => planned && actual)
          .map(measure => (
            <Measure key={measure.label} color={color} {...measure} />
          ))}
        {children}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  mark: {
    position: 'absolute',
    top: -4,
    width: 3,
    height: 16,
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
}));
