import { PlanNotice } from '../../components/goal/PlanNotice.js';
import {
  Button,
  Disclosure,
  Group,
  Notice,
  Row,
  Sheet,
  SportTile,
  Text,
} from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { WeekComparison } from './WeekComparison.js';

/** The other way out that a notice offers, if it has one. */
function Remedy({ notice: { code, values }, onRevise }) {
  const t = useTranslate();
  const lighten = () => onRevise({}, { lighter: true });
  const revise = {
    runsJump: lighten,
    swimsJump: lighten,
    ridesJump: lighten,
    weeksShrink: () => onRevise({ sessionsPerWeek: values.count }),
  }[code];
  return (
    revise && (
      <Button
        small
        variant="secondary"
        label={t([`schedule.remedies.${code}`, 'schedule.remedies.runsJump'], {
          sessions: values?.count,
        })}
        onPress={revise}
      />
    )
  );
}

export function SchedulePreviewSheet({ goal, preview, onRevise, onApply, onClose }) {
  const t = useTranslate();
  const format = useFormat();
  const { monday, weeks, weekUnderWay, merged, downgraded, notices } = preview;
  const [before, after] = ['beforeS', 'afterS'].map(
    field => format.hours(Math.max(...weeks.map(week => week[field]))).text,
  );
  return (
    <Sheet
      label={t('schedule.weekOf', { date: format.date(monday, 'short') })}
      title={t('schedule.previewTitle')}
      onClose={onClose}
    >
      <WeekComparison {...preview} />
      {weekUnderWay && (
        <>
          <Text variant="section">{t('training.preview.weekUnderWay')}</Text>
          <WeekComparison {...weekUnderWay} />
        </>
      )}
      {before !== after && (
        <Notice message={t('training.preview.biggestWeek', { before, after })} />
      )}
      {merged.length > 0 && (
        <Notice
          title={t('schedule.merged')}
          message={merged
            .map(({ sport, from, to }) =>
              t('schedule.mergedSport', { sport: t(`sports.${sport}`), from, to }),
            )
            .join('\n')}
        />
      )}
      {notices.map((notice, index) => (
        <PlanNotice key={index} notice={notice} goal={goal} onRemedy={onRevise}>
          <Remedy notice={notice} onRevise={onRevise} />
        </PlanNotice>
      ))}
      {downgraded.length > 0 && (
        <Disclosure title={t('schedule.downgraded')} value={format.number(downgraded.length)}>
          <Group>
            {downgraded.map(session => (
              <Row
                key={session.id}
                leading={<SportTile sport={session.sport} />}
                title={sessionTitle(session, t)}
                detail={format.date(session.date)}
              />
            ))}
          </Group>
        </Disclosure>
      )}
      <Button testID="apply-schedule" label={t('schedule.apply')} onPress={onApply} />
    </Sheet>
  );
}
