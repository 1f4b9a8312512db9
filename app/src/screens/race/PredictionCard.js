import { compact } from 'es-toolkit';
import { Flag } from '../../components/ui/icons.js';
import { CardHeader, Figure, HeroCard, Notice, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors, useIsTextLarge } from '../../theme/index.js';
import { timeRange } from './raceTimes.js';
import { Checkpoints, TriathlonSplits } from './Splits.js';

// A longer range doesn't fit a small phone in the largest figures.
const LARGE_FIGURE_CHARACTERS = 9;

export function PredictionCard({ plan, prediction }) {
  const t = useTranslate();
  const format = useFormat();
  const { accent } = useColors();
  const finish = timeRange(format, prediction, prediction);
  const isTight = useIsTextLarge() || finish.value.length > LARGE_FIGURE_CHARACTERS;
  const ride = prediction.legs.find(leg => leg.sport === 'bike');
  const basis = [
    t(`race.basis.${plan.type === 'swim' ? 'water' : (plan.course ?? 'flat')}`),
    prediction.legs.some(leg => leg.hasLostFitness) && t('race.slowedByIdleWeeks'),
    ride && !plan.bodyWeightKg && t('race.bikeBasis'),
    ride?.estimated && plan.equipment?.powerMeter === false && t('race.rideFromLevel'),
  ];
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
        {compact(basis).join(' ')}
      </Text>
    </HeroCard>
  );
}

export function CutOffNotice({ sport, limitS, slowS, isBeyond }) {
  const t = useTranslate();
  const format = useFormat();
  const times = { limit: format.hours(limitS).text, slow: format.hours(slowS).text };
  return (
    <Notice
      tone="warning"
      title={isBeyond ? t('race.cutOff.beyond') : t('race.cutOff.near')}
      message={`${t(`race.cutOff.${sport}`, times)} ${t('race.cutOff.check')}`}
    />
  );
}
