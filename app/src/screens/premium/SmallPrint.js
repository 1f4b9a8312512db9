import { useTranslation } from 'react-i18next';
import { Button, Stack, Text } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useServices } from '../../hooks/useServices.js';
import { useStoreName } from './useStoreName.js';

const LEGAL_PAGES = ['terms', 'privacy'];

export function SmallPrint({ store }) {
  const { t } = useTranslation();
  const run = useRun();
  const { links, addresses } = useServices();
  const ownStore = useStoreName();
  return (
    <Stack gap={4}>
      <Text variant="caption" tone="second" center>
        {t('premium.smallPrint', { store: t(`premium.stores.${store ?? ownStore}`) })}
      </Text>
      <Stack row wrap gap={0} justify="center">
        {LEGAL_PAGES.map(page => (
          <Button
            key={page}
            small
            role="link"
            variant="plain"
            label={t(`premium.links.${page}`)}
            onPress={() => run(() => links.open(addresses[page]))}
          />
        ))}
      </Stack>
    </Stack>
  );
}
