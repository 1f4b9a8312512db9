import { planWeeks } from '@tercet/core';
import { countBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, CardHeader, Meter, Stack } from '../../components/ui/index.js';
import { PairedLines } from '../../components/workout/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { useColors } from '../../theme/index.js';

/** How the weeks up to the chosen date would be spent. */
export function PhaseOutline({ goal }) {
  const t = useTranslate();
  const colors = useColors();
  const startDate = useSelector(selectToday);
  const weeks = planWeeks({ ...goal, startDate }).filter(week => week.number > 0);
  const phases = Object.entries(countBy(weeks, week => week.phase));
  return (
    <Card testID="phase-outline">
      <CardHeader label={t('onboarding.race.outline')} />
      <Stack row gap={3}>
        {phases.map(([phase, count]) => (
          <Meter key={phase} share={1} color={colors.phase[phase]} style={{ flex: count }} />
        ))}
      </Stack>
      {phases.map(([phase, count]) => (
        <PairedLines
          key={phase}
          leading={<View style={[styles.edge, { backgroundColor: colors.phase[phase] }]} />}
          lines={[
            [t(`phases.${phase}`), t('onboarding.race.weeks', { count })],
            [t(`training.plan.purposes.${phase}`)],
          ]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  edge: { width: 5, alignSelf: 'stretch', borderRadius: 3 },
});
