import { isTriathlon } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Card, CardHeader, Figure, SPORT_ICONS, Stack, Text } from '../../components/ui/index.js';
import { useBlockTexts } from '../../components/workout/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectTargetContext } from '../../store/zones/index.js';
import { useColors } from '../../theme/index.js';

/** A leg is described as one long race-pace block, so its targets are those of the plan's. */
export function LegPacing({ plan, leg: { sport, distanceM, durationS } }) {
  const t = useTranslate();
  const format = useFormat();
  const tint = useColors().sport[sport];
  const race = { planId: plan.id, sport };
  const zone = useSelector(state => selectTargetContext(state, race).pacing[sport].zone);
  const [first, ...others] = useBlockTexts(race)({
    repeat: 1,
    racePace: true,
    zone,
    durationS,
  }).targets;

  return (
    <Card tint={tint} testID={`pacing-${sport}`}>
      <CardHeader
        icon={SPORT_ICONS[sport]}
        tint={tint}
        label={`${t(`sports.${sport}`)} · ${format.distance(distanceM, sport).text}`}
      />
      <Stack gap={2}>
        <Figure
          testID="leg-target"
          label={first.kind === 'effort' && t('race.effort')}
          value={first.value}
          unit={first.unit}
        />
        {others.length > 0 && (
          <Text variant="rowTitle" tone="second">
            {others.map(({ text }) => text).join(' · ')}
          </Text>
        )}
      </Stack>
      <Text>{t(`race.advice.${isTriathlon(plan.type) ? 'triathlon' : 'single'}.${sport}`)}</Text>
      {sport !== 'swim' && first.zone <= 'Z2' && (
        <Text variant="caption" tone="second">
          {t('race.asSlowAsEasy')}
        </Text>
      )}
      {first.kind === 'pace' && (plan.course ?? 'flat') !== 'flat' && (
        <Text variant="caption" tone="second">
          {t('race.onLevelGround')}
        </Text>
      )}
    </Card>
  );
}
