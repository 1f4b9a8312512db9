import { useNavigation } from '@react-navigation/native';
import { daysBetween, sportsOfPlan } from '@tercet/core';
import { isEqual } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import {
  Card,
  HeroCard,
  Pill,
  SportTile,
  Stack,
  Text,
  Touchable,
} from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { useColors } from '../../theme/index.js';
import { PhaseStrip } from './PhaseStrip.js';
import { PlanActions } from './PlanActions.js';

function PlanLink({ plan }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.push('Plan', { planId: plan.id })}>
      <Stack row>
        <Stack gap={2} grow>
          <Text variant="figureSmall">{format.raceName(plan)}</Text>
          <Text variant="caption" tone="second">
            {t('plans.summary', {
              date: format.date(plan.raceDate, 'dated'),
              sessions: plan.sessionsPerWeek,
            })}
          </Text>
        </Stack>
        <ChevronRight aria-hidden size={18} color={colors.secondText} />
      </Stack>
    </Touchable>
  );
}

export const PlanCard = memo(function PlanCard({ plan, standing }) {
  const t = useTranslate();
  const colors = useColors();
  const daysLeft = daysBetween(useSelector(selectToday), plan.raceDate);
  const isFollowed = standing === 'followed';
  const Surface = isFollowed ? HeroCard : Card;

  return (
    <Surface testID={`plan-${standing}`} tint={isFollowed && colors.accent}>
      <Stack row wrap justify="space-between">
        <Stack row gap={4}>
          {sportsOfPlan(plan).map(sport => (
            <SportTile key={sport} sport={sport} />
          ))}
        </Stack>
        {daysLeft > 0 && (
          <Pill
            tone={isFollowed ? 'accent' : 'second'}
            label={t('plans.daysLeft', { count: daysLeft })}
          />
        )}
      </Stack>
      <PlanLink plan={plan} />
      {isFollowed && <PhaseStrip />}
      {daysLeft >= 0 && <PlanActions plan={plan} canTakeOver={!isFollowed && daysLeft > 0} />}
    </Surface>
  );
}, isEqual);
