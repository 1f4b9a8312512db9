import { useContext } from 'react';
import { I18nContext } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectFormat } from '../store/device/selectors.js';

export function useFormat() {
  const { i18n } = useContext(I18nContext);
  return useSelector(state => selectFormat(state, i18n));
}
