import { compact } from 'es-toolkit';
import { Group, Row } from '../../app/src/components/ui/index.js';
import { useServices } from '../../app/src/hooks/useServices.js';
import { useRemembered } from './useRemembered.js';

const goalText = ({ distance, inYards, seconds }) =>
  compact([distance && `${distance} ${inYards ? 'yd' : 'm'}`, seconds && `${seconds} s`]).join(
    ' in ',
  );

const stepText = ({ name, goal, alert }) =>
  compact([name, goalText(goal), alert && `${alert.kind} ${alert.low}–${alert.high}`]).join(', ');

const linesOf = ({ swimGoal, warmup, blocks, cooldown }) =>
  compact([
    swimGoal && goalText(swimGoal),
    warmup && stepText(warmup),
    ...blocks.map(({ iterations, steps }) => `${iterations} × ${steps.map(stepText).join(' / ')}`),
    cooldown && stepText(cooldown),
  ]);

function Workouts({ state }) {
  const workouts = useRemembered(state.workouts);
  if (workouts.length === 0) return null;
  return (
    <Group label="On the Apple Watch">
      {workouts.map(({ id, name, date, ...steps }) => (
        <Row
          key={id}
          title={`${date.day}/${date.month}: ${name}`}
          detail={linesOf(steps).join('\n')}
        />
      ))}
    </Group>
  );
}

/** A phone build talks to the real watch. */
export function WatchSection() {
  const { state } = useServices().appleWatch;
  return state ? <Workouts state={state} /> : null;
}
