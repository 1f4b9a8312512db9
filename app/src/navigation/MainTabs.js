import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import * as screens from '../screens/index.js';
import { screenRequested } from '../store/device/deviceSlice.js';
import { selectRequestedScreen } from '../store/device/selectors.js';
import { Resting, RestingWhenClosed } from './Resting.js';
import { TabBar } from './TabBar.js';
import { withHistory } from './withHistory.js';

const Tabs = createBottomTabNavigator();
const Screens = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const SCREENS = Object.keys(screens).map(name => (
  <Screens.Screen key={name} name={name} getComponent={() => screens[name]} />
));

const layout = props => <Resting name={props.route.name}>{withHistory(props)}</Resting>;

/** Every tab's stack knows every screen, so Back always returns to where the athlete came from. */
function TabStack({ first }) {
  return (
    <RestingWhenClosed name={first}>
      <Screens.Navigator
        initialRouteName={first}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={layout}
      >
        {SCREENS}
      </Screens.Navigator>
    </RestingWhenClosed>
  );
}

const TABS = ['Today', 'Plan', 'Activities', 'Progress', 'Profile'].map(first => (
  <Tabs.Screen key={first} name={`${first}Tab`}>
    {() => <TabStack first={first} />}
  </Tabs.Screen>
));

const renderTabBar = props => <TabBar {...props} />;

function ScreenRequests({ navigation }) {
  const dispatch = useDispatch();
  const request = useSelector(selectRequestedScreen);
  useEffect(() => {
    if (!request) return;
    const { tab, name = tab, params } = request;
    const screen = { screen: name, params, initial: name === tab, pop: true };
    dispatch(screenRequested(null));
    navigation.navigate('Main', { screen: `${tab}Tab`, params: screen }, { pop: true });
  }, [request, navigation, dispatch]);
  return null;
}

export function MainTabs({ navigation }) {
  return (
    <>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
        {TABS}
      </Tabs.Navigator>
      <ScreenRequests navigation={navigation} />
    </>
  );
}
