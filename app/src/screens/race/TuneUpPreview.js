import { addDays, datesBetween } from '@tercet/core';
import { Medal, Moon } from '../../components/ui/icons.js';
import { Button, Group, Notice, Row, Sheet, SPORT_ICONS } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';

const DAYS_AROUND = 2;

function Day({ date, sessions }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const title = format.date(date, 'long');
  if (sessions.length === 0)
    return <Row icon={Moon} tint={colors.sport.other} title={title} detail={t('tuneUps.dayOff')} />;

  const { sport } = sessions[0];
  const look = sessions.some(({ tuneUpId }) => tuneUpId)
    ? { icon: Medal, tone: 'accent' }
    : { icon: SPORT_ICONS[sport], tint: colors.sport[sport] };
  const lines = sessions.map(session =>
    [
      sessionTitle(session, t),
      format.duration(session.plannedDurationS).text,
      t(`intensities.${session.intensity}`),
    ].join(' · '),
  );
  return <Row {...look} title={title} detail={lines.join('\n')} />;
}

/** The days around the last of a change's tune-ups, as they would be. */
export function TuneUpPreview({ preview: { changes, result, notices }, onConfirm, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const tuneUp = changes.tuneUps.at(-1);
  return (
    <Sheet label={format.raceKind(tuneUp)} title={t('tuneUps.around')} onClose={onClose}>
      <Group>
        {datesBetween(addDays(tuneUp.date, -DAYS_AROUND), addDays(tuneUp.date, DAYS_AROUND)).map(
          date => (
            <Day
              key={date}
              date={date}
              sessions={result.sessions.filter(session => session.date === date)}
            />
          ),
        )}
      </Group>
      {notices.map(({ code, values }) => (
        <Notice key={code} tone="warning" message={t(`notices.${code}`, values)} />
      ))}
      <Button label={t('tuneUps.confirm')} onPress={onConfirm} />
    </Sheet>
  );
}
