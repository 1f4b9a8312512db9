import { useTranslate } from '../hooks/useTranslate.js';
import { useIsTextLarge } from '../theme/index.js';
import { CloudUpload, HeartPulse, Moon, RefreshCw } from './ui/icons.js';
import { IconTile, Stack, Text } from './ui/index.js';

const POINTS = { reads: HeartPulse, background: RefreshCw, backup: CloudUpload, recovery: Moon };

/** Both stores require this before their permission sheet. Info.plist says the same. */
export function HealthDisclosure() {
  const t = useTranslate();
  const isTextLarge = useIsTextLarge();
  return (
    <Stack gap={14}>
      {Object.entries(POINTS).map(([point, icon]) => (
        <Stack key={point} row align="flex-start">
          {!isTextLarge && <IconTile icon={icon} />}
          <Stack gap={1} grow>
            <Text variant="rowTitle">{t(`connections.disclosure.${point}.title`)}</Text>
            <Text variant="caption" tone="second">
              {t(`connections.disclosure.${point}.detail`)}
            </Text>
          </Stack>
        </Stack>
      ))}
    </Stack>
  );
}
