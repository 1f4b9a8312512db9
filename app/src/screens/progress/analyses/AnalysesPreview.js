import { useNavigation } from '@react-navigation/native';
import { SeasonArtwork } from '../../../components/charts/index.js';
import { FeatureList } from '../../../components/premium/FeatureList.js';
import {
  CalendarCheck,
  Flag,
  Flame,
  HeartPulse,
  MoonStar,
  Sparkles,
  TrendingUp,
  Zap,
} from '../../../components/ui/icons.js';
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
      <Button label={t('progress.preview.unlock')} onPress={openPaywall} />
      <FeatureList texts="progress.preview" icons={ICONS} />
    </HeroCard>
  );
}
