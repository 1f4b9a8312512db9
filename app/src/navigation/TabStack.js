import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, startTransition, useEffect, useState } from 'react';
import { ROUTES } from './routes.js';
import { ScreenStore } from './ScreenStore.js';

export const SCREEN_OPTIONS = { headerShown: false };

const Screens = createNativeStackNavigator();

const SCREENS = Object.entries(ROUTES).map(([name, component]) => (
  <Screens.Screen key={name} name={name} component={component} />
));

const withOwnStore = props => <ScreenStore {...props} />;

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

const Stack = memo(function Stack({ first }) {
  return (
    <Screens.Navigator
      initialRouteName={first}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={withOwnStore}
    >
      {SCREENS}
    </Screens.Navigator>
  );
});

export function TabStack({ first }) {
  return useIsDrawn() && <Stack first={first} />;
}
