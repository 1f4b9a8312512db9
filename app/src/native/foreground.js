import { AppState } from 'react-native';

/** Whether the athlete has the app before them. It also runs behind others, and with no screen at all. */
export const foreground = {
  isActive: () => AppState.currentState === 'active',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
