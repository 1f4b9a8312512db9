import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { linkActivity } from '../../store/training/index.js';
import { useConfirm } from '../ui/index.js';

/** A Done on one day and a recording on another count as two outings, until a link makes them one. */
export const replacedDoneText = (session, activity, { t, format }) =>
  session.status === 'done' &&
  session.date !== activity.localDate &&
  t('credit.replacesDone', {
    day: format.date(session.date, 'weekday'),
    marked: format.duration(session.doneS).text,
    recorded: format.duration(activity.durationS).text,
  });

/** `link(session, activity)`. It asks first where the athlete's time done would fall. */
export function useLink() {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const confirm = useConfirm();
  return async function link(session, activity) {
    const message = replacedDoneText(session, activity, { t, format });
    const question = {
      title: t('credit.question', {
        day: format.date(session.date, 'weekday'),
        title: sessionTitle(session, t),
      }),
      message,
      confirmLabel: t('credit.once'),
      cancelLabel: t('credit.twice'),
    };
    if (message && !(await confirm(question))) return;
    await run(linkActivity(session.id, activity), t('activities.linked'));
  };
}
