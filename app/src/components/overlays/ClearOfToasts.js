import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { View } from 'react-native';
import { GUTTER } from '../../theme/index.js';
import { ABOVE_TAB_BAR, ToastLiftContext } from './Toasts.js';

/** For the buttons at the foot of a screen: toasts appear above them. */
export function ClearOfToasts(props) {
  const liftToasts = useContext(ToastLiftContext);
  const [height, setHeight] = useState(0);
  const hasTabBar = Boolean(useNavigation().getParent());
  const lift = hasTabBar ? height : height + GUTTER - ABOVE_TAB_BAR;
  useFocusEffect(
    useCallback(() => {
      liftToasts(lift);
      return () => liftToasts(0);
    }, [liftToasts, lift]),
  );
  return <View onLayout={event => setHeight(event.nativeEvent.layout.height)} {...props} />;
}
