import { LEVELS } from '@tercet/core';
import { isEqual } from 'es-toolkit';
import { HistoryCard } from '../../components/goal/HistoryCard.js';
import { SensorField } from '../../components/goal/EquipmentFields.js';
import { Problems } from '../../components/goal/Problems.js';
import {
  Button,
  Card,
  Notice,
  OptionCard,
  Stack,
  Stepper,
  Text,
} from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { AbilityFields } from './AbilityFields.js';
import { KnownNumbers } from './KnownNumbers.js';
import { LevelFineTuning } from './LevelFineTuning.js';

export function LevelStep(form) {
  const { answers, goal, problems, onChange, takeHabits } = form;
  const t = useTranslate();
  const format = useFormat();
  return (
    <>
      <HistoryCard goal={goal}>
        {habits =>
          habits &&
          (isEqual(habits.goal, answers.usedHabits?.goal) ? (
            <Notice tone="success" message={t('history.used')} />
          ) : (
            <Button
              small
              label={answers.usedHabits ? t('history.useAgain') : t('history.use')}
              onPress={() => takeHabits(habits)}
            />
          ))
        }
      </HistoryCard>
      <Stack gap={8} role="radiogroup" aria-label={t('onboarding.level.title')}>
        {LEVELS.map(level => (
          <OptionCard
            key={level}
            title={t(`levels.${level}`)}
            detail={t(`onboarding.level.${level}`)}
            chosen={goal.level === level}
            onPress={() => onChange({ level })}
          />
        ))}
      </Stack>
      <AbilityFields {...form} />
      <Card>
        <Stepper
          label={t('goal.weeklyHours')}
          min={0}
          max={30}
          step={0.5}
          value={goal.weeklyHours}
          figure={{ value: format.number(goal.weeklyHours, 1), unit: t('units.h') }}
          onChange={weeklyHours => onChange({ weeklyHours })}
        />
        <Text variant="caption" tone="second">
          {t('goal.weeklyHoursHint')}
        </Text>
      </Card>
      <Problems problems={problems} field="weeklyHours" />
      <SensorField {...form} />
      <KnownNumbers {...form} />
      <LevelFineTuning {...form} />
    </>
  );
}
