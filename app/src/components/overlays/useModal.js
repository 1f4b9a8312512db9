import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export const ModalCountContext = createContext(null);

/** While its caller is mounted, screen readers skip the page beneath and Android's back button calls `onClose`. */
export function useModal(onClose) {
  const setModalCount = useContext(ModalCountContext);
  const close = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    setModalCount(count => count + 1);
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => close())
        : null;
    return () => {
      setModalCount(count => count - 1);
      back?.remove();
    };
  }, [setModalCount]);
}
