import { addDays, sportsOfPlan, summarisePlan } from '@tercet/core';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { LONGEST_FIELDS, longestFigure } from '../../components/goal/longestFigure.js';
import { PlanNotice } from '../../components/goal/PlanNotice.js';
import {
  Button,
  Figure,
  FigureGrid,
  Group,
  Notice,
  Sheet,
  SportTile,
  Stack,
  SwitchRow,
  Text,
} from '../../components/ui/index.js';
import { PairedLines } from '../../components/workout/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { createPlan, previewPlan, selectPlanBefore } from '../../store/plans/index.js';
import { selectFollowedPlan } from '../../store/training/index.js';
import { SampleWeek } from './SampleWeek.js';
import { VolumeSketch } from './VolumeSketch.js';

export function PlanPreviewSheet({ goal, tests, replacing = [], onChange, onClose, onCreated }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();

  const store = useStore();
  const [[followedPlan, planBefore]] = useState(() =>
    [
      selectFollowedPlan(store.getState()),
      !goal.noRace && selectPlanBefore(store.getState(), goal.raceDate),
    ].map(plan => (plan && !replacing.includes(plan.id) ? plan : undefined)),
  );
  const [follow, setFollow] = useState(!planBefore);
  const takesOverOn = planBefore && addDays(planBefore.raceDate, 1);
  const draft = previewPlan(store.getState(), goal, { tests, takesOverOn: !follow && takesOverOn });
  const { weekCount, startS, peakS, longest, weeks } = summarisePlan(draft);

  async function generate() {
    const { ok } = await run(createPlan(goal, { follow, tests, replacing }));
    if (ok) onCreated({ follow });
  }

  return (
    <Sheet
      dark
      label={format.raceName(goal)}
      title={t('onboarding.preview.title')}
      onClose={onClose}
    >
      <VolumeSketch weeks={weeks} peakS={peakS} />
      <FigureGrid columns={3}>
        <Figure label={t('onboarding.preview.weeks')} value={format.number(weekCount)} />
        <Figure label={t('onboarding.preview.start')} {...format.hours(startS)} />
        <Figure label={t('onboarding.preview.peak')} {...format.hours(peakS)} />
      </FigureGrid>
      <SampleWeek weeks={weeks} sessions={draft.sessions} />
      <Stack gap={8}>
        {sportsOfPlan(goal).map(sport => (
          <PairedLines
            key={sport}
            leading={<SportTile sport={sport} size={28} />}
            lines={[
              [
                t(`onboarding.preview.longest.${sport}`),
                longestFigure(format, goal, sport, longest[LONGEST_FIELDS[sport]]).text,
              ],
            ]}
          />
        ))}
      </Stack>
      {draft.notices.map((notice, index) => (
        <PlanNotice key={index} notice={notice} goal={goal} onRemedy={onChange} />
      ))}
      {planBefore && !follow && (
        <Notice
          message={t('season.waits', {
            race: format.raceName(planBefore),
            date: format.date(takesOverOn, 'long'),
          })}
        />
      )}
      {followedPlan && (
        <Group>
          <SwitchRow
            title={t('onboarding.preview.follow')}
            detail={t('onboarding.preview.followDetail', { race: format.raceName(followedPlan) })}
            value={follow}
            onChange={setFollow}
          />
        </Group>
      )}
      <Text variant="caption" tone="second">
        {t('onboarding.preview.caution')}
      </Text>
      <Button testID="generate" label={t('onboarding.preview.generate')} onPress={generate} />
    </Sheet>
  );
}
