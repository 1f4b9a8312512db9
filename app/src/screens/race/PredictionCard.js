import Flag from 'lucide-react-native/icons/flag';
import { CardHeader, Figure, HeroCard, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors, useIsTextLarge } from '../../theme/index.js';
import { timeRange } from './raceTimes.js';
import { Checkpoints, TriathlonSplits } from './Splits.js';

// A longer range doesn't fit a small phone in the largest figures.
const LARGE_FIGURE_CHARACTERS = 9;

export function PredictionCard({ prediction }) {
  const t = useTranslate();
  const format = useFormat();
  const { accent } = useColors();
  const finish = timeRange(format, prediction, prediction);
  const isTight = useIsTextLarge() || finish.value.length > LARGE_FIGURE_CHARACTERS;
  return (
    <HeroCard tint={accent}>
      <CardHeader icon={Flag} label={t('race.predicted')} />
      <Figure testID="predicted-finish" size={isTight ? 'medium' : 'large'} {...finish} />
      {prediction.legs.length > 1 ? (
        <TriathlonSplits prediction={prediction} />
      ) : (
        <Checkpoints leg={prediction.legs[0]} />
      )}
      <Text variant="caption" tone="second">
        {t('race.basis')} {prediction.legs.some(leg => leg.powerW) && t('race.bikeBasis')}
      </Text>
    </HeroCard>
  );
}
