import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import {
  CardHeader,
  Figure,
  HeroCard,
  Pill,
  SPORT_ICONS,
  Stack,
  Text,
} from '../../components/ui/index.js';
import { poolUnitOf, zoneFigure } from '../../format/zoneFigures.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';

const SPORTS = { power: 'bike', pace: 'run', swim: 'swim' };

export function ThresholdCard({ zoneSet: { kind, anchor }, lastTest, plan }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const tint = colors.sport[SPORTS[kind]] ?? colors.danger;
  const threshold = zoneFigure(format, kind, anchor);
  const inPool = zoneFigure(format, kind, anchor, plan && poolUnitOf(plan));

  return (
    <HeroCard tint={tint} testID="threshold">
      <CardHeader
        icon={SPORT_ICONS[SPORTS[kind]] ?? HeartPulse}
        tint={tint}
        label={t(`zones.thresholds.${kind}`)}
      />
      <Stack row wrap gap={4} justify="space-between">
        <Figure size="large" {...threshold} />
        {lastTest ? (
          <Pill tone="success" label={t('zones.tested')} />
        ) : (
          <Pill tone="warning" label={t('zones.estimated')} />
        )}
      </Stack>
      {inPool.unit !== threshold.unit && (
        <Text variant="rowTitle">{t('zones.inPool', { pace: inPool.text })}</Text>
      )}
      <Text tone="second">
        {t(`zones.meanings.${kind}`)} {!lastTest && t('zones.estimateHint')}
      </Text>
    </HeroCard>
  );
}
