import dayjs from 'dayjs';
import { AppState } from 'react-native';

export const clock = {
  now: () => new Date(),

  subscribe(listener) {
    let timer;
    const awaitMidnight = () => {
      clearTimeout(timer);
      timer = setTimeout(tick, dayjs().add(1, 'day').startOf('day').diff());
    };
    const tick = () => {
      awaitMidnight();
      listener();
    };

    awaitMidnight();
    const appState = AppState.addEventListener('change', state => state === 'active' && tick());
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  },
};
