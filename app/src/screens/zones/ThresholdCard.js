import { HeartPulse } from '../../components/ui/icons.js';
import {
  CardHeader,
  Figure,
  HeroCard,
  Pill,
  SPORT_ICONS,
  Stack,
  Text,
} from '../../components/ui/index.js';
import { zoneFigure } from '../../format/zoneFigures.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';

const SPORTS = { power: 'bike', pace: 'run', swim: 'swim' };

function originOf(lastTest, isEstimated) {
  if (lastTest) return lastTest.known ? 'known' : 'tested';
  return isEstimated ? 'estimated' : 'borrowed';
}

export function ThresholdCard({ name, zoneSet: { kind, anchor }, lastTest, isEstimated }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const tint = colors.sport[SPORTS[kind]] ?? colors.danger;
  const threshold = zoneFigure(format, kind, anchor);
  const origin = originOf(lastTest, isEstimated);

  return (
    <HeroCard tint={tint} testID="threshold">
      <CardHeader
        icon={SPORT_ICONS[SPORTS[kind]] ?? HeartPulse}
        tint={tint}
        label={t(`zones.thresholds.${name}`)}
      />
      <Stack row wrap gap={4} justify="space-between">
        <Figure size="large" {...threshold} />
        <Pill tone={lastTest ? 'success' : 'warning'} label={t(`zones.origins.${origin}`)} />
      </Stack>
      <Text tone="second">
        {t(`zones.meanings.${kind}`)} {!lastTest && t(`zones.originHints.${origin}`)}
      </Text>
    </HeroCard>
  );
}
