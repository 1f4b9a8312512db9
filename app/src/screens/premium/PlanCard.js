import { useNavigation } from '@react-navigation/native';
import { daysBetween, sportsOfPlan } from '@tercet/core';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { ChevronRight } from '../../components/ui/icons.js';
import {
  Card,
  HeroCard,
  Icon,
  Meter,
  Pill,
  SportTile,
  Stack,
  Text,
  Touchable,
} from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useWaitingText } from '../../hooks/useWaitingText.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectPhases } from '../../store/training/index.js';
import { faded, useColors } from '../../theme/index.js';
import { PlanActions } from './PlanActions.js';

/** The followed plan's phases to scale, filled up to today. */
function PhaseStrip() {
  const colors = useColors();
  const today = useSelector(selectToday);
  const phases = useSelector(selectPhases);
  return (
    <Stack row gap={3}>
      {phases.map(({ id, name, startDate, endDate }) => {
        const days = daysBetween(startDate, endDate) + 1;
        const share = (daysBetween(startDate, today) + 1) / days;
        const track = { flex: days, backgroundColor: faded(colors.phase[name], 0.3) };
        return <Meter key={id} share={share} color={colors.phase[name]} style={track} />;
      })}
    </Stack>
  );
}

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
        <Icon of={ChevronRight} size={18} color={colors.secondText} />
      </Stack>
    </Touchable>
  );
}

export const PlanCard = memo(function PlanCard({ plan, standing }) {
  const t = useTranslate();
  const colors = useColors();
  const daysLeft = daysBetween(useSelector(selectToday), plan.raceDate);
  const isFollowed = standing === 'followed';
  const waitingText = useWaitingText(plan);
  const Surface = isFollowed ? HeroCard : Card;
  // Deleting is all that is left, and needs no row of its own.
  const isOver = plan.status !== 'active' && daysLeft <= 0;
  const actions = (
    <PlanActions
      plan={plan}
      canTakeOver={!isFollowed && daysLeft > 0}
      isWaiting={standing === 'waiting'}
    />
  );

  return (
    <Surface testID={`plan-${standing}`} tint={isFollowed && colors.accent}>
      <Stack row wrap justify="space-between">
        <Stack row gap={4}>
          {sportsOfPlan(plan).map(sport => (
            <SportTile key={sport} sport={sport} />
          ))}
        </Stack>
        {daysLeft > 0 && !plan.noRace && (
          <Pill
            tone={isFollowed ? 'accent' : 'second'}
            label={t('plans.daysLeft', { count: daysLeft })}
          />
        )}
        {isOver && actions}
      </Stack>
      <PlanLink plan={plan} />
      {isFollowed && <PhaseStrip />}
      {waitingText && <Text tone="second">{waitingText}</Text>}
      {!isOver && actions}
    </Surface>
  );
}, isEqual);
