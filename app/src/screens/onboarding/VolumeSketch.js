import { PHASES } from '@tercet/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Legend } from '../../components/charts/index.js';
import { Stack } from '../../components/ui/index.js';
import { useColors } from '../../theme/index.js';

const HEIGHT = 64;

export function VolumeSketch({ weeks, peakS }) {
  const { t } = useTranslation();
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
      <Legend
        items={PHASES.map(phase => ({ label: t(`phases.${phase}`), color: colors.phase[phase] }))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: 2, borderRadius: 3 },
});
