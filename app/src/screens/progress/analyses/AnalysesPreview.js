import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';
import { SeasonArtwork } from '../../../components/charts/index.js';
import { FeatureList } from '../../../components/premium/FeatureList.js';
import { Button, CardHeader, HeroCard, Text } from '../../../components/ui/index.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { useColors } from '../../../theme/index.js';

const ICONS = {
  fitness: HeartPulse,
  raceDay: Flag,
  trend: TrendingUp,
  recovery: MoonStar,
  intensity: Flame,
  peaks: Zap,
  consistency: CalendarCheck,
};

export function AnalysesPreview() {
  const t = useTranslate();
  const colors = useColors();
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'analyses' });
  return (
    <HeroCard tint={colors.accent}>
      <CardHeader icon={Sparkles} label={t('premium.name')} />
      <Text variant="sheetTitle">{t('progress.preview.title')}</Text>
      <SeasonArtwork height={104} />
      <FeatureList texts="progress.preview" icons={ICONS} />
      <Button label={t('progress.preview.unlock')} onPress={openPaywall} />
    </HeroCard>
  );
}
