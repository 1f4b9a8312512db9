import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useStore } from 'react-redux';
import { AvailabilityFields } from '../../components/goal/AvailabilityFields.js';
import { ChevronLeft, X } from '../../components/ui/icons.js';
import {
  Button,
  IconButton,
  PageGlow,
  Screen,
  Stack,
  Text,
  useToast,
} from '../../components/ui/index.js';
import { useDiscardQuestion } from '../../hooks/useDiscardGuard.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { screenRequested } from '../../store/device/deviceSlice.js';
import { selectOnboardingDraft } from '../../store/onboarding/index.js';
import { DarkTheme, GUTTER } from '../../theme/index.js';
import { LevelStep } from './LevelStep.js';
import { PlanPreviewSheet } from './PlanPreviewSheet.js';
import { RaceStep } from './RaceStep.js';
import { StepBar } from './StepBar.js';
import { TypeStep } from './TypeStep.js';
import { useDraft } from './useDraft.js';
import { useGoalForm } from './useGoalForm.js';

// A step with no `fields` answers for every problem that is left.
const STEPS = [
  { name: 'type', Fields: TypeStep, fields: [] },
  { name: 'race', Fields: RaceStep, fields: ['raceDate', 'raceDistanceM', 'targetTime'] },
  {
    name: 'level',
    Fields: LevelStep,
    fields: ['weeklyHours', 'longestRecent', 'numbers', 'bodyWeightKg'],
  },
  { name: 'week', Fields: AvailabilityFields },
];

export function OnboardingScreen({ navigation, route: { params } }) {
  const t = useTranslate();
  const dispatch = useDispatch();
  const toast = useToast();
  const { bottom } = useSafeAreaInsets();
  const store = useStore();
  const [draft] = useState(() => selectOnboardingDraft(store.getState()));
  const form = useGoalForm(draft?.answers ?? params?.answers);
  const [step, setStep] = useState(draft?.step ?? 0);
  const dropDraft = useDraft(step, form.given);
  const [previewing, setPreviewing] = useState(false);
  const { name, Fields, fields } = STEPS[step];
  const isLast = step === STEPS.length - 1;
  const blockingIn = asked =>
    form.problems.find(({ field, blocking }) => blocking && (asked?.includes(field) ?? true));

  // Midnight can bring the race too near while a later step or the preview is open.
  const staleStep = STEPS.slice(0, step).findIndex(earlier => blockingIn(earlier.fields));
  if (staleStep >= 0) setStep(staleStep);
  if (previewing && blockingIn()) setPreviewing(false);

  // The system's Back goes to the step before, and loses no answer.
  usePreventRemove(step > 0, ({ data: { action } }) => {
    if (['GO_BACK', 'POP'].includes(action.type)) setStep(step - 1);
    else navigation.dispatch(action);
  });

  const askToDiscard = useDiscardQuestion();
  async function close() {
    if (step > 0 && !(await askToDiscard())) return;
    dropDraft();
    navigation.popToTop();
  }

  function next() {
    // A field shows its fault once it is left.
    Keyboard.dismiss();
    const problem = blockingIn(fields);
    toast(problem && { message: t(`refusals.${problem.code}`, problem.values), isError: true });
    if (problem) return;
    if (isLast) setPreviewing(true);
    else setStep(step + 1);
  }

  function showPlan({ follow }) {
    dropDraft();
    dispatch(screenRequested(follow ? { tab: 'Today' } : { tab: 'Profile', name: 'Plans' }));
  }

  const topBar = (
    <Stack row gap={16} style={styles.topBar}>
      <StepBar step={step} count={STEPS.length} />
      <IconButton icon={X} label={t('common.close')} onPress={close} />
    </Stack>
  );
  const footer = (
    <Stack row style={{ paddingBottom: bottom }}>
      {step > 0 && (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => setStep(step - 1)} />
      )}
      <Button
        grow
        testID="next-step"
        label={isLast ? t('onboarding.showPreview') : t('common.next')}
        onPress={next}
      />
    </Stack>
  );

  return (
    <DarkTheme>
      <Screen key={name} backdrop={<PageGlow />} topBar={topBar} footer={footer}>
        <Stack gap={4}>
          <Text variant="label" tone="accent">
            {t('onboarding.step', { step: step + 1, steps: STEPS.length })}
          </Text>
          <Text variant="title">{t(`onboarding.${name}.title`)}</Text>
        </Stack>
        <Fields {...form} />
      </Screen>
      {previewing && (
        <PlanPreviewSheet
          goal={form.goal}
          tests={form.tests}
          replacing={params?.replacing}
          onChange={form.onChange}
          onClose={() => setPreviewing(false)}
          onCreated={showPlan}
        />
      )}
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  topBar: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
