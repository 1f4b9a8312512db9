import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useToast } from './Toasts.js';

export const ModalCountContext = createContext(null);

/** While its caller is mounted, screen readers skip the page beneath and Android's back button calls `onClose`. */
export function useModal(onClose) {
  const countModals = useContext(ModalCountContext);
  const toast = useToast();
  const close = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    // The keyboard or an earlier toast would cover a short sheet.
    Keyboard.dismiss();
    toast(null);
    countModals(1);
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => close())
        : null;
    return () => {
      countModals(-1);
      back?.remove();
    };
  }, [countModals, toast]);
}
