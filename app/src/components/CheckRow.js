import { useColors } from '../theme/index.js';
import { Circle, CircleCheck } from './ui/icons.js';
import { Icon, Row } from './ui/index.js';

/** A line of a Group that is ticked off. */
export function CheckRow({ value, onChange, ...row }) {
  const colors = useColors();
  const mark = value ? CircleCheck : Circle;
  return (
    <Row
      role="checkbox"
      aria-checked={value}
      leading={<Icon of={mark} size={24} color={value ? colors.successText : colors.secondText} />}
      chevron={false}
      onPress={() => onChange(!value)}
      {...row}
    />
  );
}
