import { LegalLinks } from '../../components/LegalLinks.js';
import { Stack, Text } from '../../components/ui/index.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useStoreName } from './useStoreName.js';

export function SmallPrint({ store }) {
  const t = useTranslate();
  const ownStore = useStoreName();
  return (
    <Stack gap={4}>
      <Text variant="caption" tone="second" center>
        {t('premium.smallPrint', { store: t(`premium.stores.${store ?? ownStore}`) })}
      </Text>
      <LegalLinks />
    </Stack>
  );
}
