import { sportsOfPlan, summarisePlan } from '@tercet/core';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { LONGEST_FIELDS, longestFigure } from '../../components/goal/longestFigure.js';
import { PlanNotice } from '../../components/goal/PlanNotice.js';
import {
  Button,
  Figure,
  FigureGrid,
  Group,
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
import { createPlan, previewPlan } from '../../store/plans/index.js';
import { selectFollowedPlan } from '../../store/training/index.js';
import { SampleWeek } from './SampleWeek.js';
import { VolumeSketch } from './VolumeSketch.js';

export function PlanPreviewSheet({ goal, tests, onChange, onClose, onCreated }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();

  const store = useStore();
  const [followedPlan] = useState(() => selectFollowedPlan(store.getState()));
  const [follow, setFollow] = useState(true);
  const draft = previewPlan(store.getState(), goal, { tests });
  const { weekCount, startS, peakS, longest, weeks } = summarisePlan(draft);

  async function generate() {
    const { ok } = await run(createPlan(goal, { follow, tests }));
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
