// Nearly every component needs texts and figures, so one subscription each serves them all.
import { useContext } from 'react';
import { I18nContext, useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FormatContext } from '../hooks/useFormat.js';
import { TranslateContext } from '../hooks/useTranslate.js';
import { translatorOf } from '../i18n/translatorOf.js';
import { selectFormat } from '../store/device/selectors.js';

export function Translations({ children }) {
  const { i18n } = useContext(I18nContext);
  const translate = translatorOf(i18n, useTranslation().i18n.language);
  return <TranslateContext value={translate}>{children}</TranslateContext>;
}

export function Formats({ children }) {
  const { i18n } = useContext(I18nContext);
  const format = useSelector(state => selectFormat(state, i18n));
  return <FormatContext value={format}>{children}</FormatContext>;
}
