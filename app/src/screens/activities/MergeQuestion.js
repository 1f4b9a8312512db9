import { activityTitle } from '../../components/activities/activityTitle.js';
import { Button, Notice, Stack } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { keepApart, mergeActivities } from '../../store/activities/index.js';

/** Asks about a workout that may be counting twice, or two that may be counting once. */
export function MergeQuestion({ doubt }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const { kind, activities } = doubt;
  const other = activities[1]?.sources[0] ?? activities[0].sources.at(-1);
  const answers = [
    { label: t('merging.merge'), thunk: mergeActivities(activities), done: t('merging.merged') },
    { label: t('merging.keepBoth'), thunk: keepApart(doubt), done: t('merging.keptBoth') },
  ];
  return (
    <Notice
      tone="warning"
      title={t('merging.question')}
      message={t(`merging.doubts.${kind}`, {
        title: activityTitle(activities[0], t),
        date: format.date(activities[0].localDate),
        duration: format.duration(other.durationS).text,
        provider: t(`activities.providers.${other.provider}`),
      })}
    >
      <Stack row wrap gap={8}>
        {answers.map(({ label, thunk, done }) => (
          <Button
            key={label}
            small
            grow
            variant="secondary"
            label={label}
            onPress={() => run(thunk, done)}
          />
        ))}
      </Stack>
    </Notice>
  );
}
