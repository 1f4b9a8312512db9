import { daysBetween } from '@tercet/core';
import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Stack } from '../../components/ui/index.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectPhases } from '../../store/training/index.js';
import { faded, useColors } from '../../theme/index.js';

/** The followed plan's phases to scale, filled up to today. */
export function PhaseStrip() {
  const colors = useColors();
  const today = useSelector(selectToday);
  const phases = useSelector(selectPhases);
  return (
    <Stack aria-hidden row gap={3}>
      {phases.map(({ id, name, startDate, endDate }) => {
        const days = daysBetween(startDate, endDate) + 1;
        const share = clamp((daysBetween(startDate, today) + 1) / days, 0, 1);
        const track = { flex: days, backgroundColor: faded(colors.phase[name], 0.3) };
        const fill = { width: `${100 * share}%`, backgroundColor: colors.phase[name] };
        return (
          <View key={id} style={[styles.bar, track]}>
            <View style={[styles.bar, fill]} />
          </View>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
