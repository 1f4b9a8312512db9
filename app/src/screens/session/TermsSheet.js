import { useContext } from 'react';
import { I18nContext } from 'react-i18next';
import { GlossarySheet } from '../../components/GlossarySheet.js';
import { useBlockTexts } from '../../components/workout/index.js';
import { termsOf } from '../../format/terms.js';
import { translatorOf } from '../../i18n/translatorOf.js';

/** Each word of the trade on a session's page. */
export function TermsSheet({ session, ...sheet }) {
  const { i18n } = useContext(I18nContext);
  const terms = termsOf(session, useBlockTexts(session), translatorOf(i18n, 'en'));
  return <GlossarySheet terms={terms.map(term => `terms.${term}`)} {...sheet} />;
}
