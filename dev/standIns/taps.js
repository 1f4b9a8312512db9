/** The app subscribes to taps on a notification or the widget; the dev panel taps. */
export function createTaps() {
  const listeners = new Set();
  return {
    tap: id => listeners.forEach(listener => listener(id)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
