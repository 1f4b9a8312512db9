import { useFormat } from '../../hooks/useFormat.js';
import { useServices } from '../../hooks/useServices.js';
import { useColors } from '../../theme/index.js';
import { Field, FieldBox } from './Field.js';
import { Icon } from './Icon.js';
import { CalendarDays, Clock } from './icons.js';
import { Text } from './Text.js';

/** Values are `YYYY-MM-DD`, or `HH:mm` with `mode="time"`. */
export function DateField({
  label,
  hint,
  error,
  grow,
  mode = 'date',
  dateStyle = 'full',
  value,
  ...picker
}) {
  const { DatePicker } = useServices();
  const format = useFormat();
  const colors = useColors();
  const icon = mode === 'time' ? Clock : CalendarDays;
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <DatePicker label={label} mode={mode} value={value} {...picker}>
        <FieldBox error={error}>
          <Text variant="button" grow>
            {mode === 'time' ? format.time(value) : format.date(value, dateStyle)}
          </Text>
          <Icon of={icon} size={20} color={colors.secondText} />
        </FieldBox>
      </DatePicker>
    </Field>
  );
}
