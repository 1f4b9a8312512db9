import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memoize } from 'es-toolkit';
import { useSelector, useStore } from 'react-redux';
import { Overlays } from '../components/overlays/Overlays.js';
import { RestoreScreen } from '../screens/account/RestoreScreen.js';
import { LiveScreen } from '../screens/live/LiveScreen.js';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen.js';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen.js';
import { selectIsNewUser, selectUser } from '../store/account/selectors.js';
import { selectLiveSession } from '../store/live/index.js';
import { selectOnboardingDraft } from '../store/onboarding/index.js';
import { selectIsRestoring } from '../store/sync/index.js';
import { selectPlans } from '../store/training/index.js';
import { useColors } from '../theme/index.js';
import { MainTabs } from './MainTabs.js';
import { withHistory } from './withHistory.js';

const Root = createNativeStackNavigator();

const SIGNED_OUT = { Welcome: () => WelcomeScreen };
const RESTORING = { Restore: () => RestoreScreen };
const SIGNED_IN = {
  Main: () => MainTabs,
  Onboarding: () => OnboardingScreen,
  Live: () => LiveScreen,
};

const navigationTheme = memoize(colors => ({
  ...DefaultTheme,
  dark: colors.isDark,
  colors: { ...DefaultTheme.colors, background: colors.page },
}));

function selectScreens(state) {
  if (!selectUser(state)) return SIGNED_OUT;
  return selectIsRestoring(state) ? RESTORING : SIGNED_IN;
}

const overTabs = route => ({ index: 1, routes: [{ name: 'Main' }, route] });

// Android can make the screens anew over a running store, as when the text size changes.
function firstScreens(state) {
  const session = selectLiveSession(state);
  if (session) return overTabs({ name: 'Live', params: { sessionId: session.id } });
  const draft = selectOnboardingDraft(state);
  const isFirstVisit = selectIsNewUser(state) && selectPlans(state).length === 0;
  if (draft || isFirstVisit) return overTabs({ name: 'Onboarding', params: draft?.params });
}

export function RootNavigator() {
  const colors = useColors();
  const screens = useSelector(selectScreens);
  const store = useStore();
  return (
    <NavigationContainer
      theme={navigationTheme(colors)}
      initialState={firstScreens(store.getState())}
      documentTitle={{ enabled: false }}
    >
      <Overlays>
        <Root.Navigator
          screenLayout={withHistory}
          screenOptions={{ headerShown: false, statusBarStyle: colors.isDark ? 'light' : 'dark' }}
        >
          {Object.entries(screens).map(([name, getComponent]) => (
            <Root.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Root.Navigator>
      </Overlays>
    </NavigationContainer>
  );
}
