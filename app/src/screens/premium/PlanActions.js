import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Archive, Trash } from '../../components/ui/icons.js';
import { Button, IconButton, Stack, useConfirm } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { archivePlans, deletePlan, selectCanFollowPlan } from '../../store/plans/index.js';
import { usePlanSwitch } from './usePlanSwitch.js';

export function PlanActions({ plan, canTakeOver, isWaiting }) {
  const t = useTranslate();
  const format = useFormat();
  const navigation = useNavigation();
  const run = useRun();
  const confirm = useConfirm();
  const switchTo = usePlanSwitch();
  const isAllowed = useSelector(state => selectCanFollowPlan(state, plan.id));
  const isActive = plan.status === 'active';

  async function follow() {
    if (!isAllowed) return navigation.navigate('Paywall', { reason: 'plans', planId: plan.id });
    const agreed = await confirm({
      title: t('plans.followTitle', { name: format.raceName(plan) }),
      message: t('plans.followMessage'),
      confirmLabel: t('plans.followConfirm'),
    });
    if (agreed) await switchTo(plan.id);
  }

  async function remove() {
    const agreed = await confirm({
      title: t('season.deleteTitle', { race: format.raceName(plan) }),
      message: t('season.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (agreed) await run(deletePlan(plan.id), t('season.deleted'));
  }

  return (
    <Stack row wrap gap={8} justify="flex-end">
      {canTakeOver && (
        <Button
          small
          grow
          variant={isActive && !isWaiting ? 'inverse' : 'secondary'}
          label={isActive ? t('plans.follow') : t('plans.reactivate')}
          onPress={follow}
        />
      )}
      {isActive && (
        <Button
          small
          grow
          variant="secondary"
          icon={Archive}
          label={t('plans.archive')}
          onPress={() => run(archivePlans([plan.id]), t('plans.archived'))}
        />
      )}
      <IconButton
        icon={Trash}
        label={t('season.delete', { race: format.raceName(plan) })}
        onPress={remove}
      />
    </Stack>
  );
}
