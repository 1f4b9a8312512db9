import { groupBy, union } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { NoPlan } from '../../components/goal/NoPlan.js';
import { Plus } from '../../components/ui/icons.js';
import { Button, Notice, Screen, Stack, Text } from '../../components/ui/index.js';
import { useNewPlan } from '../../hooks/useNewPlan.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectSeasonPlans } from '../../store/plans/index.js';
import { selectIsPremium } from '../../store/premium/index.js';
import { selectFollowedPlan, selectPlans } from '../../store/training/index.js';
import { PlanCard } from './PlanCard.js';
import { SeasonChart } from './SeasonChart.js';

const SECTIONS = ['followed', 'waiting', 'active', 'archived', 'completed'];

export function PlansScreen() {
  const t = useTranslate();
  const newPlan = useNewPlan();
  const plans = useSelector(selectPlans);
  const followedId = useSelector(selectFollowedPlan)?.id;
  const isPremium = useSelector(selectIsPremium);
  const season = useSelector(selectSeasonPlans);
  const standingOf = plan => (season.includes(plan) ? 'waiting' : plan.status);
  const sections = groupBy(union(season, plans), plan =>
    plan.id === followedId ? 'followed' : standingOf(plan),
  );

  return (
    <Screen
      title={t('plans.title')}
      footer={plans.length > 0 && <Button icon={Plus} label={t('plans.new')} onPress={newPlan} />}
    >
      {plans.length === 0 && <NoPlan />}
      {sections.active && !followedId && <Notice message={t('plans.chooseOne')} />}
      <SeasonChart />
      {SECTIONS.filter(standing => sections[standing]).map(standing => (
        <Stack key={standing} gap={8}>
          <Text role="heading" variant="label" tone="second">
            {t(`plans.sections.${standing}`)}
          </Text>
          {sections[standing].map(plan => (
            <PlanCard key={plan.id} plan={plan} standing={standing} />
          ))}
        </Stack>
      ))}
      {plans.length > 0 && (
        <Text variant="caption" tone="second" center>
          {isPremium ? t('plans.premiumHint') : t('plans.freeHint')}
        </Text>
      )}
    </Screen>
  );
}
