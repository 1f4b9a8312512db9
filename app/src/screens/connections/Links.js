import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { IconTile, Logo, Stack } from '../../components/ui/index.js';
import { useColors } from '../../theme/index.js';
import { useProvider } from '../../components/connections/useProvider.js';

function Link({ provider: { icon, tint, status, isAbsent }, mirrored }) {
  const colors = useColors();
  const isLive = status === 'connected';
  if (isAbsent) return null;
  return (
    <Stack row grow gap={4} style={mirrored && styles.mirrored}>
      <IconTile icon={icon} tint={tint} size={48} />
      <Stack grow>
        <Svg width="100%" height={4}>
          <Line
            x1="10%"
            x2="90%"
            y1={2}
            y2={2}
            stroke={isLive ? tint : colors.secondText}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray={isLive ? undefined : '0.1 9'}
          />
        </Svg>
      </Stack>
    </Stack>
  );
}

/** Both providers running into Tercet, on a solid line while connected. */
export function Links() {
  return (
    <Stack row gap={4} aria-hidden>
      <Link provider={useProvider('health')} />
      <Logo size={56} />
      <Link provider={useProvider('strava')} mirrored />
    </Stack>
  );
}

const styles = StyleSheet.create({
  mirrored: { flexDirection: 'row-reverse' },
});
