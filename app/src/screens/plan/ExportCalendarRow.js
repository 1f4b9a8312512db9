import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { CalendarArrowUp } from '../../components/ui/icons.js';
import { Row } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { shareCalendar } from '../../store/exports/index.js';
import { useColors } from '../../theme/index.js';

const nextPaint = () => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));

export function ExportCalendarRow() {
  const t = useTranslate();
  const { accentText } = useColors();
  const run = useRun();
  const [isBusy, setIsBusy] = useState(false);

  // A year's sessions take a moment to write out, so the spinner is drawn first.
  async function share() {
    setIsBusy(true);
    await nextPaint();
    await run(shareCalendar());
    setIsBusy(false);
  }

  return (
    <Row
      icon={CalendarArrowUp}
      title={t('exports.calendar')}
      detail={t('exports.calendarDetail')}
      disabled={isBusy}
      chevron={!isBusy}
      onPress={share}
    >
      {isBusy && <ActivityIndicator aria-hidden color={accentText} />}
    </Row>
  );
}
