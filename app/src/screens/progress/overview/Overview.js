import { RecordsCard } from '../records/RecordsCard.js';
import { ConsistencyCard } from './ConsistencyCard.js';
import { TotalsCard } from './TotalsCard.js';
import { WeeklyLoadCard } from './WeeklyLoadCard.js';

export const Overview = () => (
  <>
    <WeeklyLoadCard />
    <ConsistencyCard />
    <TotalsCard />
    <RecordsCard />
  </>
);
