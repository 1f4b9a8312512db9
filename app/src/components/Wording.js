// Nearly every component needs texts and figures, so one subscription each serves them all.
import { memoize } from 'es-toolkit';
import { useContext, useMemo } from 'react';
import { I18nContext, useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FormatContext } from '../hooks/useFormat.js';
import { TranslateContext } from '../hooks/useTranslate.js';
import { selectFormat } from '../store/device/selectors.js';

export function Translations({ children }) {
  const { t } = useTranslation();
  const translate = useMemo(() => {
    const plainText = memoize(key => t(key));
    return (key, values) => (values ? t(key, values) : plainText(key));
  }, [t]);
  return <TranslateContext value={translate}>{children}</TranslateContext>;
}

export function Formats({ children }) {
  const { i18n } = useContext(I18nContext);
  const format = useSelector(state => selectFormat(state, i18n));
  return <FormatContext value={format}>{children}</FormatContext>;
}
