import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ServicesContext } from '../hooks/useServices.js';
import { SystemTheme } from '../theme/index.js';
import { noteFinger } from './ui/doubleTap.js';
import { Translations } from './Wording.js';

export function AppProviders({ runtime, children }) {
  return (
    <GestureHandlerRootView onTouchStart={noteFinger}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={runtime.services}>
          <I18nextProvider i18n={runtime.i18n}>
            <Translations>
              <SystemTheme>{children}</SystemTheme>
            </Translations>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
