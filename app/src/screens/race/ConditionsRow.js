import { WEIGHT_UNITS, parseBodyWeight, sportsOfPlan } from '@tercet/core';
import { attempt, compact } from 'es-toolkit';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { CourseField, WeightField, weightText } from '../../components/goal/ConditionFields.js';
import { Mountain } from '../../components/ui/icons.js';
import { Button, Row, Sheet } from '../../components/ui/index.js';
import { useErrorText } from '../../hooks/useErrorText.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectUnits } from '../../store/device/selectors.js';
import { setRaceConditions } from '../../store/race/index.js';

function ConditionsSheet({ plan, title, weight, hasRide, onClose }) {
  const t = useTranslate();
  const run = useRun();
  const errorText = useErrorText();
  const [units] = useState(useSelector(selectUnits));
  const [course, setCourse] = useState(plan.course);
  const [text, setText] = useState(weight);
  const [error, setError] = useState(null);

  async function save() {
    const [refusal, bodyWeightKg] = attempt(() => parseBodyWeight(text, units));
    setError(refusal && errorText(refusal));
    if (!refusal && (await run(setRaceConditions(plan.id, { course, bodyWeightKg }))).ok) onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <CourseField value={course} onChange={setCourse} />
      {hasRide && <WeightField units={units} value={text} error={error} onChangeText={setText} />}
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}

/** The course and, where there is a ride, the weight that the forecast goes by. */
export function ConditionsRow({ plan }) {
  const t = useTranslate();
  const units = useSelector(selectUnits);
  const weight = weightText(plan.bodyWeightKg, units, useFormat());
  const [isEditing, setIsEditing] = useState(false);
  const hasRide = sportsOfPlan(plan).includes('bike');
  const title = hasRide ? t('race.courseAndWeight') : t('goal.course');
  const details = [
    t(`goal.courses.${plan.course ?? 'flat'}`),
    weight && `${weight}\u00a0${WEIGHT_UNITS[units].unit}`,
  ];
  return (
    <>
      <Row
        icon={Mountain}
        title={title}
        detail={compact(details).join(' · ')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ConditionsSheet
          {...{ plan, title, weight, hasRide }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
