import { useSelector } from 'react-redux';
import { CoachCard } from '../../components/training/CoachCard.js';
import { BellRing } from '../../components/ui/icons.js';
import { useConfirm } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useServices } from '../../hooks/useServices.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { askPermission, declineReminders } from '../../store/reminders/index.js';
import { selectReminderSettings } from '../../store/settings/index.js';

export function ReminderOffer() {
  const t = useTranslate();
  const run = useRun();
  const confirm = useConfirm();
  const { notifier } = useServices();
  const time = useFormat().time(useSelector(selectReminderSettings).dailyTime);

  async function accept() {
    const { result: permission } = await run(askPermission());
    if (permission !== 'granted' || (await notifier.isPunctual())) return;
    const wantsPunctual = await confirm({
      title: t('settings.late.title'),
      message: t('settings.late.message', { time }),
      confirmLabel: t('settings.openSettings'),
      cancelLabel: t('reminderOffer.decline'),
    });
    if (wantsPunctual) await notifier.openAlarmSettings();
  }

  return (
    <CoachCard
      icon={BellRing}
      label={t('reminderOffer.label')}
      message={t('reminderOffer.message', { time })}
      answers={[
        { label: t('reminderOffer.accept'), onPress: accept },
        {
          label: t('reminderOffer.decline'),
          onPress: () => run(declineReminders(), t('reminderOffer.declined')),
        },
      ]}
    />
  );
}
