import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useDeferredValue } from 'react';
import { useDrawAhead } from '../hooks/useDrawAhead.js';
import { Loading } from './Loading.js';
import { ROUTES } from './routes.js';
import { ScreenStore } from './ScreenStore.js';

export const SCREEN_OPTIONS = { headerShown: false };

const Screens = createNativeStackNavigator();

const SCREENS = Object.entries(ROUTES).map(([name, component]) => (
  <Screens.Screen key={name} name={name} component={component} />
));

const withOwnStore = props => <ScreenStore {...props} />;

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

/** A tab that is opened before it was drawn ahead answers the tap first. */
export function TabStack({ first }) {
  const isOpen = useIsFocused();
  if (useDrawAhead(useDeferredValue(isOpen))) return <Stack first={first} />;
  return isOpen && <Loading />;
}
