import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ChartColumn, Share } from '../../components/ui/icons.js';
import {
  Button,
  EmptyState,
  FurtherDown,
  IconButton,
  Screen,
  Segments,
} from '../../components/ui/index.js';
import { useNewPlan } from '../../hooks/useNewPlan.js';
import { ReadinessCard } from '../../components/race/ReadinessCard.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectIsPremium } from '../../store/premium/index.js';
import { prepareFitness, prepareTotals, selectHasProgress } from '../../store/progress/index.js';
import { Analyses } from './analyses/Analyses.js';
import { ConsistencyCard } from './overview/ConsistencyCard.js';
import { TotalsCard } from './overview/TotalsCard.js';
import { WeeklyLoadCard } from './overview/WeeklyLoadCard.js';
import { RecordsCard } from './records/RecordsCard.js';

const Overview = () => (
  <>
    <WeeklyLoadCard />
    <ConsistencyCard />
    <FurtherDown>
      <ReadinessCard />
      <TotalsCard />
      <RecordsCard />
    </FurtherDown>
  </>
);

const VIEWS = { overview: Overview, analyses: Analyses };

export function ProgressScreen({ navigation }) {
  const t = useTranslate();
  const dispatch = useDispatch();
  const newPlan = useNewPlan();
  const [view, setView] = useState('overview');
  const Cards = VIEWS[view];
  const hasAnalyses = useSelector(selectIsPremium);
  useEffect(() => {
    if (hasAnalyses) dispatch(prepareFitness());
  }, [dispatch, hasAnalyses]);

  if (!useSelector(selectHasProgress)) {
    return (
      <Screen title={t('progress.title')}>
        <EmptyState
          icon={ChartColumn}
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}
        >
          <Button label={t('goal.createPlan')} onPress={newPlan} />
          <Button
            variant="secondary"
            label={t('progress.connect')}
            onPress={() => navigation.navigate('Connections')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const share = () => navigation.navigate('ShareProgress');
  const options = Object.keys(VIEWS).map(value => ({ value, label: t(`progress.views.${value}`) }));
  return (
    <Screen
      title={t('progress.title')}
      actions={<IconButton icon={Share} label={t('progress.share.title')} onPress={share} />}
      // The totals lie further down, so all time is read by when it can be chosen.
      onScrollBeginDrag={() => dispatch(prepareTotals('all'))}
    >
      <Segments label={t('progress.title')} options={options} value={view} onChange={setView} />
      <Cards />
    </Screen>
  );
}
