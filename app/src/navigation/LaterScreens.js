// A launch draws Today first. The other screens wait for their code and for the older records.
import { createContext, useContext, useDeferredValue, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSelector } from 'react-redux';
import { Stack } from '../components/ui/index.js';
import { selectHasAllRecords } from '../store/records/selectors.js';
import { useColors } from '../theme/index.js';

const ScreensContext = createContext(null);

export const useAreScreensReady = () => useContext(ScreensContext) !== null;

export function LaterScreens({ children }) {
  const hasAllRecords = useSelector(selectHasAllRecords);
  const [screens, setScreens] = useState(null);
  const isFirstScreenDrawn = useDeferredValue(true, false);
  useEffect(() => {
    if (!isFirstScreenDrawn) return;
    import('../screens/index.js').then(setScreens, error =>
      // Thrown while drawing, it reaches the error boundary.
      setScreens(() => {
        throw error;
      }),
    );
  }, [isFirstScreenDrawn]);
  return <ScreensContext value={hasAllRecords ? screens : null}>{children}</ScreensContext>;
}

export function LaterScreen(props) {
  const colors = useColors();
  const Screen = useContext(ScreensContext)?.[props.route.name];
  if (Screen) return <Screen {...props} />;
  return (
    <Stack grow justify="center">
      <ActivityIndicator aria-hidden color={colors.accentText} />
    </Stack>
  );
}
