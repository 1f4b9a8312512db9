// It reads the clock each time that it is drawn.
'use no memo';

import dayjs from 'dayjs';
import { Button, DateField, Group, Stack, SwitchRow } from '../../app/src/components/ui/index.js';
import { useServices } from '../../app/src/hooks/useServices.js';
import { Choice } from './Choice.js';
import { useRemembered } from './useRemembered.js';

const TEXT_SIZES = [1, 1.3, 1.5, 2].map(value => ({ value, label: `${value * 100}%` }));

export function DeviceSection() {
  const { clock, network, textSize } = useServices();
  const offsetMs = useRemembered(clock.offsetMs);
  const online = useRemembered(network.online);
  const [date, time] = dayjs(clock.now()).format('YYYY-MM-DD HH:mm').split(' ');
  const skip = unit => clock.set(dayjs(clock.now()).add(1, unit));
  return (
    <>
      <Stack row>
        <DateField
          grow
          label="Phone’s day"
          dateStyle="dated"
          value={date}
          onChange={day => clock.set(`${day}T${time}`)}
        />
        <DateField
          grow
          label="Phone’s clock"
          mode="time"
          value={time}
          onChange={at => clock.set(`${date}T${at}`)}
        />
      </Stack>
      <Stack row wrap gap={8}>
        <Button small variant="secondary" label="+1 day" onPress={() => skip('day')} />
        <Button small variant="secondary" label="+1 week" onPress={() => skip('week')} />
        <Button
          small
          variant="secondary"
          label="Real time"
          disabled={offsetMs === 0}
          onPress={() => clock.offsetMs.set(0)}
        />
      </Stack>
      <Group>
        <SwitchRow title="Airplane mode" value={!online} onChange={on => network.online.set(!on)} />
      </Group>
      {textSize && <Choice label="Text size" options={TEXT_SIZES} state={textSize} />}
    </>
  );
}
