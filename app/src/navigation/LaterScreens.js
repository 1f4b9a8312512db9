// A launch draws Today first. The other screens wait for their code, and most for the older records.
import { createContext, useContext, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useIsPastFirstFrame } from '../hooks/useIsPastFirstFrame.js';
import { selectHasAllRecords } from '../store/records/selectors.js';
import { Loading } from './Loading.js';

const SHOWING_RECENT_RECORDS = ['Plan', 'Session'];

const ScreensContext = createContext(null);

export function useReadyScreen(name) {
  const screens = useContext(ScreensContext);
  const hasRecords = useSelector(
    state => SHOWING_RECENT_RECORDS.includes(name) || selectHasAllRecords(state),
  );
  return hasRecords ? screens?.[name] : undefined;
}

export function LaterScreens({ children }) {
  const [screens, setScreens] = useState(null);
  const isFirstScreenDrawn = useIsPastFirstFrame();
  useEffect(() => {
    if (!isFirstScreenDrawn) return;
    import('../screens/index.js').then(setScreens, error =>
      // Thrown while drawing, it reaches the error boundary.
      setScreens(() => {
        throw error;
      }),
    );
  }, [isFirstScreenDrawn]);
  return <ScreensContext value={screens}>{children}</ScreensContext>;
}

export function LaterScreen(props) {
  const Screen = useReadyScreen(props.route.name) ?? Loading;
  return <Screen {...props} />;
}
