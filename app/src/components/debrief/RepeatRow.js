import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { isPaceKind } from '../../format/zoneFigures.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { faded, RADIUS, themedStyles, useColors, useIsTextLarge } from '../../theme/index.js';
import { Stack, Text } from '../ui/index.js';

// The target takes the middle of the track.
const BAND = { from: 30, width: 40 };
const TONES = { hit: 'success', over: 'warning', under: 'warning', missing: 'second' };

function Track({ value, target: { low, high }, tone }) {
  const styles = useStyles();
  const backgroundColor = useColors()[`${tone}Text`];
  const left = `${clamp(BAND.from + (BAND.width * (value - low)) / (high - low), 2, 98)}%`;
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.band} />
      {value > 0 && <View style={[styles.needle, { left, backgroundColor }]} />}
    </View>
  );
}

/** One repeat's result against its target. Against an estimate it has no colour. */
export function RepeatRow({ number, repeat, result, isEstimated }) {
  const t = useTranslate();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const tone = isEstimated ? 'second' : TONES[repeat.outcome];
  const measure = isPaceKind(repeat.target.kind) ? 'pace' : 'level';
  const outcome = t([
    `debrief.outcomes.${measure}.${repeat.outcome}`,
    `debrief.outcomes.${repeat.outcome}`,
  ]);
  return (
    <Stack row gap={8} accessible testID="repeat">
      <Text variant="caption" tone="second" style={styles.number}>
        {number}
      </Text>
      <Text variant="button" style={styles.result}>
        {result}
      </Text>
      {!isTextLarge && <Track {...repeat} tone={tone} />}
      <Text variant="caption" tone={tone} grow={isTextLarge} style={styles.outcome}>
        {outcome}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  number: { minWidth: 16, flexShrink: 0 },
  result: { minWidth: 46, flexShrink: 0, fontVariant: ['tabular-nums'] },
  outcome: { minWidth: 88, flexShrink: 0, fontWeight: '700', textAlign: 'right' },
  track: { flex: 1, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.veil },
  band: {
    left: `${BAND.from}%`,
    width: `${BAND.width}%`,
    height: '100%',
    backgroundColor: faded(colors.success, 0.3),
  },
  needle: { position: 'absolute', top: -4, width: 4, height: 16, marginLeft: -2, borderRadius: 2 },
}));
