import { Stepper } from '../ui/index.js';

/** Steps through the uneven values of `ladder`. */
export function LadderStepper({ ladder, value, onChange, ...stepper }) {
  return (
    <Stepper
      {...stepper}
      size="small"
      min={0}
      max={ladder.length - 1}
      value={ladder.indexOf(value)}
      onChange={rung => onChange(ladder[rung])}
    />
  );
}
