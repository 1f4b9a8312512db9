import { useSelector } from 'react-redux';
import { AlarmClock, Bell, Trophy } from '../../components/ui/icons.js';
import { Button, Group, Notice, Row, SwitchRow } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useServices } from '../../hooks/useServices.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import {
  selectIsNotifying,
  selectIsPunctual,
  selectPermission,
  switchNotifications,
} from '../../store/reminders/index.js';
import { changeReminderSettings, selectReminderSettings } from '../../store/settings/index.js';

function NotificationSwitch({ setting, icon }) {
  const t = useTranslate();
  const run = useRun();
  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.${setting}.title`)}
      detail={t(`settings.${setting}.detail`)}
      value={useSelector(state => selectIsNotifying(state, setting))}
      disabled={useSelector(selectPermission) === 'denied'}
      onChange={isOn => run(switchNotifications(setting, isOn))}
    />
  );
}

function SystemHint({ name, time, onOpen }) {
  const t = useTranslate();
  return (
    <Notice
      tone="warning"
      title={t(`settings.${name}.title`)}
      message={t(`settings.${name}.message`, { time })}
    >
      <Button small variant="secondary" label={t('settings.openSettings')} onPress={onOpen} />
    </Notice>
  );
}

export function NotificationSettings() {
  const t = useTranslate();
  const run = useRun();
  const { DatePicker, links, notifier } = useServices();
  const { dailyTime } = useSelector(selectReminderSettings);
  const time = useFormat().time(dailyTime);
  const isDenied = useSelector(selectPermission) === 'denied';
  const mayBeLate = useSelector(
    state => selectIsNotifying(state, 'sessionReminders') && !selectIsPunctual(state),
  );

  return (
    <>
      <Group label={t('settings.notifications')}>
        <NotificationSwitch setting="sessionReminders" icon={Bell} />
        <DatePicker
          mode="time"
          label={t('settings.reminderTime')}
          value={dailyTime}
          onChange={chosen => run(changeReminderSettings({ dailyTime: chosen }))}
        >
          <Row icon={AlarmClock} title={t('settings.reminderTime')} value={time} chevron />
        </DatePicker>
        <NotificationSwitch setting="progressNotifications" icon={Trophy} />
      </Group>
      {isDenied && <SystemHint name="denied" onOpen={links.openSettings} />}
      {mayBeLate && <SystemHint name="late" time={time} onOpen={notifier.openAlarmSettings} />}
    </>
  );
}
