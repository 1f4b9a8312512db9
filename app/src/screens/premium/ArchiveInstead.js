import { idsOf } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Button, Card, Stack, Text, useConfirm } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { archivePlans, selectActivePlans } from '../../store/plans/index.js';

/** To follow a plan that is `kept`, the others go at once. For a new one they stay until it is made. */
export function ArchiveInstead({ keptPlanId, onAgreed }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const confirm = useConfirm();
  const plans = useSelector(selectActivePlans).filter(plan => plan.id !== keptPlanId);
  const count = plans.length;
  if (count === 0) return null;

  async function archive() {
    const agreed = await confirm({
      title: t('plans.archiveTitle', { names: plans.map(format.raceName).join(', ') }),
      message: t(keptPlanId ? 'plans.archiveMessage' : 'season.archiveLater'),
      confirmLabel: t('plans.archive'),
    });
    if (agreed && (!keptPlanId || (await run(archivePlans(idsOf(plans)))).ok))
      onAgreed(idsOf(plans));
  }

  return (
    <Card>
      <Stack gap={2}>
        <Text variant="rowTitle">{t('premium.stayFreeTitle')}</Text>
        <Text variant="caption" tone="second">
          {t('premium.stayFreeMessage')}
        </Text>
      </Stack>
      <Button
        small
        variant="secondary"
        label={t('premium.archiveInstead', { count })}
        onPress={archive}
      />
    </Card>
  );
}
