import { ClipboardList } from '../../components/ui/icons.js';
import { Card, CardHeader, Stack, Text } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';

const STEPS = ['prepare', 'effort', 'result'];

export function ProtocolCard({ protocol }) {
  const t = useTranslate();
  const { accent } = useColors();
  return (
    <Card tint={accent}>
      <CardHeader icon={ClipboardList} label={t('zones.howTo')} />
      <Text variant="section">{t(`zones.protocols.${protocol}.title`)}</Text>
      {STEPS.map((step, index) => (
        <Stack key={step} row align="flex-start">
          <Text variant="button" tone="accent">
            {index + 1}
          </Text>
          <Text grow>{t(`zones.protocols.${protocol}.${step}`)}</Text>
        </Stack>
      ))}
      <Text variant="caption" tone="second">
        {t('zones.caution')}
      </Text>
    </Card>
  );
}
