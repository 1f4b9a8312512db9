import { ActivityRow } from '../../components/activities/ActivityRow.js';
import { replacedDoneText } from '../../components/activities/useLink.js';
import { CoachCard } from '../../components/training/CoachCard.js';
import { MessageCircle } from '../../components/ui/icons.js';
import { Group } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { acknowledgeChange, linkActivity } from '../../store/training/index.js';

export function CreditQuestion({ question }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const { session, activity } = question;
  const replacesDone = replacedDoneText(session, activity, { t, format });
  return (
    <CoachCard
      testID="credit-question"
      icon={MessageCircle}
      label={t('training.silence.label')}
      title={t('credit.question', {
        day: format.date(session.date, 'weekday'),
        title: sessionTitle(session, t),
      })}
      message={replacesDone}
      answers={[
        {
          label: t(replacesDone ? 'credit.once' : 'credit.yes'),
          onPress: () => run(linkActivity(session.id, activity), t('credit.counted')),
        },
        {
          label: t(replacesDone ? 'credit.twice' : 'credit.no'),
          onPress: () => run(acknowledgeChange(question)),
        },
      ]}
    >
      <Group>
        <ActivityRow activity={activity} />
      </Group>
    </CoachCard>
  );
}
