import { useIsTextLarge } from '../../theme/index.js';
import { IconTile } from './IconTile.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** An icon tile and a small-capitals label; children stand at the end. */
export function CardHeader({ icon, tint, label, children }) {
  const isTextLarge = useIsTextLarge();
  return (
    <Stack row wrap={isTextLarge} gap={10} justify="space-between">
      {icon && !isTextLarge && <IconTile icon={icon} tint={tint} />}
      <Text variant="label" tone="second" grow={!isTextLarge}>
        {label}
      </Text>
      {children}
    </Stack>
  );
}
