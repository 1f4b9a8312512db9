import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../components/account/useSyncStatus.js';
import { Stack, Text } from '../../components/ui/index.js';
import { useColors } from '../../theme/index.js';

/** One quiet line on what has yet to reach the server. */
export function SyncStatus() {
  const { status, icon: Icon, summary } = useSyncStatus();
  const tone = status === 'refused' ? 'warning' : 'second';
  return (
    <Stack row gap={6}>
      <Icon aria-hidden size={16} color={useColors()[`${tone}Text`]} style={styles.icon} />
      <Text variant="caption" tone={tone}>
        {summary}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
