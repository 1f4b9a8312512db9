import { changeProblems } from '@tercet/core';
import { isEqual, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { AvailabilityFields } from '../../components/goal/AvailabilityFields.js';
import { EquipmentFields } from '../../components/goal/EquipmentFields.js';
import { NoPlan } from '../../components/goal/NoPlan.js';
import { Problems } from '../../components/goal/Problems.js';
import { RaceDateField } from '../../components/goal/RaceDateField.js';
import { Button, Screen, Text } from '../../components/ui/index.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import {
  applyScheduleChange,
  previewScheduleChange,
  selectFollowedPlan,
} from '../../store/training/index.js';
import { SchedulePreviewSheet } from './SchedulePreviewSheet.js';

/** A plan's goal as edited so far. `changes` holds the fields that now differ from the plan's. */
function useScheduleForm(plan, suggested = {}) {
  const today = useSelector(selectToday);
  const [edits, setEdits] = useState(suggested);

  const changes = pickBy(edits, (value, field) => !isEqual(value, plan?.[field]));
  return {
    changes,
    goal: { ...plan, ...changes },
    problems: plan && changeProblems(plan, changes, today),
    onChange: more => setEdits({ ...edits, ...more }),
  };
}

export function EditScheduleScreen({ navigation, route }) {
  const { changes: suggested, isAboutRace } = route.params ?? {};
  const t = useTranslate();
  const run = useRun();
  const plan = useSelector(selectFollowedPlan);
  const { changes, ...form } = useScheduleForm(plan, suggested);
  const [preview, setPreview] = useState(null);
  const hasChanges = Object.keys(changes).length > 0;
  const markSaved = useDiscardGuard(hasChanges);

  if (!plan) {
    return (
      <Screen title={t('schedule.title')}>
        <NoPlan />
      </Screen>
    );
  }

  async function showPreview(more, options) {
    if (more) form.onChange(more);
    const { result } = await run(previewScheduleChange({ ...changes, ...more }, options));
    setPreview(result);
  }

  async function apply() {
    const { ok } = await run(applyScheduleChange(preview), t('schedule.applied'));
    if (!ok) return;
    markSaved();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('schedule.title')}
      footer={
        <Button
          testID="preview-schedule"
          label={t('schedule.preview')}
          disabled={!hasChanges}
          onPress={showPreview}
        />
      }
    >
      <Text tone="second">{t('schedule.intro')}</Text>
      {isAboutRace && <RaceDateField {...form} />}
      <AvailabilityFields {...form} />
      {!isAboutRace && !plan.noRace && <RaceDateField {...form} />}
      <Problems problems={form.problems} field="tuneUps" />
      <EquipmentFields {...form} />
      {preview && (
        <SchedulePreviewSheet
          goal={form.goal}
          preview={preview}
          onRevise={showPreview}
          onApply={apply}
          onClose={() => setPreview(null)}
        />
      )}
    </Screen>
  );
}
