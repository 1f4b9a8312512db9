import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memoize } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { Overlays } from '../components/overlays/Overlays.js';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen.js';
import { selectUser } from '../store/account/selectors.js';
import { useColors } from '../theme/index.js';
import { MainTabs } from './MainTabs.js';

const Root = createNativeStackNavigator();

const navigationTheme = memoize(colors => ({
  ...DefaultTheme,
  dark: colors.isDark,
  colors: { ...DefaultTheme.colors, background: colors.page },
}));

export function RootNavigator() {
  const user = useSelector(selectUser);
  return (
    <NavigationContainer theme={navigationTheme(useColors())} documentTitle={{ enabled: false }}>
      <Overlays>
        <Root.Navigator screenOptions={{ headerShown: false }}>
          {user ? (
            <Root.Screen name="Main" component={MainTabs} />
          ) : (
            <Root.Screen name="Welcome" component={WelcomeScreen} />
          )}
        </Root.Navigator>
      </Overlays>
    </NavigationContainer>
  );
}
