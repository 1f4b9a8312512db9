import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import { useTranslation } from 'react-i18next';
import { useRun } from '../../hooks/useRun.js';
import { shareCalendar } from '../../store/exports/index.js';
import { Row } from '../ui/index.js';

export function ExportCalendarRow({ planId }) {
  const { t } = useTranslation();
  const run = useRun();
  return (
    <Row
      icon={CalendarArrowUp}
      title={t('exports.calendar')}
      detail={t('exports.calendarDetail')}
      onPress={() => run(shareCalendar(planId))}
    />
  );
}
