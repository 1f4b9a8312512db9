import { useTranslate } from '../hooks/useTranslate.js';
import { Sheet, Stack, Text } from './ui/index.js';

/** Each of `terms` is the key of a `title` and a `text`. */
export function GlossarySheet({ terms, ...sheet }) {
  const t = useTranslate();
  return (
    <Sheet {...sheet}>
      {terms.map(term => (
        <Stack key={term} gap={4}>
          <Text role="heading" variant="label" tone="accent">
            {t(`${term}.title`)}
          </Text>
          <Text>{t(`${term}.text`)}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}
