import { useContext } from 'react';
import { I18nContext } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectBlockDescriber } from '../../store/zones/index.js';

export function useBlockTexts(session) {
  const { i18n } = useContext(I18nContext);
  return useSelector(state => selectBlockDescriber(state, session, i18n));
}
