import { FeatureList } from '../../components/premium/FeatureList.js';
import { CalendarRange, SlidersHorizontal, TrendingUp } from '../../components/ui/icons.js';

const ICONS = { plans: CalendarRange, analyses: TrendingUp, zones: SlidersHorizontal };

export const Benefits = () => <FeatureList texts="premium.benefits" icons={ICONS} />;
