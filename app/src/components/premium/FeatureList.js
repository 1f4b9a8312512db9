import { useTranslate } from '../../hooks/useTranslate.js';
import { useIsTextLarge } from '../../theme/index.js';
import { IconTile, Stack, Text } from '../ui/index.js';

/** One line for each key of `icons`, with the title and detail found under `texts`. */
export function FeatureList({ texts, icons }) {
  const t = useTranslate();
  const isTextLarge = useIsTextLarge();
  return (
    <Stack>
      {Object.entries(icons).map(([key, icon]) => (
        <Stack key={key} row align="flex-start" accessible>
          {!isTextLarge && <IconTile icon={icon} />}
          <Stack gap={1} grow>
            <Text variant="rowTitle">{t(`${texts}.${key}.title`)}</Text>
            <Text variant="caption" tone="second">
              {t(`${texts}.${key}.detail`)}
            </Text>
          </Stack>
        </Stack>
      ))}
    </Stack>
  );
}
