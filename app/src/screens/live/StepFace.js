import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../components/ui/index.js';
import { useBlockTexts } from '../../components/workout/index.js';
import { describeStep } from '../../format/stepTexts.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { LiveProfile } from './LiveProfile.js';
import { Step } from './Step.js';

export function StepFace({ session, steps, reading }) {
  const t = useTranslate();
  const format = useFormat();
  const wording = { session, describe: useBlockTexts(session), t };
  const [step, next] = steps.slice(reading.index);
  const lengthOf = ({ kind, waits, block, durationS }) =>
    waits
      ? kind === 'effort' && wording.describe({ ...block, repeat: 1 }).length
      : format.clock(durationS);
  const upNext = next
    ? compact([describeStep(next, wording).name, lengthOf(next)]).join(' · ')
    : t('live.end');

  return (
    <>
      <Stack gap={8} justify="center" testID="step" style={styles.step}>
        {step ? (
          <Step step={step} reading={reading} wording={wording} />
        ) : (
          <Text variant="title">{t('live.over')}</Text>
        )}
      </Stack>
      <Text variant="section" role={undefined} tone="second" testID="up-next" style={styles.next}>
        {step ? t('live.upNext', { step: upNext }) : t('live.overAdvice')}
      </Text>
      <LiveProfile blocks={session.blocks} steps={steps} reading={reading} />
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1 },
  next: { flexShrink: 0 },
});
