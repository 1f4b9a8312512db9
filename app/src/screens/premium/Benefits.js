import CalendarRange from 'lucide-react-native/icons/calendar-range';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { FeatureList } from '../../components/premium/FeatureList.js';

const ICONS = { plans: CalendarRange, analyses: TrendingUp, zones: SlidersHorizontal };

export const Benefits = () => <FeatureList texts="premium.benefits" icons={ICONS} />;
