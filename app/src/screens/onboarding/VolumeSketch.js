import { StyleSheet, View } from 'react-native';
import { PhaseLegend } from '../../components/charts/PhaseLegend.js';
import { Stack } from '../../components/ui/index.js';
import { useColors } from '../../theme/index.js';

const HEIGHT = 64;

export function VolumeSketch({ weeks, peakS }) {
  const colors = useColors();
  return (
    <Stack gap={8} aria-hidden>
      <Stack row gap={weeks.length > 30 ? 1 : 3} align="flex-end">
        {weeks.map(({ monday, phase, durationS }) => (
          <View
            key={monday}
            style={[
              styles.bar,
              { height: (HEIGHT * durationS) / peakS, backgroundColor: colors.phase[phase] },
            ]}
          />
        ))}
      </Stack>
      <PhaseLegend weeks={weeks} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: 2, borderRadius: 3 },
});
