import { StyleSheet } from 'react-native';
import { IconTile } from './IconTile.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** Says why there is nothing here. Children are the buttons that lead on. */
export function EmptyState({ icon, tint, title, message, children }) {
  return (
    <Stack gap={20} style={styles.empty}>
      <Stack align="center">
        <IconTile icon={icon} tint={tint} size={56} />
      </Stack>
      <Stack gap={6}>
        <Text variant="section" center>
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

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 32 },
});
