import { noop } from 'es-toolkit';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';
import { AppProviders } from './src/components/AppProviders.js';
import { ErrorBoundary, StartFailure } from './src/components/Failures.js';
import { Formats } from './src/components/Wording.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { selectUser } from './src/store/account/selectors.js';

export function App({ runtime }) {
  const store = useSyncExternalStore(runtime.subscribe, runtime.getStore);
  const [failed, setFailed] = useState(false);

  const start = useCallback(
    () =>
      runtime.start().catch(error => {
        runtime.services.crashReports.record(error);
        setFailed(true);
      }),
    [runtime],
  );

  useEffect(() => {
    start();
  }, [start]);

  useEffect(() => {
    // It fails only where `start` does, which reports it.
    if (store) runtime.catchUp().catch(noop);
  }, [runtime, store]);

  return (
    <AppProviders runtime={runtime}>
      {store && (
        <Provider key={selectUser(store.getState())?.id} store={store}>
          <ErrorBoundary>
            <Formats>
              <RootNavigator />
            </Formats>
          </ErrorBoundary>
        </Provider>
      )}
      {!store && failed && <StartFailure onRetry={start} />}
    </AppProviders>
  );
}
