import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { startTransition, useEffect, useState } from 'react';
import { ROUTES } from './routes.js';
import { ScreenFrame } from './ScreenFrame.js';

export const SCREEN_OPTIONS = { headerShown: false };

const Screens = createNativeStackNavigator();

const SCREENS = Object.entries(ROUTES).map(([name, component]) => (
  <Screens.Screen key={name} name={name} component={component} />
));

const framed = props => <ScreenFrame {...props} />;

/** A tab that is loaded ahead is drawn in slices that give way to taps, or at once if it is opened. */
function useIsDrawn() {
  const isOpen = useIsFocused();
  const [isDrawn, setIsDrawn] = useState(isOpen);
  if (isOpen && !isDrawn) setIsDrawn(true);
  useEffect(() => {
    startTransition(() => setIsDrawn(true));
  }, []);
  return isDrawn;
}

export function TabStack({ first }) {
  if (!useIsDrawn()) return null;
  return (
    <Screens.Navigator
      initialRouteName={first}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={framed}
    >
      {SCREENS}
    </Screens.Navigator>
  );
}
