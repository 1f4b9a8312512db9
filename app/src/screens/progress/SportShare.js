import { Meter, SportTile, Stack, Text } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors, useIsTextLarge } from '../../theme/index.js';

/** A sport's figure, over a bar filled to `share`. */
export function SportShare({ sport, share, value, detail, testID }) {
  const t = useTranslate();
  const isTextLarge = useIsTextLarge();
  return (
    <Stack row accessible testID={testID}>
      {!isTextLarge && <SportTile sport={sport} />}
      <Stack gap={4} grow>
        <Stack row wrap gap={4} justify="space-between">
          <Text variant="rowTitle">{t(`sports.${sport}`)}</Text>
          <Text variant="rowTitle">{value}</Text>
        </Stack>
        <Meter share={share} color={useColors().sport[sport]} />
        <Text variant="caption" tone="second">
          {detail}
        </Text>
      </Stack>
    </Stack>
  );
}
