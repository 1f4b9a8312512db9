import { addDays, sessionsBetween, tallySessions } from '@tercet/core';
import { Notice } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';

/** Other weeks keep their days, but none may outgrow what came before it. */
export function NextWeekNote({ mondays, before, after }) {
  const t = useTranslate();
  const format = useFormat();
  const next = mondays.map(monday => addDays(monday, 7)).find(monday => !mondays.includes(monday));
  const [fromS, toS] = [before, after].map(
    sessions => tallySessions(sessionsBetween(sessions, next, addDays(next, 6))).plannedS,
  );
  if (toS >= fromS) return null;
  const figures = {
    week: format.week(next),
    from: format.hours(fromS).text,
    to: format.hours(toS).text,
  };
  return <Notice message={t('ownWeek.nextWeek', figures)} />;
}
