import { daysBetween } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Meter, Stack } from '../../components/ui/index.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectPhases } from '../../store/training/index.js';
import { faded, useColors } from '../../theme/index.js';

/** The followed plan's phases to scale, filled up to today. */
export function PhaseStrip() {
  const colors = useColors();
  const today = useSelector(selectToday);
  const phases = useSelector(selectPhases);
  return (
    <Stack row gap={3}>
      {phases.map(({ id, name, startDate, endDate }) => {
        const days = daysBetween(startDate, endDate) + 1;
        const share = (daysBetween(startDate, today) + 1) / days;
        const track = { flex: days, backgroundColor: faded(colors.phase[name], 0.3) };
        return <Meter key={id} share={share} color={colors.phase[name]} style={track} />;
      })}
    </Stack>
  );
}
