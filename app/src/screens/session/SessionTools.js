import { useState } from 'react';
import { CircleQuestionMark, Share } from '../../components/ui/icons.js';
import { IconButton } from '../../components/ui/index.js';
import { sessionTitle } from '../../format/sessionTitle.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { ExportSheet } from './ExportSheet.js';
import { TermsSheet } from './TermsSheet.js';

/** Beside Back: the session's terms explained, and its export. */
export function SessionTools({ session }) {
  const t = useTranslate();
  const [open, setOpen] = useState(null);
  const [termsTitle, exportTitle] = [t('glossary.title'), t('exports.title')];
  return (
    <>
      <IconButton
        icon={CircleQuestionMark}
        label={termsTitle}
        onPress={() => setOpen({ title: termsTitle, Sheet: TermsSheet })}
      />
      <IconButton
        icon={Share}
        label={exportTitle}
        onPress={() => setOpen({ title: exportTitle, Sheet: ExportSheet })}
      />
      {open && (
        <open.Sheet
          session={session}
          label={sessionTitle(session, t)}
          title={open.title}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}
