import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Touchable } from '../components/ui/index.js';
import { pickedValue, pickerProps } from './pickerValues.js';

const MONDAY = 1;

export function DatePicker({ label, onChange, children, ...field }) {
  const open = () =>
    DateTimePickerAndroid.open({
      ...pickerProps(field),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, instant) => onChange(pickedValue(field.mode, instant)),
    });
  return (
    <Touchable accessibilityHint={label} onPress={open}>
      {children}
    </Touchable>
  );
}
