import { useSelector } from 'react-redux';
import { selectIsPremium } from '../../../store/premium/index.js';
import { AnalysesPreview } from './AnalysesPreview.js';
import { ConsistencyBreakdownCard } from './ConsistencyBreakdownCard.js';
import { FitnessCard } from './FitnessCard.js';
import { IntensityCard } from './IntensityCard.js';
import { LoadTrendCard } from './LoadTrendCard.js';
import { PeaksCard } from './PeaksCard.js';
import { RaceDayCard } from './RaceDayCard.js';
import { RecoveryTrendCard } from './RecoveryTrendCard.js';

export function Analyses() {
  if (!useSelector(selectIsPremium)) return <AnalysesPreview />;
  return (
    <>
      <FitnessCard />
      <RaceDayCard />
      <LoadTrendCard />
      <RecoveryTrendCard />
      <IntensityCard />
      <PeaksCard />
      <ConsistencyBreakdownCard />
    </>
  );
}
