import { daysBetween } from '@tercet/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ReadinessCard } from '../../components/race/ReadinessCard.js';
import { Medal } from '../../components/ui/icons.js';
import { Group, PageGlow, Pill, Row, Screen, Segments, Stack } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { selectForecast } from '../../store/race/index.js';
import { selectFollowedPlan } from '../../store/training/index.js';
import { Checklist } from './Checklist.js';
import { ConditionsRow } from './ConditionsRow.js';
import { EstimateNotice } from './EstimateNotice.js';
import { Fuelling } from './Fuelling.js';
import { LegPacing } from './LegPacing.js';
import { NoRace } from './NoRace.js';
import { CutOffNotice, PredictionCard } from './PredictionCard.js';
import { TargetCard } from './TargetCard.js';

function Forecast({ plan, navigation, isAboutReadiness }) {
  const t = useTranslate();
  const { prediction, target } = useSelector(state => selectForecast(state, plan.id));
  return (
    <>
      {isAboutReadiness && <ReadinessCard />}
      <PredictionCard plan={plan} prediction={prediction} />
      {prediction.cutOff && <CutOffNotice {...prediction.cutOff} />}
      <EstimateNotice legs={prediction.legs} />
      <TargetCard plan={plan} prediction={prediction} target={target} />
      {!isAboutReadiness && <ReadinessCard />}
      <Group>
        {plan.type !== 'swim' && <ConditionsRow plan={plan} />}
        <Row
          icon={Medal}
          title={t('tuneUps.title')}
          detail={t('tuneUps.detail')}
          value={plan.tuneUps?.length || null}
          onPress={() => navigation.navigate('TuneUps')}
        />
      </Group>
    </>
  );
}

function RaceDay({ plan }) {
  const { prediction } = useSelector(state => selectForecast(state, plan.id));
  return (
    <>
      {prediction.legs.map(leg => (
        <LegPacing key={leg.sport} plan={plan} leg={leg} />
      ))}
      <EstimateNotice legs={prediction.legs} />
      <Fuelling prediction={prediction} />
    </>
  );
}

const PAGES = { forecast: Forecast, raceDay: RaceDay, checklist: Checklist };

export function RaceScreen({ navigation, route }) {
  const t = useTranslate();
  const format = useFormat();
  const plan = useSelector(selectFollowedPlan);
  const today = useSelector(selectToday);
  const [page, setPage] = useState(today === plan?.raceDate ? 'raceDay' : 'forecast');
  if (!plan || plan.noRace) return <NoRace />;

  const count = daysBetween(today, plan.raceDate);
  const options = Object.keys(PAGES).map(value => ({ value, label: t(`race.pages.${value}`) }));
  const Page = PAGES[page];
  return (
    <Screen
      backdrop={<PageGlow />}
      label={plan.raceName ? format.raceKind(plan) : t('race.title')}
      title={format.raceName(plan)}
    >
      <Stack row wrap gap={8}>
        <Pill label={format.date(plan.raceDate, 'full')} />
        <Pill tone="accent" label={count ? t('race.daysToGo', { count }) : t('race.today')} />
      </Stack>
      <Segments label={t('race.title')} options={options} value={page} onChange={setPage} />
      <Page plan={plan} navigation={navigation} {...route.params} />
    </Screen>
  );
}
