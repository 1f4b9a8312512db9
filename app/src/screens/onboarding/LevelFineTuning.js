import { LEVELS, levelInSport, sportsOfPlan } from '@tercet/core';
import { useState } from 'react';
import { WeightField } from '../../components/goal/ConditionFields.js';
import { PoolField } from '../../components/goal/EquipmentFields.js';
import { LadderStepper } from '../../components/goal/LadderStepper.js';
import { LONGEST_FIELDS, longestFigure } from '../../components/goal/longestFigure.js';
import { SlidersHorizontal } from '../../components/ui/icons.js';
import {
  Card,
  CardHeader,
  Chips,
  Disclosure,
  SPORT_ICONS,
  Text,
} from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';
import { longestSteps } from './longestSteps.js';

function SportLevel({ sport, goal, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const stated = goal.sportLevels?.[sport] ?? goal.level;
  const field = LONGEST_FIELDS[sport];
  const longest = goal.longestRecent?.[field];
  return (
    <Card>
      <CardHeader
        icon={SPORT_ICONS[sport]}
        tint={colors.sport[sport]}
        label={t(`sports.${sport}`)}
      />
      {sportsOfPlan(goal).length > 1 && (
        <Chips
          fill
          label={t(`sports.${sport}`)}
          options={LEVELS.map(value => ({ value, label: t(`levels.${value}`) }))}
          value={stated}
          onChange={level => onChange({ sportLevels: { ...goal.sportLevels, [sport]: level } })}
        />
      )}
      <LadderStepper
        label={t(`goal.longestRecent.${sport}`)}
        ladder={[undefined, ...longestSteps(goal, sport).all]}
        value={longest}
        figure={
          longest === undefined
            ? { value: t('goal.notSure') }
            : longestFigure(format, goal, sport, longest)
        }
        onChange={value => onChange({ longestRecent: { ...goal.longestRecent, [field]: value } })}
      />
      {levelInSport(goal, sport) !== stated && (
        <Text variant="caption" tone="second">
          {t('goal.levelFromAbility', { level: t(`levels.${levelInSport(goal, sport)}`) })}
        </Text>
      )}
    </Card>
  );
}

export function LevelFineTuning({ answers, goal, problems, onChange }) {
  const t = useTranslate();
  const [isTyping, setIsTyping] = useState(false);
  const weightProblem = !isTyping && problems.find(({ field }) => field === 'bodyWeightKg');

  function typeWeight(bodyWeightText) {
    setIsTyping(true);
    onChange({ bodyWeightText });
  }

  return (
    <Disclosure
      icon={SlidersHorizontal}
      title={t('goal.fineTune')}
      detail={t('goal.fineTuneLevel')}
      demandsAttention={Boolean(weightProblem)}
    >
      {sportsOfPlan(goal).map(sport => (
        <SportLevel key={sport} sport={sport} goal={goal} onChange={onChange} />
      ))}
      <PoolField goal={goal} onChange={onChange} />
      {sportsOfPlan(goal).includes('bike') && (
        <WeightField
          units={answers.units}
          value={answers.bodyWeightText}
          error={weightProblem && t(`refusals.${weightProblem.code}`, weightProblem.values)}
          onChangeText={typeWeight}
          onBlur={() => setIsTyping(false)}
        />
      )}
    </Disclosure>
  );
}
