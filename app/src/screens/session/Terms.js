import { useContext, useState } from 'react';
import { I18nContext } from 'react-i18next';
import { Button, Sheet, Stack, Text } from '../../components/ui/index.js';
import { useBlockTexts } from '../../components/workout/index.js';
import { termsOf } from '../../format/terms.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { translatorOf } from '../../i18n/translatorOf.js';

function Term({ term, onOpen }) {
  const label = useTranslate()(`terms.${term}.title`);
  return <Button small variant="secondary" label={label} onPress={() => onOpen(term)} />;
}

/** Each word of the trade on a session's page, to be opened. */
export function Terms({ session }) {
  const t = useTranslate();
  const { i18n } = useContext(I18nContext);
  const terms = termsOf(session, useBlockTexts(session), translatorOf(i18n, 'en'));
  const [open, setOpen] = useState(null);
  return (
    <Stack gap={8} testID="terms">
      <Text role="heading" variant="label" tone="second">
        {t('glossary.title')}
      </Text>
      <Stack row wrap gap={8}>
        {terms.map(term => (
          <Term key={term} term={term} onOpen={setOpen} />
        ))}
      </Stack>
      {open && (
        <Sheet
          label={t('glossary.title')}
          title={t(`terms.${open}.title`)}
          onClose={() => setOpen(null)}
        >
          <Text>{t(`terms.${open}.text`)}</Text>
        </Sheet>
      )}
    </Stack>
  );
}
