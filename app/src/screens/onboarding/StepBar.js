import { range } from 'es-toolkit';
import { View } from 'react-native';
import { Stack } from '../../components/ui/index.js';
import { themedStyles } from '../../theme/index.js';

export function StepBar({ step, count }) {
  const styles = useStyles();
  return (
    <Stack row grow gap={6} aria-hidden>
      {range(count).map(index => (
        <View key={index} style={[styles.segment, index <= step && styles.reached]} />
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.track },
  reached: { backgroundColor: colors.accentText },
}));
