import Route from 'lucide-react-native/icons/route';
import { Card, CardHeader, Meter, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';

function LongestSession({ sport, longestS, neededS }) {
  const t = useTranslate();
  const format = useFormat();
  return (
    <Stack accessible gap={6} testID={`longest-${sport}`}>
      <Stack row wrap gap={4} justify="space-between">
        <Text variant="rowTitle">{t(`sports.${sport}`)}</Text>
        <Text variant="caption" tone="second">
          {t('race.endurance.progress', {
            longest: format.duration(longestS).text,
            needed: format.duration(neededS).text,
          })}
        </Text>
      </Stack>
      <Meter share={longestS / neededS} color={useColors().sport[sport]} />
    </Stack>
  );
}

export function EnduranceCard({ legs }) {
  const t = useTranslate();
  const isReady = legs.every(leg => leg.isReady);
  return (
    <Card>
      <CardHeader icon={Route} label={t('race.endurance.title')} />
      {legs.map(leg => (
        <LongestSession key={leg.sport} {...leg} />
      ))}
      <Text variant="caption" tone="second">
        {isReady ? t('race.endurance.ready') : t('race.endurance.building')}
      </Text>
    </Card>
  );
}
