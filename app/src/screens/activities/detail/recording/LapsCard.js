import { compact } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Repeat } from '../../../../components/ui/icons.js';
import { Button, Card, Disclosure, Meter, Stack, Text } from '../../../../components/ui/index.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useTranslate } from '../../../../hooks/useTranslate.js';
import { useColors, useIsTextLarge } from '../../../../theme/index.js';

const SHOWN_PER_TAP = 25;

function columnsOf(sport, laps, { t, format }) {
  const has = field => laps.some(lap => lap[field]);
  const { name, metres } = format.distanceUnit(sport);
  const distanceOf = ({ distanceM }) => format.number(distanceM / metres, sport === 'swim' ? 0 : 2);
  return compact([
    has('distanceM') && (lap => ({ value: distanceOf(lap), unit: name })),
    lap => ({ value: format.clock(lap.durationS), heading: t('activities.figures.time') }),
    has('avgPowerW')
      ? lap => format.power(lap.avgPowerW)
      : has('distanceM') && (lap => format.velocity(lap.distanceM / lap.durationS, sport)),
    has('avgHr') && (lap => format.heartRate(lap.avgHr)),
  ]);
}

/** A pool watch ends a lap at every rest, which belongs to the repeat before it. */
function withRests(laps) {
  const swum = [];
  for (const lap of laps) {
    if (lap.distanceM || !swum.at(-1)?.distanceM) swum.push({ ...lap, restS: 0 });
    else swum.at(-1).restS += lap.elapsedS;
  }
  return swum;
}

const Cells = ({ first, cells, ...look }) => (
  <Stack row gap={4}>
    <Text {...look} tone="second" style={styles.number}>
      {first}
    </Text>
    {cells.map((cell, index) => (
      <Text key={index} {...look} style={styles.cell}>
        {cell}
      </Text>
    ))}
  </Stack>
);

function LapTable({ sport, laps }) {
  const t = useTranslate();
  const format = useFormat();
  const color = useColors().sport[sport];
  const isTextLarge = useIsTextLarge();
  const [count, setCount] = useState(SHOWN_PER_TAP);
  const columns = columnsOf(sport, laps, { t, format });
  const hasPower = laps.some(lap => lap.avgPowerW);
  const efforts = laps.map(lap => (hasPower ? lap.avgPowerW : lap.distanceM / lap.durationS) || 0);
  const hardest = Math.max(...efforts);
  const headings = columns
    .map(column => column(laps[0]))
    .map(({ heading, unit }) => heading ?? unit);

  function rowOf(lap, index) {
    const figures = columns.map(column => column(lap));
    const rest = lap.restS > 0 && t('recording.rest', { time: format.clock(lap.restS) });
    const words = compact([
      t('recording.lap', { number: index + 1 }),
      ...figures.map(({ value, unit }) => compact([value, unit]).join('\u00a0')),
      rest,
    ]).join(' · ');
    if (isTextLarge) return <Text key={index}>{words}</Text>;
    return (
      <Stack key={index} gap={4} accessible role="group" aria-label={words} testID="lap">
        <Cells variant="rowTitle" first={index + 1} cells={figures.map(({ value }) => value)} />
        {hardest > 0 && <Meter share={efforts[index] / hardest} color={color} style={styles.bar} />}
        {rest && (
          <Text variant="caption" tone="second">
            {rest}
          </Text>
        )}
      </Stack>
    );
  }
  return (
    <Card testID="laps">
      {!isTextLarge && <Cells variant="caption" tone="second" cells={headings} />}
      {laps.slice(0, count).map(rowOf)}
      {laps.length > count && (
        <Button
          small
          variant="secondary"
          label={t('recording.moreLaps')}
          onPress={() => setCount(count + SHOWN_PER_TAP)}
        />
      )}
    </Card>
  );
}

export function LapsCard({ sport, laps: recorded }) {
  const t = useTranslate();
  const tint = useColors().sport[sport];
  const laps = sport === 'swim' ? withRests(recorded) : recorded;
  return (
    <Disclosure
      testID="show-laps"
      icon={Repeat}
      tint={tint}
      title={t('recording.laps', { count: laps.length })}
    >
      <LapTable sport={sport} laps={laps} />
    </Disclosure>
  );
}

const styles = StyleSheet.create({
  number: { width: 28 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  bar: { height: 4, overflow: 'hidden' },
});
