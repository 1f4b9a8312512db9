import { Card, Disclosure, Stack, Text } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';

/** Must be seen before Start is pressed, so it is one row that fits above the session, and unfolds. */
export function Caution({ icon, tint, title, detail, message, testID, children }) {
  const t = useTranslate();
  return (
    <Stack gap={8} testID={testID}>
      <Disclosure
        icon={icon}
        tint={tint}
        tone="warning"
        title={title}
        detail={detail ?? t('ease.label')}
      >
        <Card tint={tint}>
          <Text>{message}</Text>
          {children}
        </Card>
      </Disclosure>
    </Stack>
  );
}
