import { LEVELS } from '@tercet/core';
import { Problems } from '../../components/goal/Problems.js';
import { Card, OptionCard, Stack, Stepper, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { LevelFineTuning } from './LevelFineTuning.js';

export function LevelStep({ goal, problems, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  return (
    <>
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
      <LevelFineTuning goal={goal} onChange={onChange} />
    </>
  );
}
