import { IconTile } from './IconTile.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** An icon tile and a small-capitals label; children stand at the end. */
export function CardHeader({ icon, tint, label, children }) {
  return (
    <Stack row gap={10}>
      {icon && <IconTile icon={icon} tint={tint} />}
      <Text variant="label" tone="second" grow>
        {label}
      </Text>
      {children}
    </Stack>
  );
}
