import { useSelector } from 'react-redux';
import { CoachCard } from '../../components/training/CoachCard.js';
import { TabletSmartphone } from '../../components/ui/icons.js';
import { Button, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { chooseAmongRivals, selectRivalPlans } from '../../store/plans/rivals.js';
import { selectIsPremium } from '../../store/premium/index.js';
import { selectHasAllRecords } from '../../store/records/selectors.js';
import { selectPlanSessions } from '../../store/training/index.js';

const selectDoneCount = (state, planId) =>
  selectPlanSessions(state, planId).filter(({ status }) => status === 'done').length;

function Rival({ plan }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const count = useSelector(state => selectDoneCount(state, plan.id));
  const [name, date] = [format.raceName(plan), format.date(plan.raceDate, 'dated')];
  return (
    <Stack gap={8} testID="rival-plan">
      <Stack gap={2}>
        <Text variant="section">{name}</Text>
        <Text variant="caption" tone="second">
          {t('plans.summary', { date, sessions: plan.sessionsPerWeek })}
        </Text>
        <Text variant="caption" tone="second">
          {t('account.rivals.begun', { date: format.date(plan.startDate, 'dated'), count })}
        </Text>
      </Stack>
      <Button
        small
        variant="secondary"
        label={t('account.rivals.follow', { name })}
        onPress={() => run(chooseAmongRivals(plan), t('account.rivals.followed', { name }))}
      />
    </Stack>
  );
}

export function RivalPlans() {
  const t = useTranslate();
  const isPremium = useSelector(selectIsPremium);
  const plans = useSelector(state => selectHasAllRecords(state) && selectRivalPlans(state));
  if (!plans) return null;
  return (
    <CoachCard
      icon={TabletSmartphone}
      label={t('account.rivals.label')}
      message={t(isPremium ? 'account.rivals.kept' : 'account.rivals.archived')}
    >
      {plans.map(plan => (
        <Rival key={plan.id} plan={plan} />
      ))}
    </CoachCard>
  );
}
