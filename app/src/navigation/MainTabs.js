import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { screenRequested } from '../store/device/deviceSlice.js';
import { selectRequestedScreen } from '../store/device/selectors.js';
import { FIRST_SCREENS } from './routes.js';
import { TabBar } from './TabBar.js';
import { SCREEN_OPTIONS, TabStack } from './TabStack.js';

const Tabs = createBottomTabNavigator();

const TABS = Object.entries(FIRST_SCREENS).map(([name, first]) => (
  <Tabs.Screen key={name} name={name}>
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
