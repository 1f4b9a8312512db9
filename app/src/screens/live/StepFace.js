import { compact } from 'es-toolkit';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Figure, IconButton, Meter, Stack, Text } from '../../components/ui/index.js';
import { BlockSheet } from '../../components/workout/BlockSheet.js';
import { useBlockTexts } from '../../components/workout/index.js';
import { describeStep } from '../../format/stepTexts.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';
import { LiveProfile } from './LiveProfile.js';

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

function Step({ step, reading, wording }) {
  const { t, session } = wording;
  const format = useFormat();
  const color = useColors().zone[step.zone];
  const [explained, setExplained] = useState(null);
  const { part, name, round, effort, targets } = describeStep(step, wording);
  const { inStepMs, leftMs, isPaused } = reading;
  const isEffort = step.kind === 'effort';

  return (
    <Stack grow gap={8} justify="center" testID="step" style={styles.step}>
      <Stack row>
        <Stack grow gap={2}>
          <Text variant="button" tone="second">
            {compact([part, round]).join(' · ')}
          </Text>
          <Text variant="title">{name}</Text>
        </Stack>
        {isEffort && (
          <IconButton
            icon={CircleHelp}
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
      {explained && (
        <BlockSheet dark session={session} block={explained} onClose={() => setExplained(null)} />
      )}
    </Stack>
  );
}

function upNext(step, wording, format) {
  if (!step) return wording.t('live.end');
  const length = step.waits ? null : format.clock(step.durationS);
  return compact([describeStep(step, wording).name, length]).join(' · ');
}

export function StepFace({ session, steps, reading }) {
  const t = useTranslate();
  const format = useFormat();
  const wording = { session, describe: useBlockTexts(session), t };
  const { index, isOver } = reading;
  return (
    <>
      {isOver ? (
        <Stack grow gap={8} justify="center" testID="step" style={styles.step}>
          <Text variant="title">{t('live.over')}</Text>
          <Text variant="section" role={undefined} tone="second">
            {t('live.overAdvice')}
          </Text>
        </Stack>
      ) : (
        <>
          <Step step={steps[index]} reading={reading} wording={wording} />
          <Text
            variant="section"
            role={undefined}
            tone="second"
            testID="up-next"
            style={styles.next}
          >
            {t('live.upNext', { step: upNext(steps[index + 1], wording, format) })}
          </Text>
        </>
      )}
      <LiveProfile blocks={session.blocks} steps={steps} reading={reading} />
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexBasis: 'auto', flexShrink: 0 },
  next: { flexShrink: 0 },
  // The countdown stays in its place from an effort to its recovery.
  targets: { minHeight: 40, columnGap: 12 },
});
