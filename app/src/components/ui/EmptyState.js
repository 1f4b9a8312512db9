import { View } from 'react-native';
import { faded, RADIUS, themedStyles, useColors, useIsTextLarge } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** Says why there is nothing here. Children are the buttons that lead on. */
export function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  return (
    <Stack gap={20} style={!isTextLarge && styles.empty}>
      {!isTextLarge && (
        <View aria-hidden style={styles.halo}>
          <View style={styles.halo}>
            <View style={styles.disc}>
              <Icon of={icon} size={30} strokeWidth={2.25} color={colors.onAccent} />
            </View>
          </View>
        </View>
      )}
      <Stack gap={6}>
        <Text variant="figureSmall" role="heading" center>
          {title}
        </Text>
        <Text tone="second" center>
          {message}
        </Text>
      </Stack>
      {children && <Stack gap={8}>{children}</Stack>}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  empty: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 32 },
  halo: {
    alignSelf: 'center',
    padding: 18,
    borderRadius: RADIUS.round,
    backgroundColor: faded(colors.accent, colors.isDark ? 0.16 : 0.07),
  },
  disc: { padding: 19, borderRadius: RADIUS.round, backgroundColor: colors.accent },
}));
