// It reads the clock each time that it is drawn.
'use no memo';

import dayjs from 'dayjs';
import { useEffect, useReducer } from 'react';
import { Group, Row, SwitchRow } from '../../app/src/components/ui/index.js';
import { useServices } from '../../app/src/hooks/useServices.js';
import { Choice } from './Choice.js';
import { useRemembered } from './useRemembered.js';
import { WidgetPreview } from './WidgetPreview.js';

const PERMISSIONS = [
  { value: 'unasked', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
];

const when = ({ atMs }) => dayjs(atMs).format('ddd D MMM HH:mm');

function useNow(clock) {
  const [, tick] = useReducer(count => count + 1, 0);
  useRemembered(clock.offsetMs);
  useEffect(() => {
    const timer = setInterval(tick, 5000);
    return () => clearInterval(timer);
  }, []);
  return clock.now();
}

function Notifications({ notifier, clock }) {
  useRemembered(notifier.state.notifications);
  const { delivered, waiting } = notifier.tray();
  const [next] = waiting;
  return (
    <Group label="Delivered notifications" hint="Tap one, as on a phone.">
      {delivered.slice(0, 5).map(notification => (
        <Row
          key={notification.id}
          testID="notification"
          title={notification.title}
          detail={`${notification.body}\n${when(notification)}${notification.cleared ? ', since cleared by the app' : ''}`}
          onPress={notification.cleared ? undefined : () => notifier.tap(notification.id)}
        />
      ))}
      <Row
        tone={next ? 'accent' : 'second'}
        title={next ? `Skip to the next, ${when(next)}` : 'None is scheduled'}
        detail={next && `${waiting.length} scheduled`}
        onPress={next && (() => clock.set(next.atMs))}
      />
    </Group>
  );
}

function Controls() {
  const { notifier, widget, clock } = useServices();
  const { permission, exactAlarms } = notifier.state;
  const now = useNow(clock);
  const isPlaced = useRemembered(widget.isPlaced);

  // Setting the clock wakes the app, as coming back from the system's settings does.
  const inSystemSettings = setting => value =>
    setting.set(value).then(() => clock.set(clock.now()));

  return (
    <>
      <Choice
        label="Notification permission"
        options={PERMISSIONS}
        state={permission}
        onChange={inSystemSettings(permission)}
      />
      <Notifications notifier={notifier} clock={clock} />
      <Group>
        <SwitchRow
          title="Exact alarms allowed"
          value={useRemembered(exactAlarms)}
          onChange={inSystemSettings(exactAlarms)}
        />
        <SwitchRow
          title="Widget on the home screen"
          value={isPlaced}
          onChange={widget.isPlaced.set}
        />
      </Group>
      {isPlaced && <WidgetPreview now={now} />}
    </>
  );
}

/** A phone build has real notifications and a real widget, so there is nothing to show. */
export const ReminderSection = () => (useServices().notifier.tray ? <Controls /> : null);
