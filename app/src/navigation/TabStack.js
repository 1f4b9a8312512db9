import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDeferredValue } from 'react';
import { ROUTES } from './routes.js';
import { ScreenStore } from './ScreenStore.js';

export const SCREEN_OPTIONS = { headerShown: false };

const Screens = createNativeStackNavigator();

const SCREENS = Object.entries(ROUTES).map(([name, component]) => (
  <Screens.Screen key={name} name={name} component={component} />
));

const withOwnStore = props => <ScreenStore {...props} />;

export function TabStack({ first, navigation }) {
  // A tab that is loaded ahead is drawn in slices, between which a tap comes first.
  if (!useDeferredValue(true, navigation.isFocused())) return null;
  return (
    <Screens.Navigator
      initialRouteName={first}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={withOwnStore}
    >
      {SCREENS}
    </Screens.Navigator>
  );
}
