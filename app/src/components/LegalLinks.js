import { useRun } from '../hooks/useRun.js';
import { useServices } from '../hooks/useServices.js';
import { useTranslate } from '../hooks/useTranslate.js';
import { Button, Stack } from './ui/index.js';

const DOCUMENTS = ['terms', 'privacy'];

export function LegalLinks() {
  const t = useTranslate();
  const run = useRun();
  const { links, addresses } = useServices();
  return (
    <Stack row wrap gap={0} justify="center">
      {DOCUMENTS.map(name => (
        <Button
          key={name}
          small
          role="link"
          variant="plain"
          label={t(`legal.${name}`)}
          onPress={() => run(() => links.open(addresses[name]))}
        />
      ))}
    </Stack>
  );
}
