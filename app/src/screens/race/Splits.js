import { raceCheckpoints } from '@tercet/core';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Meter, SportTile, Stack, Text } from '../../components/ui/index.js';
import { PairedLines } from '../../components/workout/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors, useIsTextLarge } from '../../theme/index.js';
import { roundedSplits, timeRange } from './raceTimes.js';

function Split({ leg, prediction }) {
  const t = useTranslate();
  const format = useFormat();
  const lines = [
    [t(`sports.${leg.sport}`), timeRange(format, leg, prediction).text],
    [format.distance(leg.distanceM, leg.sport).text],
  ];
  return <PairedLines testID="split" leading={<SportTile sport={leg.sport} />} lines={lines} />;
}

function Transition({ number, durationS }) {
  const t = useTranslate();
  const format = useFormat();
  const isTextLarge = useIsTextLarge();
  return (
    <Stack row accessible style={!isTextLarge && styles.transition}>
      <Text variant="caption" tone="second" grow>
        {t('race.transition', { number })}
      </Text>
      <Text variant="caption" tone="second">
        {format.duration(durationS).text}
      </Text>
    </Stack>
  );
}

export function TriathlonSplits({ prediction }) {
  const { legs, transitionsS } = roundedSplits(prediction);
  const colors = useColors();
  return (
    <>
      <Stack row gap={3} aria-hidden>
        {legs.map(({ sport, durationS }) => (
          <Meter key={sport} share={1} color={colors.sport[sport]} style={{ flex: durationS }} />
        ))}
      </Stack>
      <Stack gap={6}>
        {legs.map((leg, index) => (
          <Fragment key={leg.sport}>
            {index > 0 && <Transition number={index} durationS={transitionsS[index - 1]} />}
            <Split leg={leg} prediction={prediction} />
          </Fragment>
        ))}
      </Stack>
    </>
  );
}

export function Checkpoints({ leg }) {
  const format = useFormat();
  return (
    <Stack gap={8}>
      {raceCheckpoints(leg, format.distanceUnit(leg.sport).metres).map(point => (
        <Stack
          key={point.distanceM}
          row
          wrap
          gap={2}
          justify="space-between"
          accessible
          testID="split"
        >
          <Text tone="second">{format.distance(point.distanceM, leg.sport).text}</Text>
          <Text variant="rowTitle">{timeRange(format, point, leg).text}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  transition: { paddingLeft: 46 },
});
