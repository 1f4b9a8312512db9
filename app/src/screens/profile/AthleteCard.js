import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/account/Avatar.js';
import { useSyncStatus } from '../../components/account/useSyncStatus.js';
import { HeroCard, Icon, Pill, Stack, Text } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectDisplayName } from '../../store/account/selectors.js';
import { selectIsPremium } from '../../store/premium/index.js';
import { COBALT, useColors } from '../../theme/index.js';

/** One quiet line on what has yet to reach the server. */
function SyncStatus() {
  const { status, icon, summary } = useSyncStatus();
  const tone = status === 'refused' ? 'warning' : 'second';
  return (
    <Stack row gap={6}>
      <Icon of={icon} size={16} color={useColors()[`${tone}Text`]} style={styles.icon} />
      <Text variant="caption" tone={tone}>
        {summary}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});

export function AthleteCard({ onPress }) {
  const t = useTranslate();
  const name = useSelector(selectDisplayName);
  const isPremium = useSelector(selectIsPremium);
  return (
    <HeroCard tint={COBALT} glow={0.5} onPress={onPress}>
      <Stack row gap={16}>
        <Avatar size={64} />
        <Stack grow gap={6}>
          <Text variant="figureSmall" numberOfLines={3}>
            {name || t('profile.athlete')}
          </Text>
          <Stack row>
            <Pill
              tone={isPremium ? 'accent' : 'second'}
              label={isPremium ? t('profile.rows.Paywall.title') : t('profile.free')}
            />
          </Stack>
        </Stack>
      </Stack>
      <SyncStatus />
    </HeroCard>
  );
}
