import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { screenRequested } from '../store/device/deviceSlice.js';
import { selectRequestedScreen } from '../store/device/selectors.js';
import { ROUTES } from './routes.js';
import { TabBar } from './TabBar.js';

const TAB_NAMES = ['Today', 'Plan', 'Activities', 'Progress', 'Profile'];

// Screens out of sight stop rendering, so that a tap pays only for the one in view.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

const Tabs = createBottomTabNavigator();
const Screens = createNativeStackNavigator();

const renderTabBar = props => <TabBar {...props} />;

function TabStack({ first }) {
  return (
    <Screens.Navigator initialRouteName={first} screenOptions={SCREEN_OPTIONS}>
      {Object.entries(ROUTES).map(([name, component]) => (
        <Screens.Screen key={name} name={name} component={component} />
      ))}
    </Screens.Navigator>
  );
}

function useRequestedScreen(navigation) {
  const dispatch = useDispatch();
  const request = useSelector(selectRequestedScreen);
  useEffect(() => {
    if (!request) return;
    const { tab, name = tab, params } = request;
    const screen = { screen: name, params, initial: name === tab, pop: true };
    navigation.navigate('Main', { screen: `${tab}Tab`, params: screen }, { pop: true });
    dispatch(screenRequested(null));
  }, [request, navigation, dispatch]);
}

export function MainTabs({ navigation }) {
  useRequestedScreen(navigation);
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {TAB_NAMES.map(name => (
        <Tabs.Screen key={name} name={`${name}Tab`}>
          {() => <TabStack first={name} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
