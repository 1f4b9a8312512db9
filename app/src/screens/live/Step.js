import { stepOn } from '@tercet/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CircleQuestionMark, SkipForward } from '../../components/ui/icons.js';
import { Button, Figure, IconButton, Meter, Stack, Text } from '../../components/ui/index.js';
import { BlockSheet } from '../../components/workout/BlockSheet.js';
import { describeStep } from '../../format/stepTexts.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { pressTimer } from '../../store/live/index.js';
import { useColors } from '../../theme/index.js';

/** As large as the screen allows, so it needn't grow with the text size. */
function Countdown({ time, isPaused }) {
  const { width, height } = useWindowDimensions();
  const fontSize = Math.round(
    Math.min((1.6 * width) / Math.max(time.length, 4.5), (height - 360) / 3.2),
  );
  return (
    <Text
      variant="figureLarge"
      role="timer"
      testID="countdown"
      tone={isPaused ? 'second' : 'main'}
      maxFontSizeMultiplier={1}
      style={{ fontSize, lineHeight: 1.1 * fontSize, letterSpacing: -fontSize / 30 }}
    >
      {time}
    </Text>
  );
}

export function Step({ step, reading, wording }) {
  const { t, session } = wording;
  const format = useFormat();
  const run = useRun();
  const color = useColors().zone[step.zone];
  const [explained, setExplained] = useState(null);
  const { part, name, round, effort, targets } = describeStep(step, wording);
  const { inStepMs, leftMs, isPaused } = reading;
  const isEffort = step.kind === 'effort';

  return (
    <>
      <Stack row>
        <Stack grow gap={2}>
          <Text variant="button" tone="second">
            {compact([part, round]).join(' · ')}
          </Text>
          <Text variant="title">{name}</Text>
        </Stack>
        {isEffort && (
          <IconButton
            icon={CircleQuestionMark}
            label={t('live.explain')}
            onPress={() => setExplained(step.block)}
          />
        )}
      </Stack>
      <Countdown
        time={format.clock(step.waits ? Math.floor(inStepMs / 1000) : Math.ceil(leftMs / 1000))}
        isPaused={isPaused}
      />
      {!step.waits && <Meter share={inStepMs / 1000 / step.durationS} color={color} />}
      {step.waits && isEffort && (
        <Text variant="section" role={undefined} tone="accent">
          {t('live.waits', { length: wording.describe({ ...step.block, repeat: 1 }).length })}
        </Text>
      )}
      <Text variant="figureSmall">{effort}</Text>
      <Stack row wrap gap={0} align="baseline" justify="space-between" style={styles.targets}>
        {targets.map(({ kind, value, unit, estimated }, place) => (
          <Figure
            key={kind}
            size={place === 0 ? 'medium' : 'small'}
            value={estimated ? `≈${value}` : value}
            unit={unit}
          />
        ))}
      </Stack>
      {step.waits && (
        <Button icon={SkipForward} label={t('live.goOn')} onPress={() => run(pressTimer(stepOn))} />
      )}
      {explained && (
        <BlockSheet dark session={session} block={explained} onClose={() => setExplained(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The countdown stays in its place from an effort to its recovery.
  targets: { minHeight: 40, columnGap: 12 },
});
