import Bandage from 'lucide-react-native/icons/bandage';
import Coffee from 'lucide-react-native/icons/coffee';
import Plane from 'lucide-react-native/icons/plane';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { uniq } from 'es-toolkit';

export const TIME_OFF_ICONS = {
  illness: Thermometer,
  injury: Bandage,
  travel: Plane,
  break: Coffee,
};

export function timeOffDates({ startDate, endDate }, { t, format }) {
  if (!endDate) return t('training.timeOff.since', { date: format.date(startDate, 'short') });
  return uniq([startDate, endDate])
    .map(date => format.date(date))
    .join(' – ');
}
