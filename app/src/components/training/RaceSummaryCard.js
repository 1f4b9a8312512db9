import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useNewPlan } from '../../hooks/useNewPlan.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectActivePlans } from '../../store/plans/index.js';
import { selectLastPlan, selectSeasonSummary } from '../../store/training/index.js';
import { useColors, useIsTextLarge } from '../../theme/index.js';
import { FollowOffers } from '../goal/NoPlan.js';
import { Medal } from '../ui/icons.js';
import {
  Button,
  CardHeader,
  Figure,
  FigureGrid,
  HeroCard,
  SportTile,
  Stack,
  Text,
} from '../ui/index.js';

function SportTotal({ sport, doneS, longestS }) {
  const t = useTranslate();
  const format = useFormat();
  const isTextLarge = useIsTextLarge();
  return (
    <Stack row={!isTextLarge} gap={isTextLarge ? 1 : 12} accessible>
      {!isTextLarge && <SportTile sport={sport} />}
      <Stack gap={1} grow={!isTextLarge}>
        <Text variant="rowTitle">{t(`sports.${sport}`)}</Text>
        <Text variant="caption" tone="second">
          {t('training.summary.longest', { duration: format.duration(longestS).text })}
        </Text>
      </Stack>
      <Figure size="small" {...format.hours(doneS)} />
    </Stack>
  );
}

const messageOf = ({ doneCount }) =>
  doneCount ? 'training.summary.message' : 'season.nothingLogged';

/** What went into a completed plan. The latest one also leads on to the next goal. */
export function SeasonSummary({ plan }) {
  const t = useTranslate();
  const format = useFormat();
  const newPlan = useNewPlan();
  const newPlanWithoutRace = useNewPlan({ type: plan.type, noRace: true });
  const hasOthers = useSelector(selectActivePlans).length > 0;
  const isLatest = useSelector(selectLastPlan) === plan;
  const summary = useSelector(state => selectSeasonSummary(state, plan.id));

  return (
    <HeroCard testID="race-summary" tint={useColors().accent}>
      <CardHeader icon={Medal} label={t('training.summary.label')} />
      <Stack gap={4}>
        <Text variant="sheetTitle">{format.raceName(plan)}</Text>
        <Text tone="second">
          {t(plan.noRace ? 'noRace.ended' : messageOf(summary), {
            weeks: summary.weekCount,
            date: format.date(plan.raceDate, 'dated'),
          })}
        </Text>
      </Stack>
      <FigureGrid columns={3}>
        <Figure size="small" label={t('training.summary.time')} {...format.hours(summary.doneS)} />
        <Figure
          size="small"
          label={t('training.summary.sessions')}
          value={format.number(summary.doneCount)}
          unit={t('training.summary.ofPlanned', { planned: summary.plannedCount })}
        />
        <Figure
          size="small"
          label={t('training.summary.consistency')}
          value={format.percent(summary.consistency)}
        />
      </FigureGrid>
      <Stack>
        {summary.sports.map(total => (
          <SportTotal key={total.sport} {...total} />
        ))}
      </Stack>
      {isLatest && !plan.noRace && summary.doneCount > 0 && (
        <Text tone="second">{t('training.summary.recover')}</Text>
      )}
      {isLatest && (
        <Stack gap={8}>
          <FollowOffers />
          <Button
            variant={hasOthers ? 'secondary' : 'primary'}
            label={t('training.summary.next')}
            onPress={newPlan}
          />
          {!hasOthers && (
            <Button
              variant="secondary"
              label={t('noRace.keepTraining')}
              onPress={newPlanWithoutRace}
            />
          )}
        </Stack>
      )}
    </HeroCard>
  );
}

/** Nothing, unless the plan that was followed last is completed. */
export function RaceSummaryCard() {
  const plan = useSelector(selectLastPlan);
  return plan?.status === 'completed' && <SeasonSummary plan={plan} />;
}
