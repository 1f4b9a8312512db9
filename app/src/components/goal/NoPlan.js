import { sortBy } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useNewPlan } from '../../hooks/useNewPlan.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectActivePlans, switchToPlan } from '../../store/plans/index.js';
import { selectFollowedPlan } from '../../store/training/index.js';
import { Flag } from '../ui/icons.js';
import { Button, EmptyState } from '../ui/index.js';

/** A button for each plan that is ready, the nearest race first. */
export function FollowOffers() {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const followed = useSelector(selectFollowedPlan);
  const plans = useSelector(selectActivePlans).filter(plan => plan !== followed);
  return sortBy(plans, ['raceDate']).map((plan, place) => (
    <Button
      key={plan.id}
      variant={place ? 'secondary' : 'primary'}
      label={t('season.follow', { race: format.raceName(plan) })}
      onPress={() => run(switchToPlan(plan.id), t('plans.switched'))}
    />
  ));
}

export function NoPlan() {
  const t = useTranslate();
  const newPlan = useNewPlan();
  const hasOthers = useSelector(selectActivePlans).length > 0;
  return (
    <EmptyState
      icon={Flag}
      title={t(hasOthers ? 'season.ready' : 'goal.noPlanTitle')}
      message={t(hasOthers ? 'plans.chooseOne' : 'goal.noPlanMessage')}
    >
      <FollowOffers />
      <Button
        variant={hasOthers ? 'plain' : 'primary'}
        label={t('goal.createPlan')}
        onPress={newPlan}
      />
    </EmptyState>
  );
}
