import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SportTile, Stack, Text } from '../../components/ui/index.js';
import { themedStyles, useColors } from '../../theme/index.js';

/** A sport's figure, over a bar filled to `share`. */
export function SportShare({ sport, share, value, detail, testID }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fill = { width: `${100 * share || 0}%`, backgroundColor: useColors().sport[sport] };
  return (
    <Stack row accessible testID={testID}>
      <SportTile sport={sport} />
      <Stack gap={4} grow>
        <Stack row justify="space-between">
          <Text variant="rowTitle">{t(`sports.${sport}`)}</Text>
          <Text variant="rowTitle">{value}</Text>
        </Stack>
        <View style={[styles.bar, styles.track]}>
          <View style={[styles.bar, fill]} />
        </View>
        <Text variant="caption" tone="second">
          {detail}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { height: 6, borderRadius: 3 },
  track: { backgroundColor: colors.inset },
}));
