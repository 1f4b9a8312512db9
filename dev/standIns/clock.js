import dayjs from 'dayjs';
import { remembered } from './remembered.js';

/** A clock that can be set, and runs on from there. Setting it wakes the app, as midnight does. */
export async function createClock(storage) {
  const offsetMs = await remembered(storage, 'clockOffsetMs', 0);
  const now = () => new Date(Date.now() + offsetMs.get());

  function subscribe(listener) {
    let timer;
    function waitForMidnight() {
      clearTimeout(timer);
      timer = setTimeout(wake, dayjs(now()).endOf('day').diff(now()) + 100);
    }
    function wake() {
      waitForMidnight();
      listener();
    }
    waitForMidnight();
    const unsubscribe = offsetMs.subscribe(wake);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return { now, subscribe, offsetMs, set: instant => offsetMs.set(new Date(instant) - Date.now()) };
}
