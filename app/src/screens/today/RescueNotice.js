import { useSelector } from 'react-redux';
import { CoachCard } from '../../components/training/CoachCard.js';
import { HardDrive } from '../../components/ui/icons.js';
import { Text } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { dismissRescue, selectRescue } from '../../store/sync/index.js';

export function RescueNotice() {
  const t = useTranslate();
  const run = useRun();
  const rescue = useSelector(selectRescue);
  if (!rescue) return null;
  return (
    <CoachCard
      icon={HardDrive}
      tone="warning"
      label={t('account.rescue.label')}
      message={t('account.rescue.replaced')}
      answers={[{ label: t('account.rescue.dismiss'), onPress: () => run(dismissRescue()) }]}
    >
      <Text tone="second">
        {t(`account.rescue.${rescue.mayHaveLost ? 'mayHaveLost' : 'whole'}`)}
      </Text>
    </CoachCard>
  );
}
