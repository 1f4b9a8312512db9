import { Children } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../../theme/index.js';
import { Text } from './Text.js';

/** Rows on one card, under a small-capitals heading. */
export function Group({ label, hint, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {label && (
        <Text role="heading" variant="label" tone="second" style={styles.aside}>
          {label}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </View>
      {hint && (
        <Text variant="caption" tone="second" style={styles.aside}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { gap: 8 },
  aside: { paddingHorizontal: 4 },
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
}));
