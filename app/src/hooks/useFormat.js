import { createContext, useContext } from 'react';

export const FormatContext = createContext(null);

export const useFormat = () => useContext(FormatContext);
