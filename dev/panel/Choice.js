import { Chips, Field } from '../../app/src/components/ui/index.js';
import { useRemembered } from './useRemembered.js';

/** Chips for one of a stand-in's remembered values. */
export function Choice({ label, options, state, onChange = state.set }) {
  return (
    <Field label={label}>
      <Chips label={label} options={options} value={useRemembered(state)} onChange={onChange} />
    </Field>
  );
}
