import { useRef, useState } from 'react';

// Most work is over sooner, and a spinner would only flash and hold up the result.
const PATIENCE_MS = 200;

/** `[press, isSlow]`. While a promise from `onPress` is pending, `press` does nothing. */
export function usePendingPress(onPress) {
  const isPending = useRef(false);
  const [isSlow, setIsSlow] = useState(false);

  async function press() {
    if (isPending.current) return;
    const work = onPress();
    if (!work?.then) return;
    isPending.current = true;
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    await work.finally(() => {
      clearTimeout(timer);
      isPending.current = false;
      setIsSlow(false);
    });
  }

  return [press, isSlow];
}
