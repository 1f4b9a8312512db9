import { Stepper } from '../ui/index.js';

/** A value from elsewhere, such as the athlete's history, gets a rung of its own. */
function withRung(ladder, value) {
  if (ladder.includes(value)) return ladder;
  const below = ladder.filter(rung => rung === undefined || (rung !== null && rung < value));
  return [...below, value, ...ladder.slice(below.length)];
}

/** Steps through the uneven values of `ladder`, which may begin with undefined and end with null. */
export function LadderStepper({ ladder, value, onChange, ...stepper }) {
  const rungs = withRung(ladder, value);
  return (
    <Stepper
      size="small"
      {...stepper}
      min={0}
      max={rungs.length - 1}
      value={rungs.indexOf(value)}
      onChange={rung => onChange(rungs[rung])}
    />
  );
}
