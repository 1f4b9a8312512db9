import { debounce } from 'es-toolkit';
import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';
import { afterTap } from '../store/pacing.js';

const SETTLE_MS = 250;

function laggingOutOfSight(store, navigation) {
  let told = store.getState();
  const isBehind = () => told !== store.getState();
  return {
    ...store,
    getState: () => (isBehind() && navigation.isFocused() ? store.getState() : told),
    subscribe(listener) {
      function update() {
        if (!isBehind()) return;
        told = store.getState();
        listener();
      }
      const updateLater = debounce(() => afterTap().then(update), SETTLE_MS);
      const stops = [
        store.subscribe(() => (navigation.isFocused() ? update() : updateLater())),
        navigation.addListener('focus', update),
        updateLater.cancel,
      ];
      update();
      return () => stops.forEach(stop => stop());
    },
  };
}

/**
 * A screen that is out of sight hears of changes only once they have settled, or when it returns.
 * So a tap or a step of an import pays only for the screen in view.
 */
export function ScreenStore({ navigation, children }) {
  const store = useStore();
  const own = useMemo(() => laggingOutOfSight(store, navigation), [store, navigation]);
  return <Provider store={own}>{children}</Provider>;
}
