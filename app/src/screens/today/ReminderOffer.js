import BellRing from 'lucide-react-native/icons/bell-ring';
import { useSelector } from 'react-redux';
import { Button, Card, CardHeader, Stack, Text, useConfirm } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useServices } from '../../hooks/useServices.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import {
  askPermission,
  declineReminders,
  selectShouldOfferReminders,
} from '../../store/reminders/index.js';
import { selectReminderSettings } from '../../store/settings/index.js';
import { useColors } from '../../theme/index.js';

export function ReminderOffer() {
  const t = useTranslate();
  const run = useRun();
  const confirm = useConfirm();
  const colors = useColors();
  const { notifier } = useServices();
  const time = useFormat().time(useSelector(selectReminderSettings).dailyTime);
  if (!useSelector(selectShouldOfferReminders)) return null;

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
    <Card tint={colors.accent}>
      <CardHeader icon={BellRing} label={t('reminderOffer.label')} />
      <Text>{t('reminderOffer.message', { time })}</Text>
      <Stack row wrap gap={8}>
        <Button small grow label={t('reminderOffer.accept')} onPress={accept} />
        <Button
          small
          grow
          variant="secondary"
          label={t('reminderOffer.decline')}
          onPress={() => run(declineReminders(), t('reminderOffer.declined'))}
        />
      </Stack>
    </Card>
  );
}
