import { useSyncExternalStore } from 'react';
import { ScrollView } from 'react-native';
import { Provider } from 'react-redux';
import { AppProviders } from '../../app/src/components/AppProviders.js';
import { Toasts } from '../../app/src/components/overlays/Toasts.js';
import { Text } from '../../app/src/components/ui/index.js';
import { Formats } from '../../app/src/components/Wording.js';
import { GUTTER, themedStyles } from '../../app/src/theme/index.js';
import { BillingSection } from './BillingSection.js';
import { DeviceSection } from './DeviceSection.js';
import { ImportSection } from './ImportSection.js';
import { LoginSection } from './LoginSection.js';
import { ReminderSection } from './ReminderSection.js';
import { WatchSection } from './WatchSection.js';

function Sections({ runtime }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.sections}>
      <Text variant="sheetTitle">Dev panel</Text>
      <LoginSection runtime={runtime} />
      <DeviceSection />
      <ImportSection />
      <BillingSection />
      <ReminderSection />
      <WatchSection />
    </ScrollView>
  );
}

/** It hosts no sheets: their library shares one size among all hosts, and this one is often hidden. */
export function DevPanel({ runtime }) {
  const store = useSyncExternalStore(runtime.subscribe, runtime.getStore);
  return (
    <AppProviders runtime={runtime}>
      {store && (
        <Provider store={store}>
          <Formats>
            <Toasts>
              <Sections runtime={runtime} />
            </Toasts>
          </Formats>
        </Provider>
      )}
    </AppProviders>
  );
}

const useStyles = themedStyles(colors => ({
  panel: { backgroundColor: colors.page },
  sections: { gap: GUTTER, padding: GUTTER },
}));
