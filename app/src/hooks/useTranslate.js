import { createContext, useContext } from 'react';

export const TranslateContext = createContext(null);

/** i18next's `t`. */
export const useTranslate = () => useContext(TranslateContext);
